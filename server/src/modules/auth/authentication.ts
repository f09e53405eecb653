import { sql } from "kysely";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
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

  const { rows } = await sql<CurrentUser>`
    select users.id, auth_subject, email, roles, language, sessions.id as session_id, authenticated_at
    from sessions
    join users on users.id = sessions.user_id
    where sessions.id = ${claims.sessionId} and auth_subject = ${claims.authSubject}
      and deleted_at is null`.execute(dependencies.db);
  const [user] = rows;
  if (!user) throw new ProblemError("unauthenticated", "The session has ended");
  return user;
}
