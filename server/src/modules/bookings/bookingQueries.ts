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
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Dependencies } from "../../dependencies";
import { readPageRows, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { selectBookingRecords } from "./bookingRecords";
import { toBooking, type Viewer } from "./bookingView";
import { isVisibleInRole, isVisibleTo } from "./visibility";

interface SegmentFilter {
  statuses: readonly BookingStatus[];
  order: "asc" | "desc";
}

const SEGMENT_FILTERS: Record<BookingSegment | "all", SegmentFilter> = {
  all: { statuses: BOOKING_STATUSES, order: "desc" },
  upcoming: { statuses: ACTIVE_BOOKING_STATUSES, order: "asc" },
  requests: { statuses: ["requested", "confirmed"], order: "asc" },
  confirmed: { statuses: ["confirmed"], order: "asc" },
  past: { statuses: ["completed", "declined", "cancelled", "expired"], order: "desc" },
};

export async function listBookings(
  { clock, db }: Dependencies,
  viewer: Viewer,
  { role, segment, ...pageQuery }: BookingListQuery,
): Promise<Page<Booking>> {
  const { statuses, order } = SEGMENT_FILTERS[segment ?? "all"];
  let query = selectBookingRecords(db)
    .where(isVisibleInRole(viewer.user.id, role))
    .where("bookings.status", "in", statuses);
  if (segment === "requests") {
    query = query.where((builder) =>
      builder("bookings.status", "=", "requested").or("rescheduleExpiresAt", "is not", null),
    );
  }

  const records = await readPageRows(query, ["bookings.startsAt", "bookings.id"], order, pageQuery);
  const page = toPage(records, pageQuery.limit, (record) => [record.startsAt, record.id]);
  const now = clock.now();
  return { ...page, items: page.items.map((record) => toBooking(record, viewer, now)) };
}

async function getBookingDetail(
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
          .select(["type", "amountCents", "slotChange"])
          .select(sql<string>`booking_events.created_at`.as("createdAt"))
          .whereRef("bookingEvents.bookingId", "=", "bookings.id")
          .orderBy("bookingEvents.id"),
      ).as("events"),
    )
    .where(column, "=", id)
    .where(isVisibleTo(viewer.user.id))
    .executeTakeFirst();
  if (!record) throw createNotFoundError("booking", id);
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
  return getBookingDetail(dependencies, viewer, "bookings.id", bookingId);
}

/** For a payment that covers one booking. */
export function getBookingOfPayment(
  dependencies: Dependencies,
  viewer: Viewer,
  paymentId: string,
): Promise<BookingDetail> {
  return getBookingDetail(dependencies, viewer, "bookings.paymentId", paymentId);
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
