import type { Transaction } from "../../db/database";
import type { JobQueue } from "../../jobs/jobQueue";
import { ERASED_BOOKING_VALUES } from "../bookings/bookingColumns";
import { deleteOfficeMedia } from "../media/editMedia";
import { ANONYMOUS_OFFICE_TITLE, ERASED_OFFICE_VALUES } from "../offices/officeColumns";
import { ERASED_USER_VALUES } from "../users/userColumns";
import { updateUserRow } from "../users/userRows";

/** Deletes the drafts and all media. Other offices stay, paused, because bookings refer to them. */
export async function anonymizeOffices(
  jobQueue: JobQueue,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const officeIds = transaction.selectFrom("offices").select("id").where("ownerId", "=", userId);
  for (const { id } of await officeIds.execute()) {
    await deleteOfficeMedia(jobQueue, transaction, id);
  }

  await transaction
    .deleteFrom("offices")
    .where("ownerId", "=", userId)
    .where("status", "=", "draft")
    .execute();
  await transaction
    .updateTable("offices")
    .set(ERASED_OFFICE_VALUES)
    .where("ownerId", "=", userId)
    .execute();
  await transaction
    .updateTable("notifications")
    .set({ officeTitle: ANONYMOUS_OFFICE_TITLE })
    .where("officeId", "in", officeIds)
    .execute();
}

/** The other party keeps each booking's dates, amounts, timeline and street address. */
export async function anonymizeBookings(transaction: Transaction, userId: string): Promise<void> {
  const bookings = transaction
    .selectFrom("bookings")
    .where(({ or }) => or({ dentistId: userId, ownerId: userId }));
  await transaction
    .updateTable("bookings")
    .set(ERASED_BOOKING_VALUES)
    .where("ownerId", "=", userId)
    .execute();
  // A provider can put the name of the payer or of the payee in either field.
  await transaction
    .updateTable("payments")
    .set({ pixCode: null, checkoutUrl: null })
    .where("id", "in", bookings.select("paymentId"))
    .execute();
  await transaction
    .updateTable("bookingEvents")
    .set({ operatorNote: null })
    .where("bookingId", "in", bookings.select("id"))
    .where("operatorNote", "is not", null)
    .execute();
}

/** Devices are deleted with their sessions. */
export async function deletePrivateRows(transaction: Transaction, userId: string): Promise<void> {
  const tables = [
    "sessions",
    "passkeys",
    "emailCodes",
    "securityNotices",
    "favourites",
    "notifications",
  ] as const;
  for (const table of tables) {
    await transaction.deleteFrom(table).where("userId", "=", userId).execute();
  }
  await transaction
    .deleteFrom("userBlocks")
    .where(({ or }) => or({ blockerId: userId, blockedId: userId }))
    .execute();
}

/** Reviews keep their stars, so no office's rating changes. */
export async function anonymizeUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable("reviews")
    .set({ text: null })
    .where("authorId", "=", userId)
    .execute();
  await transaction
    .updateTable("reports")
    .set({ text: null })
    .where("reporterId", "=", userId)
    .execute();
  await updateUserRow(transaction, userId, { ...ERASED_USER_VALUES, deletedAt: now });
}
