import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HomeRedirect } from "@/components/navigation/HomeRedirect";
import { QueryState, Screen, StackHeader } from "@/components/ui";
import { useOffice } from "@/hooks/office/useOffice";

import { ScheduleForm } from "./ScheduleForm";

export function ScheduleScreen({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("calendar");
  const query = useOffice(officeId);

  return (
    <Screen>
      <StackHeader title={t("schedule.title")} />
      <QueryState query={query}>
        {(office) =>
          // Only the owner receives the schedule.
          office.schedule ? (
            <ScheduleForm office={office} savedSchedule={office.schedule} />
          ) : (
            <HomeRedirect />
          )
        }
      </QueryState>
    </Screen>
  );
}
