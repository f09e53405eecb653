import { randomBytes } from "node:crypto";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** A challenge's `purpose` and, for a signed-in caller, the `authSubject` that it is bound to. */
export interface Ceremony {
  purpose: "sign_up" | "login" | "registration" | "reauthentication";
  authSubject?: string;
}

interface Challenge {
  challenge: Uint8Array<ArrayBuffer>;
  /** The caller's subject, or a new one for an anonymous caller, which a sign-up then stores. */
  authSubject: string;
}

export async function createChallenge(
  { clock, db }: Dependencies,
  ceremony: Ceremony,
): Promise<Challenge> {
  const challenge = randomBytes(32);
  const { authSubject } = await db
    .insertInto("passkeyChallenges")
    .values({
      ...ceremony,
      challenge: challenge.toString("base64url"),
      expiresAt: addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS),
    })
    .returning("authSubject")
    .executeTakeFirstOrThrow();
  return { challenge: new Uint8Array(challenge), authSubject };
}

/** Deletes the challenge, which must have been created for the same `ceremony`. */
export function consumeChallenge(
  { clock, db }: Dependencies,
  ceremony: Ceremony,
  challenge: string,
): Promise<Pick<Challenge, "authSubject">> {
  return db
    .deleteFrom("passkeyChallenges")
    .where(({ and }) => and({ ...ceremony, challenge }))
    .where("expiresAt", ">", clock.now())
    .returning("authSubject")
    .executeTakeFirstOrThrow(
      () => new ProblemError("passkey_rejected", "The challenge is unknown, used or expired"),
    );
}
