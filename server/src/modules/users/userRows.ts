import type { User } from "@meumocho/contracts";
import type { Selectable } from "kysely";

import { isConstraintViolation } from "../../db/errors";
import type { Users } from "../../db/schema";
import { createValidationError, ProblemError } from "../../http/problem";

export type UserRow = Selectable<Users>;

export function toUser({ passwordHash, deletedAt, emailConfirmedAt, ...row }: UserRow): User {
  return {
    ...row,
    isEmailConfirmed: emailConfirmedAt !== null,
    payoutVerified: row.payoutAccountStatus === "verified",
    createdAt: row.createdAt.toISOString(),
  };
}

/** Rethrows a constraint violation of the users table as the problem that it stands for. */
export function rethrowUserConstraintError(error: unknown): never {
  if (isConstraintViolation(error, "users_email_key")) {
    throw new ProblemError("email_taken", "Another account uses this email", {
      errors: [{ field: "email", code: "email_taken" }],
    });
  }
  if (isConstraintViolation(error, "users_dentist_has_cro")) {
    throw createValidationError([{ field: "cro", code: "cro_required" }]);
  }
  if (isConstraintViolation(error, "users_cro_has_uf")) {
    throw createValidationError([{ field: "croUf", code: "cro_uf_required" }]);
  }
  throw error;
}
