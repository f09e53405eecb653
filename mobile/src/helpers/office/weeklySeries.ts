import {
  addDays,
  calculatePriceBreakdown,
  countDaysBetween,
  getIsoWeekday,
  listDates,
  MAX_SLOTS_PER_CHECKOUT,
  sumPriceBreakdowns,
  type Availability,
  type Period,
  type PeriodPrice,
  type Slot,
} from "@meumocho/contracts";

import { isSlotAvailable } from "./availability";
import { priceSlots } from "./slots";

export interface WeeklyPattern {
  startDate: string;
  weekCount: number;
  /** ISO weekdays: 1 is Monday. */
  weekdays: number[];
  period: Period | undefined;
}

export interface WeeklySeries {
  slots: Slot[];
  skippedDates: string[];
  /** The limit that ended the series before its last week. */
  limit: "slot_count" | "booking_window" | null;
}

export interface PatternDefaults extends Omit<WeeklyPattern, "weekCount"> {
  /** The selection has several periods. A series repeats one, so `period` is undefined. */
  hasMixedPeriods: boolean;
}

/**
 * A series starts on `markedDate`. If that date has a selected slot, the series also repeats the
 * selected slots less than 7 days from it, and starts with the first of them.
 */
export function getPatternDefaults(
  markedDate: string,
  selectedSlots: readonly Slot[],
  searchedPeriod: Period | undefined,
): PatternDefaults {
  const slots = selectedSlots.some(({ date }) => date === markedDate)
    ? selectedSlots.filter(({ date }) => Math.abs(countDaysBetween(date, markedDate)) < 7)
    : [];
  const hasMixedPeriods = new Set(slots.map(({ period }) => period)).size > 1;
  return {
    startDate: slots[0]?.date ?? markedDate,
    weekdays: slots.map(({ date }) => getIsoWeekday(date)),
    period: hasMixedPeriods ? undefined : (slots[0]?.period ?? searchedPeriod),
    hasMixedPeriods,
  };
}

export function planWeeklySeries(
  availability: Availability,
  { startDate, weekCount, weekdays, period }: WeeklyPattern,
): WeeklySeries {
  const series: WeeklySeries = { slots: [], skippedDates: [], limit: null };
  if (!period) return series;

  for (const date of listDates(startDate, addDays(startDate, weekCount * 7 - 1))) {
    if (!weekdays.includes(getIsoWeekday(date))) continue;
    if (date > availability.lastDate) return { ...series, limit: "booking_window" };
    if (series.slots.length === MAX_SLOTS_PER_CHECKOUT) return { ...series, limit: "slot_count" };

    if (isSlotAvailable(availability, { date, period })) series.slots.push({ date, period });
    else series.skippedDates.push(date);
  }
  return series;
}

/** Each slot of a weekly series is a booking, which rounds its own fee. */
export function calculateSeriesTotal(
  slots: readonly Slot[],
  prices: readonly PeriodPrice[],
): number {
  const breakdowns = priceSlots(slots, prices).map((slot) => calculatePriceBreakdown([slot]));
  return sumPriceBreakdowns(breakdowns).totalCents;
}
