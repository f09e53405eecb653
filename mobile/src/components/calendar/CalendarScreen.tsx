import type { OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { EmptyState, QueryState, Screen, TabHeader } from "@/components/ui";
import { chooseOffice } from "@/helpers/calendar/officeChoice";
import { useAllOwnOffices } from "@/hooks/calendar/useAllOwnOffices";
import { setCalendarOfficeId, useCalendarOfficeId } from "@/stores/calendarStore";

import { CalendarSkeleton } from "./CalendarSkeleton";
import { OfficeCalendarView } from "./OfficeCalendarView";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const officesQuery = useAllOwnOffices();
  const storedOfficeId = useCalendarOfficeId();
  const office = chooseOffice(officesQuery.data ?? [], storedOfficeId);

  // Stores the default too, so that publishing or pausing an office does not change the selection.
  useEffect(() => {
    if (storedOfficeId === undefined && office) setCalendarOfficeId(office.id);
  }, [storedOfficeId, office]);

  function renderCalendar(offices: OwnOffice[]): ReactNode {
    if (office) return <OfficeCalendarView office={office} offices={offices} />;
    return (
      <EmptyState
        icon="calendar"
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("empty.action"), onPress: () => router.navigate("/editor/new") }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t("common:tabs.calendar")}>
        <NotificationsButton />
      </TabHeader>
      <QueryState query={officesQuery} skeleton={<CalendarSkeleton className="p-4" />}>
        {renderCalendar}
      </QueryState>
    </Screen>
  );
}
