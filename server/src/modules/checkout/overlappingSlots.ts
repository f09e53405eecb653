import { compareSlots, type RescheduleOptions, type Slot } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { selectOwnSlots } from "../availability/ownBookings";
import { getSlotTimes } from "../availability/slotTimes";

interface ZonedSlot extends Slot {
  timeZone: string;
}

interface OverlapQuery {
  slots: Slot[];
  /** The time zone of the office of `slots`. */
  timeZone: string;
  ignoredBookingId?: string;
}

/** Compares instants, because the offices can be in different time zones. */
function areTimesOverlapping(first: ZonedSlot, second: ZonedSlot): boolean {
  // Brazil's time zones are at most 3 hours apart, so periods of different dates never overlap.
  if (first.date !== second.date) return false;
  const firstTimes = getSlotTimes(first, first.timeZone);
  const secondTimes = getSlotTimes(second, second.timeZone);
  return firstTimes.startsAt < secondTimes.endsAt && firstTimes.endsAt > secondTimes.startsAt;
}

/** The dentist's booked and held slots that overlap `slots`, by date and period. */
export async function listOverlappingSlots(
  db: Database,
  dentistId: string,
  { slots, timeZone, ignoredBookingId }: OverlapQuery,
): Promise<RescheduleOptions["overlappingSlots"]> {
  const dates = [...new Set(slots.map((slot) => slot.date))];
  const ownSlots = await selectOwnSlots(db, dentistId)
    .select(["id as bookingId", "date", "period", "officeTitle", "timeZone"])
    .where("date", "=", ({ fn, val }) => fn.any(val(dates)))
    .execute();
  const zonedSlots = slots.map((slot) => ({ ...slot, timeZone }));
  return ownSlots
    .filter((ownSlot) => ownSlot.bookingId !== ignoredBookingId)
    .map((ownSlot) => ({
      ...ownSlot,
      overlappedSlots: zonedSlots.filter((slot) => areTimesOverlapping(ownSlot, slot)),
    }))
    .filter((ownSlot) => ownSlot.overlappedSlots.length > 0)
    .sort(compareSlots);
}
