import { RESPONSE_WINDOW_HOURS, type BookingEventType, type PricedSlot } from "@meumocho/contracts";
import { sql, type Insertable, type Selectable, type UpdateObject } from "kysely";

import type { Database, Transaction } from "../../db/database";
import type { BookingEvents, Bookings, DB } from "../../db/schema";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { addMilliseconds, HOUR_MS } from "../../time/durations";
import type { TimeRange } from "../availability/slotTimes";

export type BookingRow = Selectable<Bookings>;

export const NO_RESCHEDULE_REQUEST = {
  rescheduleSlots: null,
  rescheduleSubtotalCents: null,
  rescheduleRequestedAt: null,
  rescheduleExpiresAt: null,
};

export type ReschedulingBookingRow = BookingRow & {
  [Column in keyof typeof NO_RESCHEDULE_REQUEST]: NonNullable<BookingRow[Column]>;
};

/** A table constraint makes the request's columns all null or all set. */
export function hasRescheduleRequest(booking: BookingRow): booking is ReschedulingBookingRow {
  return booking.rescheduleSlots !== null;
}

export function assertOfficeNotSuspended({ isOfficeSuspended, officeId }: BookingRow): void {
  if (isOfficeSuspended) {
    throw new ProblemError("office_suspended", `Office ${officeId} is suspended`);
  }
}

export function getTimeRange(slots: TimeRange[]): TimeRange {
  return {
    startsAt: new Date(Math.min(...slots.map((slot) => slot.startsAt.getTime()))),
    endsAt: new Date(Math.max(...slots.map((slot) => slot.endsAt.getTime()))),
  };
}

/** In chronological order. */
export function listBookingSlots(db: Database, bookingId: string): Promise<PricedSlot[]> {
  return db
    .selectFrom("bookingSlots")
    .select(["date", "period", "priceCents"])
    .where("bookingId", "=", bookingId)
    .orderBy("startsAt")
    .execute();
}

export function listBookingRows(db: Database, paymentId: string): Promise<BookingRow[]> {
  return db
    .selectFrom("bookings")
    .selectAll()
    .where("paymentId", "=", paymentId)
    .orderBy("position")
    .execute();
}

export function getBookingRow(db: Database, bookingId: string): Promise<BookingRow> {
  return db
    .selectFrom("bookings")
    .selectAll()
    .where("id", "=", bookingId)
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", bookingId));
}

/** Applies `changes` and increments `version`. Other modules use the named functions instead. */
export async function updateBookings(
  transaction: Transaction,
  bookings: BookingRow[],
  changes: UpdateObject<DB, "bookings">,
): Promise<void> {
  if (bookings.length === 0) return;
  const bookingIds = bookings.map(({ id }) => id);
  await transaction
    .updateTable("bookings")
    .set({ ...changes, version: sql`version + 1` })
    .where("id", "in", bookingIds)
    .execute();
}

/** For a change to a row of another table that the bookings' view includes. */
export function incrementBookingVersions(
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  return updateBookings(transaction, bookings, {});
}

export function markBookingsPaid(
  transaction: Transaction,
  bookings: BookingRow[],
  paidAt: Date,
): Promise<void> {
  const responseWindowEnd = addMilliseconds(paidAt, RESPONSE_WINDOW_HOURS * HOUR_MS);
  return updateBookings(transaction, bookings, {
    paidAt,
    responseDeadlineAt: sql`least(starts_at, ${responseWindowEnd})`,
  });
}

export async function insertBookingEvents(
  transaction: Transaction,
  events: Insertable<BookingEvents>[],
): Promise<void> {
  if (events.length > 0) await transaction.insertInto("bookingEvents").values(events).execute();
}

export async function countBookingEvents(
  db: Database,
  bookingId: string,
  type: BookingEventType,
): Promise<number> {
  const events = await db
    .selectFrom("bookingEvents")
    .select("id")
    .where("bookingId", "=", bookingId)
    .where("type", "=", type)
    .execute();
  return events.length;
}
