import type { Availability, Period, Slot } from "@meumocho/contracts";

/** The filters of the search that led to an office. */
export interface SlotFilter {
  date?: string;
  endDate?: string;
  period?: Period;
}

export function getAvailablePeriods({ days }: Availability, date: string): Period[] {
  return days.find((day) => day.date === date)?.availablePeriods ?? [];
}

export function isSlotAvailable(availability: Availability, { date, period }: Slot): boolean {
  return getAvailablePeriods(availability, date).includes(period);
}

/** The first free date among the searched ones, or among all of them if none was searched. */
export function getInitialDate(
  { days, firstDate, lastDate }: Availability,
  { date, endDate, period }: SlotFilter,
): string {
  const rangeStart = date ?? firstDate;
  const rangeEnd = endDate ?? date ?? lastDate;
  const searchedDays = days.filter((day) => day.date >= rangeStart && day.date <= rangeEnd);
  const freeDay = searchedDays.find(({ availablePeriods }) =>
    period ? availablePeriods.includes(period) : availablePeriods.length > 0,
  );
  return (freeDay ?? searchedDays[0])?.date ?? firstDate;
}

/** The slot that a search for one date and one period names, if it is free. */
export function listSearchedSlots(
  availability: Availability,
  { date, endDate = date, period }: SlotFilter,
): Slot[] {
  if (!date || !period || endDate !== date) return [];
  return isSlotAvailable(availability, { date, period }) ? [{ date, period }] : [];
}
