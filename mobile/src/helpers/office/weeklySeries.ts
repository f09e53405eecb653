import {
  addDays,
  calculatePriceBreakdown,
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
