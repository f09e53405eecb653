import type { Transaction } from "../../db/database";
import { lockUser } from "../../db/locks";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import type { UserRow } from "./userRows";

/**
 * Locks the user and checks the session again, so that a request that was in flight during a
 * password reset cannot change the account afterwards.
 */
export async function lockCurrentUser(
  transaction: Transaction,
  user: CurrentUser,
): Promise<UserRow> {
  await lockUser(transaction, user.id);
  return transaction
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .where("sessions.id", "=", user.sessionId)
    .executeTakeFirstOrThrow(() => new ProblemError("unauthenticated", "The session has ended"));
}
