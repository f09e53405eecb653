import type { User } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies, TransactionDependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { deleteConfirmationCode, issueConfirmationCode } from "../emailCodes/issueCode";
import { enqueueSecurityNotice } from "../securityNotices/securityNotices";
import { lockCurrentUser } from "./lockCurrentUser";
import {
  createEmailTakenError,
  findUserByEmail,
  toUser,
  updateUserRow,
  type UserRow,
} from "./userRows";

/** Stores `pendingEmail`, and sends a confirmation code to it. The caller holds the user lock. */
export async function startEmailChange(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  pendingEmail: string,
): Promise<UserRow> {
  if (await findUserByEmail(transaction, pendingEmail)) throw createEmailTakenError();
  const userRow = await updateUserRow(transaction, userId, { pendingEmail });
  await issueConfirmationCode(dependencies, transaction, userRow);
  return userRow;
}

/** Makes `newEmail` the confirmed address, and notifies `user.email`. The caller holds the user lock. */
export async function replaceEmail(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  user: { id: string; email: string },
  newEmail: string,
): Promise<UserRow> {
  await enqueueSecurityNotice(dependencies, transaction, {
    userId: user.id,
    type: "email_changed",
    email: user.email,
  });
  return updateUserRow(transaction, user.id, {
    email: newEmail,
    emailConfirmedAt: dependencies.clock.now(),
    pendingEmail: null,
  });
}

export function cancelEmailChange({ db }: Dependencies, user: CurrentUser): Promise<User> {
  return db.transaction().execute(async (transaction) => {
    const { pendingEmail } = await lockCurrentUser(transaction, user);
    if (pendingEmail !== null) await deleteConfirmationCode(transaction, user.id);
    return toUser(await updateUserRow(transaction, user.id, { pendingEmail: null }));
  });
}
