import path from "node:path";

import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";

import { installQueues } from "../jobs/jobQueue";
import { queueJobs } from "../jobRegistry";
import { MINUTE_MS, SECOND_MS } from "../time/durations";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Long enough to build an index, or to wait for another instance that does. */
const QUERY_TIMEOUT_MS = 10 * MINUTE_MS;

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of an instance that froze or lost its network while it migrated.
    options: "-c idle_session_timeout=30s -c idle_in_transaction_session_timeout=30s",
  });
  // A lost connection also rejects the current or next query, which reports it.
  client.on("error", () => {});
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to DATABASE_URL (${client.host}:${client.port}): ${error.message || error.code}`,
    );
  });
  return client;
}

/** Brings the schema and the job queues up to date. Safe when instances start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Held until the connection closes. It also covers pg-boss, whose createQueue can deadlock.
    await client.query("select pg_advisory_lock(hashtext('meumocho migrations'))");
    // A migration that waits for a table lock also blocks the queries that are queued after it.
    await client.query("set lock_timeout = '3s'");
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      noLock: true,
      log: (message) => logger.debug(message),
    });
    await installQueues(
      client,
      queueJobs.map((job) => job.name),
    );
  } finally {
    await client.end();
  }
}
