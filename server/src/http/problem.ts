import { STATUS_CODES } from "node:http";

import {
  PROBLEM_STATUS,
  type FieldError,
  type Problem,
  type ProblemCode,
} from "@meumocho/contracts";

type ProblemExtensions = Omit<Problem, "status" | "title" | "code" | "detail">;

/** An error that the client receives as an RFC 9457 problem. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    const status = PROBLEM_STATUS[code];
    this.problem = { status, title: STATUS_CODES[status] ?? code, code, detail, ...extensions };
  }
}

export function createValidationError(errors: FieldError[]): ProblemError {
  const causes = errors.map(
    ({ field, code, limit }) =>
      `${field || "body"}: ${code}${limit === undefined ? "" : ` (limit ${limit})`}`,
  );
  return new ProblemError("validation_failed", causes.join("; "), { errors });
}

/** Also used for another user's private resource, so that its existence is not disclosed. */
export function createNotFoundError(resource: string, id: string): ProblemError {
  return new ProblemError("not_found", `No ${resource} with id ${id}`);
}
