import type { EmailCodePurpose } from "@meumocho/contracts";

import type { RateLimit } from "../rateLimits/counters";

/**
 * `accountKey` is the user id for a signed-in request, and the typed address for an anonymous one.
 * If they shared a count, the anonymous caller could tell from it that the account exists.
 */
export function buildCodeRequestLimit(accountKey: string): RateLimit {
  return {
    problemCode: "too_many_codes",
    description: "e-mailed codes per account",
    key: [accountKey],
    maxHits: 5,
    windowMinutes: 60,
  };
}

/**
 * Counted by address, so that an address without an account reaches the limit in the same way.
 * The window outlasts the code, and a new code resets it.
 */
export function buildCodeAttemptLimit(purpose: EmailCodePurpose, email: string): RateLimit {
  return {
    problemCode: "too_many_code_attempts",
    description: "attempts per e-mailed code",
    key: [purpose, email],
    maxHits: 5,
    windowMinutes: 60,
  };
}
