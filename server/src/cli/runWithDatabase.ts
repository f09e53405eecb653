import { configSchema, readSettings } from "../config";
import { createDatabase, createPool, type Database } from "../db/database";
import { createLogger } from "../logger";

/** Runs a command that needs only DATABASE_URL. An error prints its message and sets exit code 1. */
export async function runWithDatabase(runCommand: (db: Database) => Promise<void>): Promise<void> {
  try {
    const { DATABASE_URL } = readSettings(configSchema.pick({ DATABASE_URL: true }), process.env);
    const pool = createPool(DATABASE_URL, createLogger("warn"));
    await runCommand(createDatabase(pool)).finally(() => pool.end());
  } catch (error) {
    // A refused connection is an AggregateError, whose own message is empty.
    console.error((error as Error).message || error);
    process.exitCode = 1;
  }
}
