import type { OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotificationsButton } from "@/components/notifications/NotificationsButton";
import { EmptyState, QueryState, Screen, SegmentedControl, TabHeader } from "@/components/ui";
import { chooseOffice, MAX_OFFICE_COUNT_WITHOUT_SEARCH } from "@/helpers/calendar/officeChoice";
import { useOwnOffices } from "@/hooks/editor/useOwnOffices";
import {
  CALENDAR_MODES,
  setCalendarMode,
  setCalendarOfficeId,
  useCalendarMode,
  useCalendarOfficeId,
} from "@/stores/calendarStore";

import { AgendaView } from "./agenda/AgendaView";
import { CalendarSkeleton } from "./CalendarSkeleton";
import { OfficeCalendarView } from "./OfficeCalendarView";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const officesQuery = useOwnOffices();
  const officeCount = officesQuery.data?.length;
  const mode = useCalendarMode();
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
      {officeCount !== 0 && (
        <SegmentedControl
          options={CALENDAR_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setCalendarMode}
          className="mx-4 my-1"
        />
      )}
      {mode === "month" || officeCount === 0 ? (
        <QueryState query={officesQuery} skeleton={<CalendarSkeleton className="p-4" />}>
          {renderCalendar}
        </QueryState>
      ) : (
        <AgendaView
          mode={mode}
          isSearchable={(officeCount ?? 0) > MAX_OFFICE_COUNT_WITHOUT_SEARCH}
        />
      )}
    </Screen>
  );
}
