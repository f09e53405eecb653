import {
  ACTIVE_BOOKING_STATUSES,
  addDays,
  areSlotsOverlapping,
  compareSlots,
  countDaysBetween,
  getIsoWeekday,
  type SeriesRenewal,
  type Slot,
} from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { getBookingWindow } from "../availability/bookingWindow";
import { selectBookingRecords } from "../bookings/bookingRecords";
import { isVisibleInRole } from "../bookings/visibility";
import { quoteCheckout } from "./quote";

interface SeriesPattern {
  /** The last slot of each weekday and period. */
  lastSlots: Slot[];
  intervalDays: number;
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** `intervalDays` divides every gap, so a skipped date does not change it. It is 7 without a gap. */
function inferPattern(slots: Slot[]): SeriesPattern {
  const lastSlotByKey = new Map<string, Slot>();
  const gaps: number[] = [];
  for (const slot of slots.toSorted(compareSlots)) {
    const key = `${getIsoWeekday(slot.date)} ${slot.period}`;
    const previousSlot = lastSlotByKey.get(key);
    if (previousSlot) gaps.push(countDaysBetween(previousSlot.date, slot.date));
    lastSlotByKey.set(key, slot);
  }
  return {
    lastSlots: [...lastSlotByKey.values()],
    intervalDays: gaps.length > 0 ? gaps.reduce(getGreatestCommonDivisor) : 7,
  };
}

/**
 * Continues the pattern of `slots` after their last date, with at most as many slots. It skips
 * `occupiedSlots`, which the series itself has or holds.
 */
export function planRenewalSlots(
  slots: Slot[],
  { firstDate, lastDate }: { firstDate: string; lastDate: string },
  occupiedSlots: Slot[],
): Slot[] {
  const { lastSlots, intervalDays } = inferPattern(slots);
  const renewalSlots: Slot[] = [];
  for (const { date: startDate, period } of lastSlots) {
    for (let date = startDate; date <= lastDate; date = addDays(date, intervalDays)) {
      if (date < firstDate || slots.some((slot) => slot.date >= date)) continue;
      if (occupiedSlots.some((slot) => areSlotsOverlapping(slot, { date, period }))) continue;
      // A manually selected series can have a morning and a full day on the same weekday.
      if (renewalSlots.some((slot) => areSlotsOverlapping(slot, { date, period }))) continue;
      renewalSlots.push({ date, period });
    }
  }
  return renewalSlots.sort(compareSlots).slice(0, slots.length);
}

export async function getSeriesRenewal(
  dependencies: Dependencies,
  dentistId: string,
  seriesId: string,
): Promise<SeriesRenewal> {
  const { clock, db } = dependencies;
  const records = await selectBookingRecords(db)
    .where("bookings.paymentId", "=", seriesId)
    .where(isVisibleInRole(dentistId, "dentist"))
    .execute();
  if (!records[0]) throw createNotFoundError("series", seriesId);

  const { officeId, timeZone } = records[0];
  // A rescheduled date is an exception to the pattern, so its `originalSlots` count instead.
  const patternSlots = records.flatMap((record) => record.originalSlots ?? record.slots);
  const occupiedSlots = records
    .filter((record) => ACTIVE_BOOKING_STATUSES.includes(record.status))
    .flatMap((record) => [...record.slots, ...(record.rescheduleSlots ?? [])]);
  const bookingWindow = getBookingWindow(clock.now(), timeZone);
  const slots = planRenewalSlots(patternSlots, bookingWindow, occupiedSlots);
  if (slots.length === 0) return { officeId, slots, quote: null };

  const quote = await quoteCheckout(dependencies, dentistId, { officeId, slots, isSeries: true });
  return { officeId, slots, quote };
}
