import {
  addDays,
  BOOKING_WINDOW_DAYS,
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

export const INTERVAL_WEEKS = [1, 2, 4] as const;
export type IntervalWeeks = (typeof INTERVAL_WEEKS)[number];

/** The first count of each interval is its default. */
export const PRESET_REPEAT_COUNTS = { 1: [4, 12, 24], 2: [6, 12], 4: [3, 6] } as const;

export interface RepeatPattern {
  startDate: string;
  intervalWeeks: IntervalWeeks;
  /** The number of booked weeks. Weeks are counted from `startDate`. */
  repeatCount: number;
  /** ISO weekdays: 1 is Monday. */
  weekdays: number[];
  period: Period | undefined;
}

export interface SeriesPlan {
  slots: Slot[];
  skippedDates: string[];
  /** The limit that ended the series before its last week. */
  limit: "slot_count" | "booking_window" | null;
}

export interface PatternDefaults extends Pick<RepeatPattern, "startDate" | "weekdays" | "period"> {
  /** The selection has several periods. A series repeats one, so `period` is undefined. */
  hasMixedPeriods: boolean;
}

export function getMaxRepeatCount(intervalWeeks: IntervalWeeks): number {
  return Math.ceil(BOOKING_WINDOW_DAYS / (intervalWeeks * 7));
}

/**
 * A series starts on `markedDate`, and repeats its weekday if `isUserChoice`. If that date has a
 * selected slot, the series repeats the selected slots less than 7 days from it, and starts with
 * the first of them.
 */
export function getPatternDefaults(
  { date: markedDate, isUserChoice }: { date: string; isUserChoice: boolean },
  selectedSlots: readonly Slot[],
  searchedPeriod: Period | undefined,
): PatternDefaults {
  const slots = selectedSlots.some(({ date }) => date === markedDate)
    ? selectedSlots.filter(({ date }) => Math.abs(countDaysBetween(date, markedDate)) < 7)
    : [];
  const hasMixedPeriods = new Set(slots.map(({ period }) => period)).size > 1;
  const dates = slots.map(({ date }) => date).concat(isUserChoice ? markedDate : []);
  return {
    startDate: dates[0] ?? markedDate,
    weekdays: [...new Set(dates.map(getIsoWeekday))],
    period: hasMixedPeriods ? undefined : (slots[0]?.period ?? searchedPeriod),
    hasMixedPeriods,
  };
}

export function planSeries(
  availability: Availability,
  { startDate, intervalWeeks, repeatCount, weekdays, period }: RepeatPattern,
): SeriesPlan {
  const series: SeriesPlan = { slots: [], skippedDates: [], limit: null };
  if (!period) return series;

  const weekStarts = Array.from({ length: repeatCount }, (_, index) =>
    addDays(startDate, index * intervalWeeks * 7),
  );
  for (const date of weekStarts.flatMap((start) => listDates(start, addDays(start, 6)))) {
    if (!weekdays.includes(getIsoWeekday(date))) continue;
    if (date > availability.lastDate) return { ...series, limit: "booking_window" };
    if (series.slots.length === MAX_SLOTS_PER_CHECKOUT) return { ...series, limit: "slot_count" };

    if (isSlotAvailable(availability, { date, period })) series.slots.push({ date, period });
    else series.skippedDates.push(date);
  }
  return series;
}

/** Each slot of a planned series is a booking, which rounds its own fee. */
export function calculateSeriesTotal(
  slots: readonly Slot[],
  prices: readonly PeriodPrice[],
): number {
  const breakdowns = priceSlots(slots, prices).map((slot) => calculatePriceBreakdown([slot]));
  return sumPriceBreakdowns(breakdowns).totalCents;
}
