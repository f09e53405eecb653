import path from "node:path";

import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";

import { installQueues } from "../jobs/jobQueue";
import { queueJobs } from "../jobRegistry";

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

/** Brings the schema and the job queues up to date. Safe when instances start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Held until the connection closes. It also covers pg-boss, whose createQueue can deadlock.
    await client.query("select pg_advisory_lock(hashtext('meumocho migrations'))");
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
