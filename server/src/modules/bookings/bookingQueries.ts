import {
  ACTIVE_BOOKING_STATUSES,
  BOOKING_STATUSES,
  type Booking,
  type BookingDetail,
  type BookingListQuery,
  type BookingSegment,
  type BookingSeries,
  type BookingStatus,
  type Page,
} from "@meumocho/contracts";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { selectBookingRecords } from "./bookingRecords";
import { toBooking, type Viewer } from "./bookingView";
import { isVisibleInRole, isVisibleTo } from "./visibility";

const SEGMENTS: Record<
  BookingSegment | "all",
  { statuses: readonly BookingStatus[]; order: "asc" | "desc" }
> = {
  all: { statuses: BOOKING_STATUSES, order: "desc" },
  upcoming: { statuses: ACTIVE_BOOKING_STATUSES, order: "asc" },
  requests: { statuses: ["requested"], order: "asc" },
  confirmed: { statuses: ["confirmed"], order: "asc" },
  past: { statuses: ["completed", "declined", "cancelled", "expired"], order: "desc" },
};

export async function listBookings(
  { clock, db }: Dependencies,
  viewer: Viewer,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  const { statuses, order } = SEGMENTS[query.segment ?? "all"];
  const cursor = decodeCursor(query.cursor, instantKeySchema);
  let select = selectBookingRecords(db)
    .where(isVisibleInRole(viewer.user.id, query.role))
    .where("bookings.status", "in", statuses)
    .orderBy("bookings.startsAt", order)
    .orderBy("bookings.id", order)
    .limit(query.limit + 1);
  if (cursor) {
    select = select.where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple("bookings.startsAt", "bookings.id"),
        order === "asc" ? ">" : "<",
        tuple(new Date(cursor[0]), cursor[1]),
      ),
    );
  }
  const bookings = (await select.execute()).map((record) => toBooking(record, viewer, clock.now()));
  return toPage(bookings, query.limit, (booking) => [booking.startsAt, booking.id]);
}

async function getBookingBy(
  { clock, db }: Dependencies,
  viewer: Viewer,
  column: "bookings.id" | "bookings.paymentId",
  id: string,
): Promise<BookingDetail> {
  const record = await selectBookingRecords(db)
    .select((builder) =>
      jsonArrayFrom(
        builder
          .selectFrom("bookingEvents")
          .select(["type", "amountCents", "bookingEvents.createdAt"])
          .whereRef("bookingEvents.bookingId", "=", "bookings.id")
          .orderBy("bookingEvents.id"),
      ).as("events"),
    )
    .where(column, "=", id)
    .where(isVisibleTo(viewer.user.id))
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", id));
  return {
    ...toBooking(record, viewer, clock.now()),
    events: record.events.map((event) => ({
      ...event,
      createdAt: new Date(event.createdAt).toISOString(),
    })),
  };
}

export function getBooking(
  dependencies: Dependencies,
  viewer: Viewer,
  bookingId: string,
): Promise<BookingDetail> {
  return getBookingBy(dependencies, viewer, "bookings.id", bookingId);
}

/** For a payment that covers one booking. */
export function getBookingOfPayment(
  dependencies: Dependencies,
  viewer: Viewer,
  paymentId: string,
): Promise<BookingDetail> {
  return getBookingBy(dependencies, viewer, "bookings.paymentId", paymentId);
}

export async function getSeries(
  { clock, db }: Dependencies,
  viewer: Viewer,
  seriesId: string,
): Promise<BookingSeries> {
  const records = await selectBookingRecords(db)
    .where("bookings.paymentId", "=", seriesId)
    .where(isVisibleTo(viewer.user.id))
    .orderBy("bookings.position")
    .execute();
  if (records.length === 0) throw createNotFoundError("series", seriesId);
  return {
    id: seriesId,
    bookings: records.map((record) => toBooking(record, viewer, clock.now())),
  };
}
