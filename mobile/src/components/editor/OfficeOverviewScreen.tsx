import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/api/queryKeys";
import { Screen, ScrollArea, StackHeader } from "@/components/ui";

import { ListingActions } from "./overview/ListingActions";
import { ListingHeader } from "./overview/ListingHeader";
import { PublishBar } from "./overview/PublishBar";
import { PublishChecklist } from "./overview/PublishChecklist";
import { StepList } from "./overview/StepList";
import { OwnOfficeLoader } from "./OwnOfficeLoader";

export function OfficeOverviewScreen({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const queryClient = useQueryClient();

  function handleRefresh(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.offices.detail(officeId) });
  }

  return (
    <OwnOfficeLoader officeId={officeId} title={t("overview.title")}>
      {(office) => (
        <Screen>
          <StackHeader title={t("overview.title")} />
          <ScrollArea onRefresh={handleRefresh}>
            <ListingHeader office={office} />
            <ListingActions office={office} />
            <PublishChecklist office={office} />
            <StepList office={office} />
          </ScrollArea>
          <PublishBar office={office} />
        </Screen>
      )}
    </OwnOfficeLoader>
  );
}
