import { randomUUID } from "node:crypto";

import type { EmailCodePurpose } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import { consumeRateLimit, resetRateLimit } from "../rateLimits/counters";
import { buildCodeAttemptLimit, buildCodeRequestLimit } from "./limits";
import { calculateCodeExpiry, sendEmailCodeJob } from "./sendCodeJob";

/** Runs the same statements whether or not `email` has an account. Without one, the job finds no row. */
async function issueCode(
  dependencies: Dependencies,
  transaction: Transaction,
  purpose: EmailCodePurpose,
  email: string,
): Promise<void> {
  const id = randomUUID();
  const expiresAt = calculateCodeExpiry(dependencies.clock.now());
  await transaction
    .insertInto("emailCodes")
    .columns(["id", "userId", "purpose", "expiresAt"])
    .expression(
      transaction
        .selectFrom("users")
        .select(({ val }) => [
          val(id).as("id"),
          "users.id as userId",
          val(purpose).as("purpose"),
          val(expiresAt).as("expiresAt"),
        ])
        .where("email", "=", email)
        .where("deletedAt", "is", null)
        .forNoKeyUpdate(),
    )
    .onConflict((conflict) =>
      conflict.columns(["userId", "purpose"]).doUpdateSet({ id, codeHash: null, expiresAt }),
    )
    .execute();
  await resetRateLimit(dependencies, transaction, buildCodeAttemptLimit(purpose, email));
  await enqueueJob(dependencies.jobQueue, transaction, sendEmailCodeJob, { emailCodeId: id });
}

export async function issueConfirmationCode(
  dependencies: Dependencies,
  transaction: Transaction,
  user: { id: string; email: string },
): Promise<void> {
  await consumeRateLimit(dependencies, transaction, buildCodeRequestLimit(user.id));
  await issueCode(dependencies, transaction, "email_confirmation", user.email);
}

export async function hasValidConfirmationCode(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<boolean> {
  const row = await transaction
    .selectFrom("emailCodes")
    .select("id")
    .where("userId", "=", userId)
    .where("purpose", "=", "email_confirmation")
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteConfirmationCode(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom("emailCodes")
    .where("userId", "=", userId)
    .where("purpose", "=", "email_confirmation")
    .execute();
}

/** For a caller who is not signed in. The outcome does not show whether `email` has an account. */
export function issueAnonymousCode(
  dependencies: Dependencies,
  purpose: "password_reset" | "account_deletion",
  email: string,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    await consumeRateLimit(dependencies, transaction, buildCodeRequestLimit(email));
    await issueCode(dependencies, transaction, purpose, email);
  });
}
