import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { EmptyState, IconButton, PagedList, Screen, TabHeader } from "@/components/ui";
import { getOfficeState } from "@/helpers/editor/officeState";
import { useOwnOffices } from "@/hooks/editor/useOwnOffices";
import { useOccupancyLookup } from "@/hooks/statistics/useOfficeStatistics";

import { HiddenOfficeNotice } from "./HiddenOfficeNotice";
import { OWN_OFFICE_SKELETON, OwnOfficeCard } from "./OwnOfficeCard";
import { OwnerSummary } from "./summary/OwnerSummary";

function openNewOffice(): void {
  router.navigate("/editor/new");
}

export function MyOfficesScreen(): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const query = useOwnOffices();
  const findOccupancy = useOccupancyLookup();
  const hasHiddenOffice = query.data?.some(
    (office) => getOfficeState(office) === "payout_unverified",
  );
  const hasOnlyDrafts = (query.data ?? []).every((office) => office.status === "draft");
  const header = (
    <View className="gap-3">
      {hasHiddenOffice && <HiddenOfficeNotice />}
      <OwnerSummary />
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t("common:tabs.offices")}>
        <IconButton icon="add" label={t("list.add")} color="brand-text" onPress={openNewOffice} />
        <NotificationsButton />
      </TabHeader>
      <PagedList
        query={query}
        items={query.data}
        label={t("common:tabs.offices")}
        header={hasOnlyDrafts ? undefined : header}
        renderItem={(office) => (
          <OwnOfficeCard office={office} occupancy={findOccupancy(office.id)} />
        )}
        itemSkeleton={OWN_OFFICE_SKELETON}
        emptyState={
          <EmptyState
            icon="office"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: openNewOffice }}
          />
        }
      />
    </Screen>
  );
}
