import { hash, randomBytes } from "node:crypto";

import {
  endpoints,
  type CalendarFeedLink,
  type CalendarFeedStatus,
  type Language,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import type { CurrentUser } from "../../http/route";
import { lockCurrentUser } from "../users/lockCurrentUser";

export interface FeedUser {
  id: string;
  language: Language;
}

function hashFeedToken(token: string): string {
  return hash("sha256", token);
}

export async function getFeedStatus(db: Database, userId: string): Promise<CalendarFeedStatus> {
  const feed = await db
    .selectFrom("calendarFeeds")
    .select("createdAt")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return { createdAt: feed?.createdAt.toISOString() ?? null };
}

/** Replaces the user's previous link. */
export async function createFeedLink(
  { clock, db }: Dependencies,
  user: CurrentUser,
  origin: string,
): Promise<CalendarFeedLink> {
  const token = randomBytes(32).toString("base64url");
  const feed = { tokenHash: hashFeedToken(token), createdAt: clock.now() };
  await db.transaction().execute(async (transaction) => {
    await lockCurrentUser(transaction, user);
    await transaction
      .insertInto("calendarFeeds")
      .values({ userId: user.id, ...feed })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(feed))
      .execute();
  });
  return {
    url: `${origin}${endpoints.getCalendarFeed.path}?token=${token}`,
    createdAt: feed.createdAt.toISOString(),
  };
}

export async function deleteFeedLink(db: Database, userId: string): Promise<void> {
  await db.deleteFrom("calendarFeeds").where("userId", "=", userId).execute();
}

export function getFeedUser(db: Database, token: string): Promise<FeedUser> {
  return db
    .selectFrom("calendarFeeds")
    .innerJoin("users", "users.id", "calendarFeeds.userId")
    .select(["users.id", "language"])
    .where("tokenHash", "=", hashFeedToken(token))
    .where("users.suspendedAt", "is", null)
    .executeTakeFirstOrThrow(
      () => new ProblemError("not_found", "No calendar feed has this token"),
    );
}
