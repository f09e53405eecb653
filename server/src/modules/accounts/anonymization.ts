import type { Transaction } from "../../db/database";
import type { JobQueue } from "../../jobs/jobQueue";
import { deleteOfficeMedia } from "../media/editMedia";
import { anonymizeAgendaReminders } from "../notifications/agendaReminder";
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

  await transaction.deleteFrom("openings").where("officeId", "in", officeIds).execute();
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
  await transaction.deleteFrom("slotAlerts").where("officeId", "in", officeIds).execute();
}

/** Devices are deleted by cascade from `sessions`. */
export async function deletePrivateRows(transaction: Transaction, userId: string): Promise<void> {
  const tables = [
    "sessions",
    "passkeys",
    "emailCodes",
    "securityNotices",
    "favourites",
    "calendarFeeds",
    // Precedes `notifications`: deleting waits for an alert in flight to commit its notification.
    "slotAlerts",
    "notifications",
  ] as const;
  for (const table of tables) {
    await transaction.deleteFrom(table).where("userId", "=", userId).execute();
  }
  await transaction
    .deleteFrom("userBlocks")
    .where(({ or }) => or({ blockerId: userId, blockedId: userId }))
    .execute();
  await transaction
    .deleteFrom("trustedDentists")
    .where(({ or }) => or({ ownerId: userId, dentistId: userId }))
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
  await transaction.deleteFrom("reviewReplies").where("authorId", "=", userId).execute();
  await anonymizeAgendaReminders(transaction, userId);
  await updateUserRow(transaction, userId, { ...ERASED_USER_VALUES, deletedAt: now });
}
