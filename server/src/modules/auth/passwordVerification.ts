import * as argon2 from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { assertBelowRateLimit, consumeRateLimit, type RateLimit } from "../rateLimits/counters";
import { findUserByEmail, type UserRow } from "../users/userRows";

export interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

/** The key includes `clientAddress`, so that another client cannot lock the account's owner out. */
export function buildFailedLoginLimit(email: string, clientAddress: string): RateLimit {
  return {
    problemCode: "too_many_failed_logins",
    description: "failed logins per account and IP address",
    key: [email, clientAddress],
    maxHits: 10,
    windowMinutes: 15,
  };
}

async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  // Costs as much as a verification, so that timing does not reveal whether the account exists.
  await argon2.hash(password);
  return false;
}

/** Returns the user if the password is correct. Otherwise counts a failure and returns null. */
export async function verifyPasswordAttempt(
  dependencies: Dependencies,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<UserRow | null> {
  const limit = buildFailedLoginLimit(email, clientAddress);
  await assertBelowRateLimit(dependencies, limit);

  const userRow = await findUserByEmail(dependencies.db, email);
  const isPasswordCorrect = await verifyPassword(userRow?.passwordHash, password);
  if (!userRow || !isPasswordCorrect) {
    await consumeRateLimit(dependencies, dependencies.db, limit);
    return null;
  }
  // Concurrent guesses all pass the first check. A correct one among them must get the same 429.
  await assertBelowRateLimit(dependencies, limit);
  return userRow;
}
