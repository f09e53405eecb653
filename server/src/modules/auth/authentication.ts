import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { toUser } from "../users/userRows";
import { verifyAccessToken } from "./accessTokens";

/** Reads the session on every request, so that revoking it takes effect at once. */
export async function authenticateRequest(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
): Promise<CurrentUser> {
  const accessToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const claims = accessToken && verifyAccessToken(dependencies, accessToken);
  if (!claims) {
    throw new ProblemError("unauthenticated", "The access token is missing, invalid or expired");
  }

  const row = await dependencies.db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .select("sessions.authenticatedAt")
    .where("sessions.id", "=", claims.sessionId)
    .where("users.authSubject", "=", claims.authSubject)
    .where("users.deletedAt", "is", null)
    .executeTakeFirst();
  if (!row) throw new ProblemError("unauthenticated", "The session has ended");
  return { ...toUser(row), sessionId: claims.sessionId, authenticatedAt: row.authenticatedAt };
}
