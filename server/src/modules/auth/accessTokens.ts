import { createSecretKey } from "node:crypto";

// jsonwebtoken is synchronous. Web Crypto would queue in the thread pool behind argon2 and sharp.
import jwt from "jsonwebtoken";

import type { Dependencies } from "../../dependencies";
import { SECOND_MS } from "../../time/durations";

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface AccessTokenClaims {
  authSubject: string;
  sessionId: string;
}

function toUnixSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / SECOND_MS);
}

export function signAccessToken(
  { clock, config }: Dependencies,
  claims: AccessTokenClaims,
): string {
  return jwt.sign(
    { sub: claims.authSubject, sid: claims.sessionId, iat: toUnixSeconds(clock.now()) },
    createSecretKey(config.AUTH_SECRET, "utf8"),
    { algorithm: "HS256", expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS },
  );
}

/** Returns null for a token that is malformed, forged or expired. */
export function verifyAccessToken(
  { clock, config }: Dependencies,
  accessToken: string,
): AccessTokenClaims | null {
  try {
    const payload = jwt.verify(accessToken, createSecretKey(config.AUTH_SECRET, "utf8"), {
      algorithms: ["HS256"],
      clockTimestamp: toUnixSeconds(clock.now()),
    }) as { sub: string; sid: string };
    return { authSubject: payload.sub, sessionId: payload.sid };
  } catch (error) {
    // A payload that is not JSON gives a SyntaxError.
    if (error instanceof jwt.JsonWebTokenError || error instanceof SyntaxError) return null;
    throw error;
  }
}
