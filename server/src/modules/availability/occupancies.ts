import {
  excludeSlots,
  getBasePeriods,
  type BasePeriod,
  type Blocks,
  type Period,
  type Slot,
} from "@meumocho/contracts";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";

import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema";

// Every write to `slot_occupancies`. The caller holds the office lock.

const builder = expressionBuilder<DB, "slotOccupancies">();

function toBaseSlots({ date, period }: Slot): { date: string; period: BasePeriod }[] {
  return getBasePeriods(period).map((basePeriod) => ({ date, period: basePeriod }));
}

/** Violates the primary key if a base period of `slots` is blocked, held or booked. */
export async function occupySlots(
  transaction: Transaction,
  officeId: string,
  slots: (Slot & { bookingId: string })[],
): Promise<void> {
  const rows = slots.flatMap(({ bookingId, ...slot }) =>
    toBaseSlots(slot).map((baseSlot) => ({ ...baseSlot, officeId, bookingId })),
  );
  await transaction.insertInto("slotOccupancies").values(rows).execute();
}

/** Frees the periods that match `filter`. One with `isBlockedOnRelease` becomes a block instead. */
async function releaseOccupancies(
  transaction: Transaction,
  filter: Expression<SqlBool>,
): Promise<void> {
  await transaction
    .updateTable("slotOccupancies")
    .set({ bookingId: null, isBlockedOnRelease: false })
    .where(filter)
    .where("isBlockedOnRelease", "=", true)
    .execute();
  await transaction.deleteFrom("slotOccupancies").where(filter).execute();
}

/** Includes the periods that the bookings hold for a reschedule. */
export function releaseSlots(transaction: Transaction, bookingIds: string[]): Promise<void> {
  return releaseOccupancies(transaction, builder("bookingId", "in", bookingIds));
}

/** `occupySlots` for a reschedule request. It skips the base periods that the booking already has. */
export async function holdRescheduleSlots(
  transaction: Transaction,
  officeId: string,
  bookingId: string,
  slots: Slot[],
): Promise<void> {
  const occupiedSlots = await transaction
    .selectFrom("slotOccupancies")
    .select(["date", "period"])
    .where("bookingId", "=", bookingId)
    .execute();
  const rows = excludeSlots(slots.flatMap(toBaseSlots), occupiedSlots).map((slot) => ({
    ...slot,
    officeId,
    bookingId,
    isRescheduleHold: true,
  }));
  if (rows.length > 0) await transaction.insertInto("slotOccupancies").values(rows).execute();
}

export function releaseRescheduleHolds(transaction: Transaction, bookingId: string): Promise<void> {
  return releaseOccupancies(transaction, builder.and({ bookingId, isRescheduleHold: true }));
}

/** Leaves the booking with exactly `newSlots`, all of which it has or holds. */
export async function confirmRescheduleHolds(
  transaction: Transaction,
  bookingId: string,
  newSlots: Slot[],
): Promise<void> {
  const isKept = builder.or(newSlots.flatMap(toBaseSlots).map((slot) => builder.and(slot)));
  await releaseOccupancies(
    transaction,
    builder("bookingId", "=", bookingId).and(builder.not(isKept)),
  );
  await transaction
    .updateTable("slotOccupancies")
    .set({ isRescheduleHold: false })
    .where("bookingId", "=", bookingId)
    .execute();
}

/** Sets `isBlockedOnRelease`, so that `releaseSlots` turns the booked periods into blocks. */
export async function blockSlotsOnRelease(
  transaction: Transaction,
  bookingIds: string[],
): Promise<void> {
  await transaction
    .updateTable("slotOccupancies")
    .set({ isBlockedOnRelease: true })
    .where("bookingId", "in", bookingIds)
    .where("isRescheduleHold", "=", false)
    .execute();
}

export async function removeBlocks(
  transaction: Transaction,
  officeId: string,
  dates: string[],
  periods: readonly Period[],
): Promise<void> {
  const filter = builder.and([
    builder("officeId", "=", officeId),
    builder("date", "in", dates),
    builder("period", "in", periods.flatMap(getBasePeriods)),
  ]);
  await transaction
    .deleteFrom("slotOccupancies")
    .where(filter)
    .where("bookingId", "is", null)
    .execute();
  await transaction
    .updateTable("slotOccupancies")
    .set({ isBlockedOnRelease: false })
    .where(filter)
    .where("isBlockedOnRelease", "=", true)
    .execute();
}

/** No period of `days` may be blocked already. A held or booked one keeps its booking. */
export async function insertBlocks(
  transaction: Transaction,
  officeId: string,
  days: Blocks["days"],
): Promise<void> {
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
