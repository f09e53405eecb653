import type { EmailCodePurpose } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createValidationError, type ProblemError } from "../../http/problem";
import { computeKeyedHash } from "../../keyedHash";
import { consumeRateLimit } from "../rateLimits/counters";
import { buildCodeAttemptLimit } from "./limits";

export interface EmailCode {
  purpose: EmailCodePurpose;
  /** Identifies the account. */
  email: string;
  pendingEmail?: string | null;
  code: string;
}

/** Only a confirmation code is sent to `pendingEmail`, which has no access to the account yet. */
export function getCodeRecipient({ purpose, email, pendingEmail }: EmailCode): string {
  return purpose === "email_confirmation" ? (pendingEmail ?? email) : email;
}

/** The hash covers the recipient, so a code is invalid once that address is replaced. */
export function hashEmailCode(authSecret: string, emailCode: EmailCode): string {
  const { purpose, code } = emailCode;
  return computeKeyedHash(authSecret, ["email_code", purpose, getCodeRecipient(emailCode), code]);
}

function createIncorrectCodeError(): ProblemError {
  return createValidationError([{ field: "code", code: "code_incorrect" }]);
}

/**
 * Counts an attempt. If the code is correct, deletes it and runs `action` in the same transaction,
 * with the user locked. If `action` throws, the code stays valid.
 */
export async function redeemEmailCode<Result>(
  dependencies: Dependencies,
  emailCode: EmailCode,
  action: (transaction: Transaction, userId: string) => Promise<Result>,
): Promise<Result> {
  const { clock, config, db } = dependencies;
  await consumeRateLimit(
    dependencies,
    db,
    buildCodeAttemptLimit(emailCode.purpose, emailCode.email),
  );

  return db.transaction().execute(async (transaction) => {
    const { id, userId } = await transaction
      .selectFrom("users")
      .innerJoin("emailCodes", "emailCodes.userId", "users.id")
      .select(["emailCodes.id", "emailCodes.userId"])
      .where("users.email", "=", emailCode.email)
      .where("users.deletedAt", "is", null)
      .where("emailCodes.codeHash", "=", hashEmailCode(config.AUTH_SECRET, emailCode))
      .where("emailCodes.expiresAt", ">", clock.now())
      .forNoKeyUpdate("users")
      .executeTakeFirstOrThrow(createIncorrectCodeError);
    // The row is gone if another request used or replaced the code while this one waited for the lock.
    await transaction
      .deleteFrom("emailCodes")
      .where("id", "=", id)
      .returning("id")
      .executeTakeFirstOrThrow(createIncorrectCodeError);
    return action(transaction, userId);
  });
}
