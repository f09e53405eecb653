import type { Expression, SqlBool } from "kysely";

import type { Dependencies } from "../../dependencies";
import { addMilliseconds, SECOND_MS } from "../../time/durations";

/** Bounds the delay after a crash. A longer `task` can run twice, so it must be idempotent. */
const LEASE_DURATION_MS = 30 * SECOND_MS;

/** Runs `task` if the payment still matches `isDue` and no other instance holds its lease. */
export async function runWithPollLease(
  { clock, db }: Dependencies,
  paymentId: string,
  isDue: Expression<SqlBool>,
  task: () => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const leasedUntil = addMilliseconds(now, LEASE_DURATION_MS);
  const { numUpdatedRows } = await db
    .updateTable("payments")
    .set({ leasedUntil })
    .where("id", "=", paymentId)
    .where(isDue)
    .where((builder) => builder("leasedUntil", "is", null).or("leasedUntil", "<=", now))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  try {
    await task();
  } finally {
    await db
      .updateTable("payments")
      .set({ leasedUntil: null })
      .where("id", "=", paymentId)
      .where("leasedUntil", "=", leasedUntil)
      .execute();
  }
}
