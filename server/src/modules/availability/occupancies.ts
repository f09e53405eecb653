import { getBasePeriods, type Blocks, type Slot } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";

// Every write to `slot_occupancies`. The caller holds the office lock.

/** Violates the primary key if a base period of `slots` is blocked, held or booked. */
export async function occupySlots(
  transaction: Transaction,
  officeId: string,
  slots: (Slot & { bookingId: string })[],
): Promise<void> {
  const rows = slots.flatMap(({ bookingId, date, period }) =>
    getBasePeriods(period).map((basePeriod) => ({ officeId, date, period: basePeriod, bookingId })),
  );
  await transaction.insertInto("slotOccupancies").values(rows).execute();
}

/** Frees the periods of `bookingIds`. One with `isBlockedOnRelease` becomes a block instead. */
export async function releaseSlots(transaction: Transaction, bookingIds: string[]): Promise<void> {
  await transaction
    .updateTable("slotOccupancies")
    .set({ bookingId: null, isBlockedOnRelease: false })
    .where("bookingId", "in", bookingIds)
    .where("isBlockedOnRelease", "=", true)
    .execute();
  await transaction.deleteFrom("slotOccupancies").where("bookingId", "in", bookingIds).execute();
}

/** Makes `releaseSlots` block the periods of `bookingIds`, so that they are never back on sale. */
export async function blockSlotsOnRelease(
  transaction: Transaction,
  bookingIds: string[],
): Promise<void> {
  await transaction
    .updateTable("slotOccupancies")
    .set({ isBlockedOnRelease: true })
    .where("bookingId", "in", bookingIds)
    .execute();
}

/** Replaces the blocks of the dates in `days`. A held or booked period keeps its booking. */
export async function writeBlocks(
  transaction: Transaction,
  officeId: string,
  days: Blocks["days"],
): Promise<void> {
  const dates = days.map((day) => day.date);
  await transaction
    .deleteFrom("slotOccupancies")
    .where("officeId", "=", officeId)
    .where("date", "in", dates)
    .where("bookingId", "is", null)
    .execute();
  await transaction
    .updateTable("slotOccupancies")
    .set({ isBlockedOnRelease: false })
    .where("officeId", "=", officeId)
    .where("date", "in", dates)
    .where("isBlockedOnRelease", "=", true)
    .execute();

  const rows = days.flatMap(({ date, periods }) =>
    periods.map((period) => ({ officeId, date, period })),
  );
  if (rows.length === 0) return;
  await transaction
    .insertInto("slotOccupancies")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["officeId", "date", "period"]).doUpdateSet({ isBlockedOnRelease: true }),
    )
    .execute();
}
