import type { OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { EmptyState, QueryState, Screen, TabHeader } from "@/components/ui";
import { chooseOffice } from "@/helpers/calendar/officeChoice";
import { useAllOwnOffices } from "@/hooks/calendar/useAllOwnOffices";
import { useCalendarOfficeId } from "@/stores/calendarStore";

import { CalendarSkeleton } from "./CalendarSkeleton";
import { OfficeCalendarView } from "./OfficeCalendarView";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const officesQuery = useAllOwnOffices();
  const officeId = useCalendarOfficeId();

  function renderCalendar(offices: OwnOffice[]): ReactNode {
    const office = chooseOffice(offices, officeId);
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
