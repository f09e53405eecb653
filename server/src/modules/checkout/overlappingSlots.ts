import { compareSlots, type Quote } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { selectOwnSlots } from "../availability/ownBookings";
import { getSlotTimes, type TimeRange } from "../availability/slotTimes";

/**
 * The dentist's booked and held slots that overlap `slots`, by date and period.
 * It compares instants, because the offices can be in different time zones.
 */
export async function listOverlappingSlots(
  db: Database,
  dentistId: string,
  slots: (TimeRange & { date: string })[],
): Promise<Quote["overlappingSlots"]> {
  // Brazil's time zones are at most 3 hours apart, so periods of different dates never overlap.
  const dates = slots.map((slot) => slot.date);
  const ownSlots = await selectOwnSlots(db, dentistId)
    .select(["date", "period", "officeTitle", "timeZone"])
    .where("date", "=", ({ fn, val }) => fn.any(val(dates)))
    .execute();
  return ownSlots.toSorted(compareSlots).filter((ownSlot) => {
    const { startsAt, endsAt } = getSlotTimes(ownSlot, ownSlot.timeZone);
    return slots.some((slot) => slot.startsAt < endsAt && slot.endsAt > startsAt);
  });
}
