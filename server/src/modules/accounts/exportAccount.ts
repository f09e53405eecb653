import { bookingSchema, userSchema } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { selectBookingRecords } from "../bookings/bookingRecords";
import { toBooking, type Viewer } from "../bookings/bookingView";
import { isVisibleTo } from "../bookings/visibility";
import { toMedia } from "../media/mediaRows";

/** Lists of records, by their key in the exported file. */
type ExportSections = Record<string, object[]>;

/** Columns are listed, so that no hash or key is exported. */
async function exportAccess(transaction: Transaction, userId: string): Promise<ExportSections> {
  return {
    termsAcceptances: await transaction
      .selectFrom("termsAcceptances")
      .select(["version", "acceptedAt"])
      .where("userId", "=", userId)
      .execute(),
    sessions: await transaction
      .selectFrom("sessions")
      .select(["authenticatedAt", "expiresAt"])
      .where("userId", "=", userId)
      .execute(),
    passkeys: await transaction
      .selectFrom("passkeys")
      .select(["deviceName", "createdAt", "lastUsedAt"])
      .where("userId", "=", userId)
      .execute(),
    devices: await transaction
      .selectFrom("devices")
      .select(["pushId", "platform", "registeredAt"])
      .where("userId", "=", userId)
      .execute(),
  };
}

async function exportOffices(
  transaction: Transaction,
  { user, origin }: Viewer,
): Promise<ExportSections> {
  const ownOffices = transaction.selectFrom("offices").where("ownerId", "=", user.id);
  const officeIds = ownOffices.select("id");
  const officeRows = await ownOffices.selectAll().orderBy("createdAt").execute();
  const mediaRows = await transaction
    .selectFrom("media")
    .selectAll()
    .where("officeId", "in", officeIds)
    .execute();
  return {
    offices: officeRows.map(
      ({ approximateVector, idempotencyKey, ratingScore, ...office }) => office,
    ),
    media: mediaRows.map((row) => toMedia(row, origin)),
    periodPrices: await transaction
      .selectFrom("periodPrices")
      .selectAll()
      .where("officeId", "in", officeIds)
      .execute(),
    blocks: await transaction
      .selectFrom("slotOccupancies")
      .select(["officeId", "date", "period"])
      .where("officeId", "in", officeIds)
      .where("bookingId", "is", null)
      .execute(),
  };
}

/** Uses the API's own view of a booking, which withholds what the user may not see. */
async function exportBookings(
  transaction: Transaction,
  viewer: Viewer,
  now: Date,
): Promise<ExportSections> {
  const isVisible = isVisibleTo(viewer.user.id);
  const records = await selectBookingRecords(transaction)
    .where(isVisible)
    .orderBy("bookings.startsAt")
    .execute();
  return {
    bookings: records.map((record) => bookingSchema.parse(toBooking(record, viewer, now))),
    bookingEvents: await transaction
      .selectFrom("bookingEvents")
      .innerJoin("bookings", "bookings.id", "bookingEvents.bookingId")
      .select(["bookingId", "type", "amountCents", "bookingEvents.createdAt"])
      .where(isVisible)
      .orderBy("bookingEvents.id")
      .execute(),
  };
}

async function exportActivity(transaction: Transaction, userId: string): Promise<ExportSections> {
  return {
    reviews: await transaction
      .selectFrom("reviews")
      .select(["id", "bookingId", "officeId", "stars", "text", "createdAt", "hiddenAt"])
      .where("authorId", "=", userId)
      .execute(),
    reports: await transaction
      .selectFrom("reports")
      .select(["officeId", "reviewId", "reason", "text", "createdAt"])
      .where("reporterId", "=", userId)
      .execute(),
    favourites: await transaction
      .selectFrom("favourites")
      .select(["officeId", "createdAt"])
      .where("userId", "=", userId)
      .execute(),
    // Without blockedId, which would identify the author of a review.
    userBlocks: await transaction
      .selectFrom("userBlocks")
      .select(["id", "officeTitle", "createdAt"])
      .where("blockerId", "=", userId)
      .execute(),
    notifications: await transaction
      .selectFrom("notifications")
      .select(["id", "type", "bookingId", "createdAt", "readAt"])
      .where("userId", "=", userId)
      .orderBy("sequenceNumber")
      .execute(),
  };
}

export function exportAccount(
  { clock, db }: Dependencies,
  user: CurrentUser,
  origin: string,
): Promise<object> {
  const now = clock.now();
  // One snapshot, so that the sections agree with each other.
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (transaction) => ({
      exportedAt: now,
      user: userSchema.parse(user),
      ...(await exportAccess(transaction, user.id)),
      ...(await exportOffices(transaction, { user, origin })),
      ...(await exportBookings(transaction, { user, origin }, now)),
      ...(await exportActivity(transaction, user.id)),
    }));
}
