import { Readable } from "node:stream";

import { userSchema } from "@meumocho/contracts";
import { JsonStreamStringify } from "json-stream-stringify";

import { pickColumns } from "../../db/columnPolicy";
import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import type { Viewer } from "../bookings/bookingView";
import { toMedia } from "../media/mediaRows";
import { OWN_OFFICE_COLUMNS } from "../offices/officeColumns";
import { listReceiptIdentities } from "../receipts/receiptParties";
import { getUser } from "../users/userRows";
import { listOperatorActions } from "./auditLog";
import { iterateBookings, iterateNotifications } from "./exportHistory";

const CHUNK_SIZE = 16_384;

/** Lists of records, by their key in the exported file. */
type ExportSections = Record<string, object[]>;

/** Columns are listed, so that no hash or key is exported. */
async function exportAccess(db: Database, userId: string): Promise<ExportSections> {
  return {
    termsAcceptances: await db
      .selectFrom("termsAcceptances")
      .select(["version", "acceptedAt"])
      .where("userId", "=", userId)
      .execute(),
    sessions: await db
      .selectFrom("sessions")
      .select(["authenticatedAt", "expiresAt"])
      .where("userId", "=", userId)
      .execute(),
    passkeys: await db
      .selectFrom("passkeys")
      .select(["deviceName", "createdAt", "lastUsedAt"])
      .where("userId", "=", userId)
      .execute(),
    unsentSecurityNotices: await db
      .selectFrom("securityNotices")
      .select(["type", "email"])
      .where("userId", "=", userId)
      .execute(),
    calendarFeeds: await db
      .selectFrom("calendarFeeds")
      .select("createdAt")
      .where("userId", "=", userId)
      .execute(),
    devices: await db
      .selectFrom("devices")
      .select(["pushId", "platform", "registeredAt"])
      .where("userId", "=", userId)
      .execute(),
  };
}

async function exportOffices(db: Database, { user, origin }: Viewer): Promise<ExportSections> {
  const ownOffices = db.selectFrom("offices").where("ownerId", "=", user.id);
  const officeIds = ownOffices.select("id");
  const officeRows = await ownOffices.selectAll().orderBy("createdAt").execute();
  const mediaRows = await db
    .selectFrom("media")
    .selectAll()
    .where("officeId", "in", officeIds)
    .execute();
  return {
    offices: officeRows.map((row) => pickColumns(row, OWN_OFFICE_COLUMNS)),
    media: mediaRows.map((row) => toMedia(row, origin)),
    periodPrices: await db
      .selectFrom("periodPrices")
      .select(["officeId", "period", "priceCents"])
      .where("officeId", "in", officeIds)
      .execute(),
    openings: await db
      .selectFrom("openings")
      .select(["officeId", "date", "periods"])
      .where("officeId", "in", officeIds)
      .execute(),
    blocks: await db
      .selectFrom("slotOccupancies")
      .select(["officeId", "date", "period"])
      .where("officeId", "in", officeIds)
      .where((builder) => builder("bookingId", "is", null).or("isBlockedOnRelease", "=", true))
      .execute(),
  };
}

async function exportActivity(db: Database, userId: string): Promise<ExportSections> {
  return {
    reviews: await db
      .selectFrom("reviews")
      .select(["id", "bookingId", "officeId", "stars", "text", "createdAt", "hiddenAt"])
      .where("authorId", "=", userId)
      .execute(),
    reviewReplies: await db
      .selectFrom("reviewReplies")
      .select(["reviewId", "text", "createdAt", "hiddenAt"])
      .where("authorId", "=", userId)
      .execute(),
    trustedDentists: await db
      .selectFrom("trustedDentists")
      .select(["dentistId", "createdAt"])
      .where("ownerId", "=", userId)
      .execute(),
    reports: await db
      .selectFrom("reports")
      .select(["officeId", "bookingId", "reviewId", "reason", "text", "createdAt"])
      .where("reporterId", "=", userId)
      .execute(),
    favourites: await db
      .selectFrom("favourites")
      .select(["officeId", "createdAt"])
      .where("userId", "=", userId)
      .execute(),
    slotAlerts: await db
      .selectFrom("slotAlerts")
      .select(["officeId", "date", "period", "createdAt"])
      .where("userId", "=", userId)
      .execute(),
    // Without blockedId, which would identify the author of a review.
    userBlocks: await db
      .selectFrom("userBlocks")
      .select(["id", "officeTitle", "bookingId", "createdAt"])
      .where("blockerId", "=", userId)
      .execute(),
  };
}

/** Returns the text of the JSON file. */
export async function exportAccount(
  dependencies: Dependencies,
  user: CurrentUser,
  origin: string,
): Promise<Readable> {
  const { clock, db } = dependencies;
  const accountData = {
    exportedAt: clock.now(),
    user: userSchema.parse(await getUser(db, user.id)),
    ...(await exportAccess(db, user.id)),
    ...(await exportOffices(db, { user, origin })),
    ...(await exportActivity(db, user.id)),
    receiptIdentities: await listReceiptIdentities(db, user.id),
    operatorActions: await listOperatorActions(db, user.id),
    bookings: Readable.from(iterateBookings(dependencies, { user, origin })),
    notifications: Readable.from(iterateNotifications(dependencies, user.id)),
  };
  return new JsonStreamStringify(accountData, undefined, 2, false, CHUNK_SIZE);
}
