import { prepareQuery, type GetParameter } from "../../db/preparedQuery";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { toUser } from "../users/userRows";
import { verifyAccessToken, type AccessTokenClaims } from "./accessTokens";

const selectSessionUser = prepareQuery((db, getParameter: GetParameter<AccessTokenClaims>) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "authSubject", "fullName", "email", "emailConfirmedAt", "phone"])
    .select(["cro", "croUf", "taxId", "roles", "language", "passwordHash", "hasPasskey"])
    .select(["isPushEnabled", "isEmailEnabled", "areRemindersEnabled"])
    .select(["payoutAccountId", "payoutAccountStatus", "createdAt", "deletedAt"])
    .select("sessions.authenticatedAt")
    .where("sessions.id", "=", getParameter("sessionId"))
    .where("users.authSubject", "=", getParameter("authSubject"))
    .where("users.deletedAt", "is", null),
);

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

  const [row] = await selectSessionUser(dependencies.db, claims);
  if (!row) throw new ProblemError("unauthenticated", "The session has ended");
  return { ...toUser(row), sessionId: claims.sessionId, authenticatedAt: row.authenticatedAt };
}
