import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  TabHeader,
  Text,
} from "@/components/ui";
import { filterOffices, MAX_OFFICE_COUNT_WITHOUT_SEARCH } from "@/helpers/calendar/officeChoice";
import { getOfficeState } from "@/helpers/editor/officeState";
import { useRefetchAll } from "@/hooks/api/useRefetchAll";
import { useOwnOffices } from "@/hooks/editor/useOwnOffices";
import { useOccupancyLookup } from "@/hooks/statistics/useOfficeStatistics";

import { HiddenOfficeNotice } from "./HiddenOfficeNotice";
import { OWN_OFFICE_SKELETON, OwnOfficeCard } from "./OwnOfficeCard";
import { OwnerSummary } from "./summary/OwnerSummary";

function openNewOffice(): void {
  router.navigate("/editor/new");
}

export function MyOfficesScreen(): ReactNode {
  const { t } = useTranslation(["editor", "common", "calendar"]);
  const query = useOwnOffices();
  const findOccupancy = useOccupancyLookup();
  const refetchAll = useRefetchAll();
  const [searchText, setSearchText] = useState("");
  const offices = query.data ?? [];
  const isSearching = searchText !== "";
  const hasHiddenOffice = offices.some((office) => getOfficeState(office) === "payout_unverified");
  const hasOnlyDrafts = offices.every((office) => office.status === "draft");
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
      {(offices.length > MAX_OFFICE_COUNT_WITHOUT_SEARCH || isSearching) && (
        <View className="px-4 pb-1">
          <SearchField
            label={t("calendar:picker.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <PagedList
        // A search starts at the top of the list.
        key={String(isSearching)}
        query={query}
        items={filterOffices(offices, searchText)}
        label={t("common:tabs.offices")}
        header={hasOnlyDrafts || isSearching ? undefined : header}
        renderItem={(office) => (
          <OwnOfficeCard office={office} occupancy={findOccupancy(office.id)} />
        )}
        onRefresh={refetchAll}
        itemSkeleton={OWN_OFFICE_SKELETON}
        emptyState={
          isSearching ? (
            <Text color="muted">{t("calendar:picker.noMatch")}</Text>
          ) : (
            <EmptyState
              icon="office"
              title={t("empty.title")}
              message={t("empty.message")}
              action={{ label: t("empty.action"), onPress: openNewOffice }}
            />
          )
        }
      />
    </Screen>
  );
}
