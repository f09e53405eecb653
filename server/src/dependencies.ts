import type { Pool } from "pg";
import type { Logger } from "pino";

import type { Clock } from "./adapters/clock";
import type { Mailer } from "./adapters/mailer";
import type { MediaStorage } from "./adapters/mediaStorage";
import type { PushSender } from "./adapters/pushSender";
import type { Config } from "./config";
import { createDatabase, createPool, type Database } from "./db/database";
import { startJobQueue, type JobQueue } from "./jobs/jobQueue";
import type { PaymentGateway } from "./modules/payments/paymentGateway";

/** The external dependencies other than the database. Each entry point supplies its own. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  paymentGateway: PaymentGateway;
  /** Null when the deployment sends no push messages. */
  pushSender: PushSender | null;
}

export interface Dependencies extends Adapters {
  config: Config;
  db: Database;
  /** The pool under `db`, for libraries that take a pg client. */
  pool: Pool;
  jobQueue: JobQueue;
}

/** The dependencies of a transaction that notifies users, as in an operator command. */
export type TransactionDependencies = Pick<Dependencies, "clock" | "jobQueue">;

/** The database must be migrated. */
export async function openDependencies(config: Config, adapters: Adapters): Promise<Dependencies> {
  const pool = createPool(config.DATABASE_URL, adapters.logger, config.DATABASE_POOL_SIZE);
  const jobQueue = await startJobQueue(pool, adapters.logger);
  return { ...adapters, config, db: createDatabase(pool), pool, jobQueue };
}

export async function closeDependencies({ jobQueue, mailer, pool }: Dependencies): Promise<void> {
  await jobQueue.stop();
  mailer.close();
  await pool.end();
}
