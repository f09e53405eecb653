import { randomUUID } from "node:crypto";

import type { Transaction } from "../../db/database";
import type { Dependencies, TransactionDependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { recordDeletedAccountSessions } from "../auth/sessions";
import { closeBookingsOfUser } from "../bookings/accountClosure";
import { hashEmailCode, redeemEmailCode, type EmailCode } from "../emailCodes/redeemCode";
import { calculateCodeExpiry } from "../emailCodes/sendCodeJob";
import { lockCurrentUser } from "../users/lockCurrentUser";
import { anonymizeBookings } from "../bookings/anonymizeBookings";
import { anonymizePayments } from "../payments/personalData";
import { anonymizeReceipts } from "../receipts/receiptParties";
import { assertNotSuspended, findUserByEmail, lockUserRow } from "../users/userRows";
import { anonymizeOffices, anonymizeUser, deletePrivateRows } from "./anonymization";
import { anonymizeAuditLog } from "./auditLog";

/** The caller holds the user's lock. `closeBookingsOfUser` takes the locks of the offices. */
async function deleteAccount(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  user: { id: string; email: string },
): Promise<void> {
  await closeBookingsOfUser(dependencies, transaction, user);
  await anonymizeAuditLog(transaction, user.id);
  await anonymizeOffices(dependencies.jobQueue, transaction, user.id);
  await anonymizeBookings(transaction, user.id);
  await anonymizePayments(transaction, user.id);
  await anonymizeReceipts(transaction, user.id);
  await recordDeletedAccountSessions(transaction, user.id);
  await deletePrivateRows(transaction, user.id);
  await anonymizeUser(transaction, user.id, dependencies.clock.now());
}

export async function deleteSuspendedAccount(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const user = await lockUserRow(transaction, userId);
  if (user.suspendedAt === null) throw new Error(`User ${userId} is not suspended`);
  await deleteAccount(dependencies, transaction, user);
}

export function deleteOwnAccount(dependencies: Dependencies, user: CurrentUser): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const userRow = await lockCurrentUser(transaction, user);
    await deleteAccount(dependencies, transaction, userRow);
  });
}

/** True if `emailCode` has deleted an account, and its address has no new one. */
async function isDeletionRepeated(
  { clock, config, db }: Dependencies,
  emailCode: EmailCode,
): Promise<boolean> {
  const usedCode = await db
    .selectFrom("emailCodes")
    .select("id")
    .where("codeHash", "=", hashEmailCode(config.AUTH_SECRET, emailCode))
    .where("expiresAt", ">", clock.now())
    .executeTakeFirst();
  return usedCode !== undefined && !(await findUserByEmail(db, emailCode.email));
}

/** Idempotent for a re-posted form: the used code's hash is kept for another code lifetime. */
export async function deleteAccountWithCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailCode: EmailCode = { purpose: "account_deletion", email, code };
  try {
    await redeemEmailCode(dependencies, emailCode, async (transaction, userId) => {
      const user = await lockUserRow(transaction, userId);
      // Deletion erases the audit reasons and the receipts' tax id, which are the operator's evidence.
      assertNotSuspended(dependencies.config, user);
      await deleteAccount(dependencies, transaction, user);
      await transaction
        .insertInto("emailCodes")
        .values({
          id: randomUUID(),
          userId,
          purpose: emailCode.purpose,
          codeHash: hashEmailCode(dependencies.config.AUTH_SECRET, emailCode),
          expiresAt: calculateCodeExpiry(dependencies.clock.now()),
        })
        .execute();
    });
  } catch (error) {
    // Checked after `redeemEmailCode`, so that its attempt limit applies.
    const isCodeRefused =
      error instanceof ProblemError && error.problem.code === "validation_failed";
    if (!isCodeRefused || !(await isDeletionRepeated(dependencies, emailCode))) throw error;
  }
}
