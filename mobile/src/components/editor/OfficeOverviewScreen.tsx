import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfficeStatisticsGroup } from "@/components/statistics/OfficeStatisticsGroup";
import { QueryState, Screen, ScrollArea, StackHeader } from "@/components/ui";

import { OfficeActions } from "./overview/OfficeActions";
import { OverviewHeader } from "./overview/OverviewHeader";
import { PublishBar } from "./overview/PublishBar";
import { PublishChecklist } from "./overview/PublishChecklist";
import { StepList } from "./overview/StepList";
import { OwnOfficeLoader } from "./OwnOfficeLoader";

export function OfficeOverviewScreen({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("editor");

  return (
    <OwnOfficeLoader officeId={officeId} title={t("overview.title")}>
      {(office, query) => (
        <Screen>
          <StackHeader title={t("overview.title")} />
          <QueryState query={query}>
            {() => (
              <ScrollArea onRefresh={query.refetch}>
                <OverviewHeader office={office} />
                <OfficeActions office={office} />
                <PublishChecklist office={office} />
                {office.status !== "draft" && <OfficeStatisticsGroup office={office} />}
                <StepList office={office} />
              </ScrollArea>
            )}
          </QueryState>
          <PublishBar office={office} />
        </Screen>
      )}
    </OwnOfficeLoader>
  );
}
