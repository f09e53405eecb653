import type { User } from "@meumocho/contracts";
import type { Selectable, Updateable } from "kysely";

import type { Config } from "../../config";
import { pickColumns } from "../../db/columnPolicy";
import type { Database, Transaction } from "../../db/database";
import { isConstraintViolation } from "../../db/errors";
import type { Users } from "../../db/schema";
import { createNotFoundError, createValidationError, ProblemError } from "../../http/problem";
import { OWN_USER_COLUMNS } from "./userColumns";

export type UserRow = Selectable<Users>;

export function toUser(row: UserRow): User {
  return {
    ...pickColumns(row, OWN_USER_COLUMNS),
    isEmailConfirmed: row.emailConfirmedAt !== null,
    hasPassword: row.passwordHash !== null,
    payoutVerified: row.payoutAccountStatus === "verified",
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(() => createNotFoundError("user", userId));
  return toUser(row);
}

export function updateUserRow(
  transaction: Transaction,
  userId: string,
  changes: Updateable<Users>,
): Promise<UserRow> {
  return transaction
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowUserConstraintError);
}

/** Takes the same lock as `lockUser`, but accepts a suspended account. */
export function lockUserRow(transaction: Transaction, userId: string): Promise<UserRow> {
  return transaction
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("user", userId));
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

export function assertNotSuspended(config: Config, { suspendedAt }: UserRow): void {
  if (suspendedAt !== null) {
    throw new ProblemError("account_suspended", "The operator has suspended the account", {
      supportEmail: config.SUPPORT_EMAIL,
    });
  }
}

export function createEmailTakenError(): ProblemError {
  return new ProblemError("email_taken", "Another account uses this email", {
    errors: [{ field: "email", code: "email_taken" }],
  });
}

/** Rethrows a constraint violation of the users table as the corresponding problem. */
export function rethrowUserConstraintError(error: unknown): never {
  if (isConstraintViolation(error, "users_email_key")) throw createEmailTakenError();
  if (isConstraintViolation(error, "users_dentist_has_cro")) {
    throw createValidationError([{ field: "cro", code: "cro_required" }]);
  }
  if (isConstraintViolation(error, "users_cro_has_uf")) {
    throw createValidationError([{ field: "croUf", code: "cro_uf_required" }]);
  }
  throw error;
}
