import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { cancelBookingsOfUser } from "../bookings/suspension";
import { enqueueSecurityNotice } from "../securityNotices/securityNotices";
import { lockUserRow, updateUserRow } from "../users/userRows";
import { markOfficeSuspended } from "./officeSuspension";
import { resolveReportsAgainstUser } from "./reportResolution";

interface SuspensionResult {
  officeCount: number;
  bookingCount: number;
  refundCents: number;
}

export async function suspendUser(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
): Promise<SuspensionResult> {
  const { email, suspendedAt } = await lockUserRow(transaction, userId);
  if (suspendedAt !== null) throw new Error(`User ${userId} is already suspended`);

  const now = dependencies.clock.now();
  await updateUserRow(transaction, userId, { suspendedAt: now });
  await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
  await enqueueSecurityNotice(dependencies, transaction, {
    userId,
    type: "account_suspended",
    email,
  });

  // Also takes the locks of the user's offices.
  const { bookings, refundCents } = await cancelBookingsOfUser(dependencies, transaction, userId);
  await resolveReportsAgainstUser(dependencies, transaction, userId, bookings);

  const offices = await transaction
    .selectFrom("offices")
    .selectAll()
    .where("ownerId", "=", userId)
    .where("suspendedAt", "is", null)
    .execute();
  for (const office of offices) await markOfficeSuspended(transaction, office, now);
  return { officeCount: offices.length, bookingCount: bookings.length, refundCents };
}

/** Cancelled bookings stay cancelled, and offices stay paused until their owner publishes them. */
export async function reinstateUser(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
): Promise<{ officeCount: number }> {
  const { email, suspendedAt } = await lockUserRow(transaction, userId);
  if (suspendedAt === null) throw new Error(`User ${userId} is not suspended`);

  await updateUserRow(transaction, userId, { suspendedAt: null });
  await enqueueSecurityNotice(dependencies, transaction, {
    userId,
    type: "account_reinstated",
    email,
  });
  // An office with another `suspendedAt` was suspended on its own, and stays so.
  const offices = await transaction
    .updateTable("offices")
    .set({ suspendedAt: null })
    .where("ownerId", "=", userId)
    .where("suspendedAt", "=", suspendedAt)
    .returning("id")
    .execute();
  return { officeCount: offices.length };
}
