import type { ProblemCode } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { computeKeyedHash } from "../../keyedHash";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../../time/durations";

/** At most `maxHits` in a fixed window, which starts at the first hit. */
export interface RateLimitRule {
  problemCode: ProblemCode;
  /** What is counted, in the plural, for the problem's `detail`. */
  description: string;
  maxHits: number;
  windowMinutes: number;
}

/** The hits of `key` are counted in PostgreSQL, across instances. */
export interface RateLimit extends RateLimitRule {
  key: string[];
}

function hashKey({ config }: Dependencies, limit: RateLimit): string {
  return computeKeyedHash(config.AUTH_SECRET, ["rate_limit", limit.problemCode, ...limit.key]);
}

export function createRateLimitError(
  rule: RateLimitRule,
  now: Date,
  expiresAt: Date,
): ProblemError {
  return new ProblemError(
    rule.problemCode,
    `The limit is ${rule.maxHits} ${rule.description} in ${rule.windowMinutes} min`,
    { retryAfterSeconds: Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS) },
  );
}

/** Counts one hit, and throws a 429 if it is over the limit. A rollback of `db` undoes the hit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  db: Database,
  limit: RateLimit,
): Promise<void> {
  const now = dependencies.clock.now();
  const expiresAt = addMilliseconds(now, limit.windowMinutes * MINUTE_MS);
  const isWindowOpen = sql`rate_limit_counters.expires_at > ${now}`;
  const counter = await db
    .insertInto("rateLimitCounters")
    .values({ keyHash: hashKey(dependencies, limit), hitCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({
        hitCount: sql`case when ${isWindowOpen} then rate_limit_counters.hit_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limit_counters.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(["hitCount", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (counter.hitCount > limit.maxHits) {
    throw createRateLimitError(limit, now, counter.expiresAt);
  }
}

/** Throws a 429 if no hit is left, and counts none. */
export async function assertBelowRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
): Promise<void> {
  const now = dependencies.clock.now();
  const counter = await dependencies.db
    .selectFrom("rateLimitCounters")
    .select(["hitCount", "expiresAt"])
    .where("keyHash", "=", hashKey(dependencies, limit))
    .where("expiresAt", ">", now)
    // Waits for the hits that are being counted.
    .forUpdate()
    .executeTakeFirst();
  if (counter && counter.hitCount >= limit.maxHits) {
    throw createRateLimitError(limit, now, counter.expiresAt);
  }
}

export async function resetRateLimit(
  dependencies: Dependencies,
  db: Database,
  limit: RateLimit,
): Promise<void> {
  await db
    .deleteFrom("rateLimitCounters")
    .where("keyHash", "=", hashKey(dependencies, limit))
    .execute();
}
