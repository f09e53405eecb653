import { hash, randomBytes, randomUUID } from "node:crypto";

import { SESSION_LIFETIME_DAYS, type Session } from "@meumocho/contracts";

import type { Database, Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { computeKeyedHash } from "../../keyedHash";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import { assertNotSuspended, toUser, type UserRow } from "../users/userRows";
import { signAccessToken } from "./accessTokens";

const SESSION_LIFETIME_MS = SESSION_LIFETIME_DAYS * DAY_MS;
/** Also bounds a user's push devices, of which a session has one. */
const MAX_SESSIONS_PER_USER = 50;

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** A refresh token is `<family key>.<secret>`. Rotation replaces the secret only. */
function getFamilyKey(refreshToken: string): string {
  return refreshToken.split(".", 1).join();
}

/** Deterministic, so that a retry after a lost response receives the same token again. */
function deriveNextRefreshToken(authSecret: string, refreshToken: string): string {
  const secret = computeKeyedHash(authSecret, ["refresh_token", refreshToken]);
  return `${getFamilyKey(refreshToken)}.${secret}`;
}

/** Deletes the least recently refreshed sessions, so that one more fits `MAX_SESSIONS_PER_USER`. */
async function evictSessions(db: Database, userId: string): Promise<void> {
  const excessIds = db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("expiresAt", "desc")
    .offset(MAX_SESSIONS_PER_USER - 1);
  await db.deleteFrom("sessions").where("id", "in", excessIds).execute();
}

export async function createSession(
  dependencies: Dependencies,
  db: Database,
  userRow: UserRow,
): Promise<Session> {
  assertNotSuspended(dependencies.config, userRow);
  const now = dependencies.clock.now();
  const sessionId = randomUUID();
  const familyKey = randomBytes(16).toString("base64url");
  const refreshToken = `${familyKey}.${randomBytes(32).toString("base64url")}`;
  await evictSessions(db, userRow.id);
  await db
    .insertInto("sessions")
    .values({
      id: sessionId,
      userId: userRow.id,
      familyKeyHash: hashToken(familyKey),
      refreshTokenHash: hashToken(refreshToken),
      authenticatedAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  const accessToken = signAccessToken(dependencies, {
    authSubject: userRow.authSubject,
    sessionId,
  });
  return { accessToken, refreshToken, user: toUser(userRow) };
}

async function belongsToDeletedAccount(db: Database, refreshToken: string): Promise<boolean> {
  const row = await db
    .selectFrom("deletedAccountSessions")
    .select("familyKeyHash")
    .where("familyKeyHash", "=", hashToken(getFamilyKey(refreshToken)))
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * Accepts the session's current token, or the one before it, which is what a client holds after a
 * lost response. An older token is a replay, and revokes the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const { clock, config, db } = dependencies;
  const nextRefreshToken = deriveNextRefreshToken(config.AUTH_SECRET, refreshToken);
  const row = await db
    .updateTable("sessions")
    .from("users")
    .set({
      refreshTokenHash: hashToken(nextRefreshToken),
      expiresAt: addMilliseconds(clock.now(), SESSION_LIFETIME_MS),
    })
    .whereRef("users.id", "=", "sessions.userId")
    .where("users.deletedAt", "is", null)
    .where("familyKeyHash", "=", hashToken(getFamilyKey(refreshToken)))
    .where("refreshTokenHash", "in", [hashToken(refreshToken), hashToken(nextRefreshToken)])
    .where("expiresAt", ">", clock.now())
    .returningAll("users")
    .returning("sessions.id as sessionId")
    .executeTakeFirst();
  if (!row) {
    await revokeSession(db, refreshToken);
    throw new ProblemError(
      "invalid_refresh_token",
      "refreshToken is unknown, expired or replayed",
      {
        isAccountDeleted: await belongsToDeletedAccount(db, refreshToken),
      },
    );
  }
  return {
    accessToken: signAccessToken(dependencies, row),
    refreshToken: nextRefreshToken,
    user: toUser(row),
  };
}

export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("familyKeyHash", "=", hashToken(getFamilyKey(refreshToken)))
    .execute();
}

/** Call it before the sessions of `userId` are deleted, so that `refreshSession` can report the cause. */
export async function recordDeletedAccountSessions(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const columns = ["familyKeyHash", "expiresAt"] as const;
  await transaction
    .insertInto("deletedAccountSessions")
    .columns(columns)
    .expression(transaction.selectFrom("sessions").select(columns).where("userId", "=", userId))
    .execute();
}

export async function recordReauthentication(
  { clock, db }: Dependencies,
  sessionId: string,
): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ authenticatedAt: clock.now() })
    .where("id", "=", sessionId)
    .execute();
}
