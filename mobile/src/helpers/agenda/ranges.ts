import { addDays, getIsoWeekday, listDates, type AgendaOffice } from "@meumocho/contracts";

import type { DateRange } from "@/helpers/search/dateRange";

export type AgendaMode = "day" | "week";

/** The day of `date`, or its week from Monday to Sunday. */
export function getAgendaRange(mode: AgendaMode, date: string): DateRange {
  if (mode === "day") return { date, endDate: date };
  const monday = addDays(date, 1 - getIsoWeekday(date));
  return { date: monday, endDate: addDays(monday, 6) };
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.date && date <= range.endDate;
}

/** Limits `offices` to `range`, without drafts. Undefined if they were read for other dates. */
export function selectRange(offices: AgendaOffice[], range: DateRange): AgendaOffice[] | undefined {
  const loadedDates = offices[0]?.days.map((day) => day.date);
  if (loadedDates && !(loadedDates.includes(range.date) && loadedDates.includes(range.endDate))) {
    return undefined;
  }
  return offices
    .filter((office) => office.status !== "draft")
    .map((office) => ({
      ...office,
      days: office.days.filter((day) => isDateInRange(day.date, range)),
    }));
}

/** `offices` with the dates of `range`, whose `periods` are empty until the range has loaded. */
export function buildLoadingOffices(offices: AgendaOffice[], range: DateRange): AgendaOffice[] {
  const dates = listDates(range.date, range.endDate);
  const days = dates.map((date) => ({ date, holidayName: null, periods: [] }));
  return offices.map((office) => ({ ...office, days }));
}
