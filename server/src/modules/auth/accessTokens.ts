import { errors, jwtVerify, SignJWT } from "jose";

import type { Dependencies } from "../../dependencies";
import { addMilliseconds, MINUTE_MS } from "../../time/durations";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface AccessTokenClaims {
  authSubject: string;
  sessionId: string;
}

export function signAccessToken(
  { clock, config }: Dependencies,
  claims: AccessTokenClaims,
): Promise<string> {
  return new SignJWT({ sid: claims.sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(claims.authSubject)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.AUTH_SECRET));
}

/** Returns null for a token that is malformed, forged or expired. */
export async function verifyAccessToken(
  { clock, config }: Dependencies,
  accessToken: string,
): Promise<AccessTokenClaims | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      Buffer.from(config.AUTH_SECRET),
      {
        algorithms: ["HS256"],
        currentDate: clock.now(),
      },
    );
    return { authSubject: payload.sub, sessionId: payload.sid };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
