import type { Clock } from "@meumocho/server/adapters/clock";
import { addMilliseconds } from "@meumocho/server/time/durations";
import pLimit from "p-limit";
import pg from "pg";

const RECONNECT_DELAY_MS = 500;

export interface FakeClock extends Clock {
  advance(milliseconds: number): Promise<void>;
  close(): Promise<void>;
}

/** `baseClock` plus an offset, which is stored in the database and shared between instances. */
export async function openFakeClock(pool: pg.Pool, baseClock: Clock): Promise<FakeClock> {
  let offsetMs = 0;
  let listener: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  // pg deprecates concurrent queries on one connection.
  const listenerMutex = pLimit(1);

  async function listenForOffset(): Promise<void> {
    listener = new pg.Client(pool.options.connectionString);
    listener.on("notification", ({ payload }) => (offsetMs = Number(payload)));
    // Every error is followed by "end", which reconnects.
    listener.on("error", () => {});
    listener.on("end", () => {
      reconnectTimer = setTimeout(() => listenForOffset().catch(() => {}), RECONNECT_DELAY_MS);
    });
    await listener.connect();
    await listener.query("listen clock_offset");
    offsetMs = (await listener.query("select offset_ms from fake_clock.state")).rows[0].offset_ms;
  }

  await pool.query(`
    select pg_advisory_xact_lock(hashtext('fake_clock'));
    create schema if not exists fake_clock;
    create table if not exists fake_clock.state as select 0::float8 as offset_ms`);
  await listenForOffset();

  return {
    now: () => addMilliseconds(baseClock.now(), offsetMs),
    async advance(milliseconds) {
      // On the listening connection, this instance's own notification arrives before the result.
      await listenerMutex(() =>
        listener.query(
          "update fake_clock.state set offset_ms = offset_ms + $1 returning pg_notify('clock_offset', offset_ms::text)",
          [milliseconds],
        ),
      );
      // pg-boss schedules retries by the database's clock.
      await pool.query(
        "update pgboss.job set start_after = start_after - $1 * interval '1 millisecond' where state = 'retry'",
        [milliseconds],
      );
    },
    async close() {
      clearTimeout(reconnectTimer);
      await listener.removeAllListeners("end").end();
    },
  };
}
