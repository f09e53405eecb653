import type { PasswordReset, Session, User } from "@meumocho/contracts";
import * as argon2 from "@node-rs/argon2";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { redeemEmailCode } from "../emailCodes/redeemCode";
import { consumeRateLimit, resetRateLimit, type RateLimit } from "../rateLimits/counters";
import { enqueueSecurityNotice } from "../securityNotices/securityNotices";
import { lockCurrentUser } from "../users/lockCurrentUser";
import { toUser, updateUserRow, type UserRow } from "../users/userRows";
import { buildFailedLoginLimit } from "./passwordVerification";
import { createSession } from "./sessions";

/** Each change sends an e-mail, and an unconfirmed address can belong to another person. */
function buildPasswordChangeLimit(userId: string): RateLimit {
  return {
    problemCode: "rate_limited",
    description: "password changes per account",
    key: ["password_change", userId],
    maxHits: 5,
    windowMinutes: 60,
  };
}

async function replacePassword(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  passwordHash: string,
): Promise<UserRow> {
  const userRow = await updateUserRow(transaction, userId, { passwordHash });
  await enqueueSecurityNotice(dependencies, transaction, {
    userId,
    type: "password_changed",
    email: userRow.email,
  });
  return userRow;
}

export async function setPassword(
  dependencies: Dependencies,
  user: CurrentUser,
  password: string,
): Promise<User> {
  const passwordHash = await argon2.hash(password);
  return dependencies.db.transaction().execute(async (transaction) => {
    await lockCurrentUser(transaction, user);
    await consumeRateLimit(dependencies, transaction, buildPasswordChangeLimit(user.id));
    await transaction
      .deleteFrom("sessions")
      .where("userId", "=", user.id)
      .where("id", "!=", user.sessionId)
      .execute();
    return toUser(await replacePassword(dependencies, transaction, user.id, passwordHash));
  });
}

/**
 * Also discards the passkeys, the calendar link and `pendingEmail`, which a holder of the old
 * password could have created.
 */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: PasswordReset,
  clientAddress: string,
): Promise<Session> {
  const passwordHash = await argon2.hash(password);
  const emailCode = { purpose: "password_reset", email, code } as const;
  return redeemEmailCode(dependencies, emailCode, async (transaction, userId) => {
    for (const table of ["sessions", "passkeys", "calendarFeeds"] as const) {
      await transaction.deleteFrom(table).where("userId", "=", userId).execute();
    }
    await resetRateLimit(dependencies, transaction, buildFailedLoginLimit(email, clientAddress));
    await updateUserRow(transaction, userId, {
      hasPasskey: false,
      pendingEmail: null,
      // A valid `code` proves access to `email`.
      emailConfirmedAt: dependencies.clock.now(),
    });
    const userRow = await replacePassword(dependencies, transaction, userId, passwordHash);
    return createSession(dependencies, transaction, userRow);
  });
}
