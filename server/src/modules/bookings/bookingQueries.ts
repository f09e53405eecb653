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
  type Role,
} from "@meumocho/contracts";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import { prepareQuery, type GetParameter, type PreparedQuery } from "../../db/preparedQuery";
import type { Dependencies } from "../../dependencies";
import { decodeCursor, instantKeySchema, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { selectBookingRecords, type BookingRecord } from "./bookingRecords";
import { toBooking, type Viewer } from "./bookingView";
import { isVisibleInRole, isVisibleTo } from "./visibility";

const NIL_UUID = "00000000-0000-0000-0000-000000000000";

interface PageParameters {
  userId: string;
  /** Null for the first page. */
  lastStartsAt: string | null;
  lastId: string;
  rowCount: number;
}

type PageQuery = PreparedQuery<PageParameters, BookingRecord>;
type DetailParameters = { id: string; userId: string };
type DetailQuery = PreparedQuery<DetailParameters, BookingRecord & Pick<BookingDetail, "events">>;

function preparePageQuery(
  role: Role,
  statuses: readonly BookingStatus[],
  order: "asc" | "desc",
): PageQuery {
  const listStart = sql.lit(order === "asc" ? "-infinity" : "infinity");
  return prepareQuery((db, getParameter: GetParameter<PageParameters>) =>
    selectBookingRecords(db)
      .where(isVisibleInRole(getParameter("userId"), role))
      .where(
        "bookings.status",
        "in",
        statuses.map((status) => sql.lit(status)),
      )
      .where(
        sql`(bookings.starts_at, bookings.id)`,
        order === "asc" ? ">" : "<",
        sql`(coalesce(${getParameter("lastStartsAt")}::timestamptz, ${listStart}), ${getParameter("lastId")})`,
      )
      .orderBy("bookings.startsAt", order)
      .orderBy("bookings.id", order)
      .limit(getParameter("rowCount")),
  );
}

function preparePageQueries(role: Role): Record<BookingSegment | "all", PageQuery> {
  return {
    all: preparePageQuery(role, BOOKING_STATUSES, "desc"),
    upcoming: preparePageQuery(role, ACTIVE_BOOKING_STATUSES, "asc"),
    requests: preparePageQuery(role, ["requested"], "asc"),
    confirmed: preparePageQuery(role, ["confirmed"], "asc"),
    past: preparePageQuery(role, ["completed", "declined", "cancelled", "expired"], "desc"),
  };
}

const PAGE_QUERIES = {
  dentist: preparePageQueries("dentist"),
  advertiser: preparePageQueries("advertiser"),
};

export async function listBookings(
  { clock, db }: Dependencies,
  viewer: Viewer,
  { cursor, limit, role, segment }: BookingListQuery,
): Promise<Page<Booking>> {
  const [lastStartsAt, lastId] = decodeCursor(cursor, instantKeySchema) ?? [null, NIL_UUID];
  const selectPage = PAGE_QUERIES[role][segment ?? "all"];
  const records = await selectPage(db, {
    userId: viewer.user.id,
    lastStartsAt,
    lastId,
    rowCount: limit + 1,
  });
  const page = toPage(records, limit, (record) => [record.startsAt, record.id]);
  const now = clock.now();
  return { ...page, items: page.items.map((record) => toBooking(record, viewer, now)) };
}

function prepareDetailQuery(column: "bookings.id" | "bookings.paymentId"): DetailQuery {
  return prepareQuery((db, getParameter: GetParameter<DetailParameters>) =>
    selectBookingRecords(db)
      .select((builder) =>
        jsonArrayFrom(
          builder
            .selectFrom("bookingEvents")
            .select(["type", "amountCents", sql<string>`booking_events.created_at`.as("createdAt")])
            .whereRef("bookingEvents.bookingId", "=", "bookings.id")
            .orderBy("bookingEvents.id"),
        ).as("events"),
      )
      .where(column, "=", getParameter("id"))
      .where(isVisibleTo(getParameter("userId"))),
  );
}

const selectDetailById = prepareDetailQuery("bookings.id");
const selectDetailByPaymentId = prepareDetailQuery("bookings.paymentId");

async function getBookingDetail(
  { clock, db }: Dependencies,
  viewer: Viewer,
  selectDetail: DetailQuery,
  id: string,
): Promise<BookingDetail> {
  const [record] = await selectDetail(db, { id, userId: viewer.user.id });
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
  return getBookingDetail(dependencies, viewer, selectDetailById, bookingId);
}

/** For a payment that covers one booking. */
export function getBookingOfPayment(
  dependencies: Dependencies,
  viewer: Viewer,
  paymentId: string,
): Promise<BookingDetail> {
  return getBookingDetail(dependencies, viewer, selectDetailByPaymentId, paymentId);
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
