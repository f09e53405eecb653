import type { Transaction } from "../../db/database";
import { lockOffice, type OfficeRow } from "../../db/locks";
import type { TransactionDependencies } from "../../dependencies";
import { reinstateOfficeBookings, suspendOfficeBookings } from "../bookings/suspension";
import { createNotification } from "../notifications/createNotification";

/** Pauses the office, bars its owner from publishing it, and resolves the reports of its content. */
export async function markOfficeSuspended(
  transaction: Transaction,
  { id: officeId, status }: OfficeRow,
  suspendedAt: Date,
): Promise<void> {
  await transaction
    .updateTable("offices")
    .set({ status: status === "published" ? "paused" : status, suspendedAt })
    .where("id", "=", officeId)
    .execute();
  await transaction
    .updateTable("reports")
    .set({ resolution: "office_suspended", resolvedAt: suspendedAt })
    .where("officeId", "=", officeId)
    .where("reviewId", "is", null)
    .where("bookingId", "is", null)
    .where("resolvedAt", "is", null)
    .execute();
}

function notifyOwner(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  office: OfficeRow,
  type: "office_suspended" | "office_reinstated",
): Promise<void> {
  return createNotification(dependencies, transaction, {
    type,
    userId: office.ownerId,
    officeId: office.id,
    officeTitle: office.title,
  });
}

/** Idempotent: a repeated call sends no notification. */
export async function suspendOffice(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  officeId: string,
): Promise<{ paidCount: number; unpaidCount: number }> {
  const office = await lockOffice(transaction, officeId);
  await markOfficeSuspended(transaction, office, dependencies.clock.now());
  if (office.suspendedAt === null) {
    await notifyOwner(dependencies, transaction, office, "office_suspended");
  }
  return suspendOfficeBookings(dependencies, transaction, officeId);
}

/** The office stays paused, because edits during the suspension skipped the publish checks. */
export async function liftSuspension(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  officeId: string,
): Promise<void> {
  const office = await lockOffice(transaction, officeId);
  if (office.suspendedAt === null) throw new Error(`Office ${officeId} is not suspended`);
  const owner = await transaction
    .selectFrom("users")
    .select("suspendedAt")
    .where("id", "=", office.ownerId)
    .executeTakeFirstOrThrow();
  if (owner.suspendedAt !== null) {
    throw new Error(`The office's owner is suspended. Reinstate user ${office.ownerId} first`);
  }

  await transaction
    .updateTable("offices")
    .set({ suspendedAt: null })
    .where("id", "=", officeId)
    .execute();
  await notifyOwner(dependencies, transaction, office, "office_reinstated");
  await reinstateOfficeBookings(dependencies, transaction, officeId);
}
