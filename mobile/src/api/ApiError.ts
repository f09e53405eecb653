import type { FieldError, Problem, ProblemCode } from "@meumocho/contracts";

/** The phone failed its part of a passkey ceremony, between the two requests. */
export type PasskeyErrorCode =
  "passkey_not_created" | "passkey_not_found" | "passkey_needs_biometrics";

/** `cancelled`: the caller aborted the request, or the user signed out before it finished. */
export type ApiErrorCode = ProblemCode | PasskeyErrorCode | "network" | "timeout" | "cancelled";

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldError[];
  /** Absent when the API did not answer. */
  readonly problem?: Problem;

  constructor(code: ApiErrorCode, problem?: Problem) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.fieldErrors = problem?.errors ?? [];
    this.problem = problem;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}

/** False when the API refused the request itself, so that repeating it would fail again. */
export function isRetryable(error: unknown): boolean {
  if (!(error instanceof ApiError) || !error.problem) return true;
  return error.problem.status >= 500 || error.problem.status === 429;
}

/** True if the server may have applied the request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return (["network", "timeout", "service_unavailable"] as const).some((code) =>
    hasErrorCode(error, code),
  );
}

/** For a deletion, which another phone or an attempt with a lost response may have done already. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, "not_found")) throw error;
}

// Does not use `problemSchema`, which would refuse a `code` that a newer server has added.
function isProblem(body: unknown): body is Problem {
  return typeof body === "object" && body !== null && "code" in body && "status" in body;
}

/** An error response without a problem body comes from a proxy in front of the API. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isProblem(body)) return new ApiError(body.code, body);
  return new ApiError(status === 413 ? "payload_too_large" : "service_unavailable");
}
