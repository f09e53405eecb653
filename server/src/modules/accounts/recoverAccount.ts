import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { enqueueSecurityNotice } from "../securityNotices/securityNotices";
import { replaceEmail } from "../users/emailChange";
import { findUserByEmail, lockUserRow } from "../users/userRows";

/** Replaces an address that the user cannot access with `email`, and notifies both. */
export async function recoverAccount(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<{ previousEmail: string }> {
  const user = await lockUserRow(transaction, userId);
  const emailHolder = await findUserByEmail(transaction, email);
  if (emailHolder) throw new Error(`${email} is already the e-mail of user ${emailHolder.id}`);

  await replaceEmail(dependencies, transaction, user, email);
  await enqueueSecurityNotice(dependencies, transaction, {
    userId,
    type: "account_recovered",
    email,
  });
  // A third party may control the old mailbox, and so hold a code or a session.
  for (const table of ["sessions", "emailCodes"] as const) {
    await transaction.deleteFrom(table).where("userId", "=", userId).execute();
  }
  return { previousEmail: user.email };
}
