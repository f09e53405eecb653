import {
  areSlotsOverlapping,
  BASE_PERIODS,
  type BlockChangeBody,
  type Blocks,
  type BlocksBody,
  type CalendarDay,
  type FieldError,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOwnOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { listDatesInWindow } from "./bookingWindow";
import { listCalendarDays } from "./calendarDays";
import { assertDatesInRange, getEditableRange, toBaseDays } from "./dayLists";
import { insertBlocks, removeBlocks } from "./occupancies";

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
    const dates = days.map((day) => day.date);
    await removeBlocks(transaction, officeId, dates, BASE_PERIODS);
    await insertBlocks(transaction, officeId, blockedDays);
    return { days: blockedDays };
  });
}

/** Writes only `periods`, so it keeps another phone's changes to the others. Returns the changed days. */
export async function changeBlocks(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  { date: startDate, endDate, periods, isBlocked }: BlockChangeBody,
): Promise<CalendarDay[]> {
  const changedDates = await db.transaction().execute(async (transaction) => {
    const office = await lockOwnOffice(transaction, ownerId, officeId);
    const now = clock.now();
    assertDatesInRange([{ date: endDate }], office, now, () => "endDate");

    const dates = listDatesInWindow(getEditableRange(office, now), startDate, endDate);
    await removeBlocks(transaction, officeId, dates, periods);
    if (isBlocked) {
      const days = toBaseDays(dates.map((date) => ({ date, periods })));
      await insertBlocks(transaction, officeId, days);
    }
    return dates;
  });
  return listCalendarDays(db, officeId, changedDates);
}
