import {
  areSlotsOverlapping,
  type Blocks,
  type BlocksBody,
  type FieldError,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOwnOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { assertDatesInRange, toBaseDays } from "./dayLists";
import { writeBlocks } from "./occupancies";

async function assertNoBookedSlots(
  transaction: Transaction,
  officeId: string,
  days: BlocksBody["days"],
): Promise<void> {
  const dates = days.map((day) => day.date);
  const bookedSlots = await transaction
    .selectFrom("slotOccupancies")
    .select(["date", "period"])
    .where("officeId", "=", officeId)
    .where("date", "in", dates)
    .where("bookingId", "is not", null)
    .execute();

  const errors: FieldError[] = [];
  for (const [dayIndex, { date, periods }] of days.entries()) {
    for (const [periodIndex, period] of periods.entries()) {
      if (bookedSlots.some((slot) => areSlotsOverlapping(slot, { date, period }))) {
        errors.push({ field: `days.${dayIndex}.periods.${periodIndex}`, code: "slot_unavailable" });
      }
    }
  }
  if (errors.length > 0) {
    const detail = `${errors.length} of the periods to block are held or booked`;
    throw new ProblemError("slot_unavailable", detail, { errors });
  }
}

/** Replaces the blocks of the dates in `days`, in one transaction. */
export function replaceBlocks(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  { days, keepBookings }: BlocksBody,
): Promise<Blocks> {
  return db.transaction().execute(async (transaction) => {
    const office = await lockOwnOffice(transaction, ownerId, officeId);
    if (days.length === 0) return { days: [] };

    assertDatesInRange(days, office, clock.now());
    if (!keepBookings) await assertNoBookedSlots(transaction, officeId, days);

    const blockedDays = toBaseDays(days);
    await writeBlocks(transaction, officeId, blockedDays);
    return { days: blockedDays };
  });
}
