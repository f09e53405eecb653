import { expect } from "vitest";

async function countLockWaiters(pool) {
  const { rowCount } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

/**
 * Makes a race of two requests deterministic. Holds a row's lock until both wait for it, so both
 * have done their unlocked work and then take the lock in the given order. Returns the responses.
 */
export async function raceForRowLock({ dependencies: { pool } }, tableName, id, requestSenders) {
  const client = await pool.connect();
  const pendingResponses = [];
  try {
    await client.query("begin");
    await client.query(`select from ${tableName} where id = $1 for no key update`, [id]);
    for (const sendRequest of requestSenders) {
      pendingResponses.push(sendRequest());
      await expect
        .poll(() => countLockWaiters(pool), { timeout: 5_000 })
        .toBe(pendingResponses.length);
    }
  } finally {
    await client.query("rollback");
    client.release();
  }
  return Promise.all(pendingResponses);
}
