// An office's date is cached in its month and in the agendas. A write's response updates every copy.
import type { AgendaOffice, CalendarDay, OfficeCalendar, Page } from "@meumocho/contracts";
import type { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "./queryKeys";

const { offices } = queryKeys;

/** Runs the writes in series, so that an older response never overwrites a newer one. */
export const CALENDAR_MUTATION_SCOPE = { id: "calendar" };

export function storeChangedDays(
  queryClient: QueryClient,
  officeId: string,
  changedDays: CalendarDay[],
): void {
  const dayByDate = new Map(changedDays.map((day) => [day.date, day]));

  function replaceDays<Calendar extends { days: CalendarDay[] }>(calendar: Calendar): Calendar {
    return { ...calendar, days: calendar.days.map((day) => dayByDate.get(day.date) ?? day) };
  }

  queryClient.setQueriesData<OfficeCalendar>(
    { queryKey: offices.calendarMonths(officeId) },
    (calendar) => calendar && replaceDays(calendar),
  );
  queryClient.setQueriesData<Page<AgendaOffice>>(
    { queryKey: offices.agendas },
    (page) =>
      page && {
        ...page,
        items: page.items.map((item) => (item.officeId === officeId ? replaceDays(item) : item)),
      },
  );
  // A read that started before the write would overwrite `changedDays`, so it starts again.
  void queryClient.invalidateQueries({ queryKey: offices.calendars, fetchStatus: "fetching" });
}

/** For a failed write, which may have succeeded on the server and lost its response. */
export function refetchCalendars(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: offices.calendars });
}
