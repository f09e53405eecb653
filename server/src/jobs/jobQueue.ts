import { CompiledQuery } from "kysely";
import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";

import type { Database } from "../db/database";

export type JobQueue = PgBoss;

const QUEUE_OPTIONS = {
  // The delay doubles from 5 seconds, so the retries span several days.
  retryDelay: 5,
  retryBackoff: true,
  retryLimit: 16,
  // A job whose process was killed is retried after this long.
  expireInSeconds: 60,
};

function createPgBoss(client: pg.Client | pg.Pool, options: PgBoss.MaintenanceOptions): PgBoss {
  const db: PgBoss.Db = { executeSql: (text, values) => client.query(text, values) };
  return new PgBoss({ db, schedule: false, ...options });
}

export async function installQueues(client: pg.Client, queueNames: string[]): Promise<void> {
  const pgBoss = await createPgBoss(client, { supervise: false }).start();
  for (const name of queueNames) await pgBoss.createQueue(name, { name, ...QUEUE_OPTIONS });
  await pgBoss.stop();
}

export function startJobQueue(pool: pg.Pool, logger: Logger): Promise<JobQueue> {
  return createPgBoss(pool, { migrate: false, maintenanceIntervalSeconds: 30 })
    .on("error", (error) => logger.error({ error }, "job queue maintenance failed"))
    .start();
}

/** Enqueues through `db`, so that in a transaction the job commits or rolls back with it. */
export async function enqueueJob<Payload extends object>(
  jobQueue: JobQueue,
  db: Database,
  job: { name: string; process(dependencies: never, payload: Payload): Promise<void> },
  payload: NoInfer<Payload>,
): Promise<void> {
  const jobId = await jobQueue.send(job.name, payload, {
    db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
  });
  if (jobId === null) throw new Error(`Queue "${job.name}" is missing from jobRegistry.ts`);
}

/** pg-boss's `fetch` discards a query's error and returns no jobs. This rethrows the error. */
export async function fetchJobs(
  jobQueue: JobQueue,
  pool: pg.Pool,
  queueName: string,
  batchSize: number,
): Promise<PgBoss.Job[]> {
  let query: Promise<pg.QueryResult> | undefined;
  const db: PgBoss.Db = {
    executeSql(text, values) {
      query = pool.query(text, values);
      return query;
    },
  };
  const jobs = await jobQueue.fetch<object>(queueName, { batchSize, db });
  await query;
  return jobs;
}
