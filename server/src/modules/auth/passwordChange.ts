import type { PasswordReset, Session, User } from "@meumocho/contracts";
import * as argon2 from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { redeemEmailCode } from "../emailCodes/redeemCode";
import { resetRateLimit } from "../rateLimits/counters";
import { lockCurrentUser } from "../users/lockCurrentUser";
import { toUser, updateUserRow } from "../users/userRows";
import { buildFailedLoginLimit } from "./passwordVerification";
import { createSession } from "./sessions";

export async function setPassword(
  { db }: Dependencies,
  user: CurrentUser,
  password: string,
): Promise<User> {
  const passwordHash = await argon2.hash(password);
  return db.transaction().execute(async (transaction) => {
    await lockCurrentUser(transaction, user);
    await transaction
      .deleteFrom("sessions")
      .where("userId", "=", user.id)
      .where("id", "!=", user.sessionId)
      .execute();
    return toUser(await updateUserRow(transaction, user.id, { passwordHash }));
  });
}

/** Revokes the passkeys too, because whoever knew the old password could have added one. */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: PasswordReset,
  clientAddress: string,
): Promise<Session> {
  const passwordHash = await argon2.hash(password);
  const emailCode = { purpose: "password_reset", email, code } as const;
  return redeemEmailCode(dependencies, emailCode, async (transaction, userId) => {
    await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
    await transaction.deleteFrom("passkeys").where("userId", "=", userId).execute();
    await resetRateLimit(dependencies, transaction, buildFailedLoginLimit(email, clientAddress));
    const userRow = await updateUserRow(transaction, userId, {
      passwordHash,
      hasPasskey: false,
      // The code proves that the user reads this address.
      emailConfirmedAt: dependencies.clock.now(),
    });
    return createSession(dependencies, transaction, userRow);
  });
}
