export const BASE_PERIODS = ["morning", "afternoon", "evening"] as const;
export const PERIODS = [...BASE_PERIODS, "full_day"] as const;

/** The unit of occupancy: a full day occupies all three. */
export type BasePeriod = (typeof BASE_PERIODS)[number];
export type Period = (typeof PERIODS)[number];

/** Wall-clock times in the office's time zone. */
export const PERIOD_HOURS: Record<Period, { start: string; end: string }> = {
  morning: { start: "07:00", end: "12:00" },
  afternoon: { start: "13:00", end: "18:00" },
  evening: { start: "18:00", end: "22:00" },
  full_day: { start: "07:00", end: "22:00" },
};

export interface Slot {
  /** `YYYY-MM-DD` in the office's time zone. */
  date: string;
  period: Period;
}

export const MAX_SLOTS_PER_CHECKOUT = 30;

/** Bookable dates run from tomorrow to this many days after today, inclusive. */
export const BOOKING_WINDOW_DAYS = 180;

export function getBasePeriods(period: Period): readonly BasePeriod[] {
  return period === "full_day" ? BASE_PERIODS : [period];
}

export function areSlotsOverlapping(first: Slot, second: Slot): boolean {
  if (first.date !== second.date) return false;
  return (
    first.period === second.period || first.period === "full_day" || second.period === "full_day"
  );
}

/** Chronological order. */
export function compareSlots(first: Slot, second: Slot): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return PERIODS.indexOf(first.period) - PERIODS.indexOf(second.period);
}

/** The elements of `slots` whose date and period are not in `excludedSlots`. */
export function excludeSlots<Item extends Slot>(
  slots: readonly Item[],
  excludedSlots: readonly Slot[],
): Item[] {
  return slots.filter((slot) => excludedSlots.every((other) => compareSlots(slot, other) !== 0));
}

/** In any order. Neither list may have duplicates. */
export function areSameSlots(first: readonly Slot[], second: readonly Slot[]): boolean {
  return first.length === second.length && excludeSlots(first, second).length === 0;
}
