import { setMaxListeners } from "node:events";
import { setTimeout } from "node:timers/promises";

import pLimit from "p-limit";

import type { Dependencies } from "../dependencies";
import { pollingJobs, queueJobs } from "../jobRegistry";
import { fetchJobs } from "./jobQueue";
import type { PollingJob, QueueJob } from "./types";

const POLL_INTERVAL_MS = 2_000;
const JOB_CONCURRENCY = 5;

export interface JobRunner {
  /** Polls each job on its own timer, so that a slow one does not delay the others. */
  startPolling(): void;
  /** Runs each job once, in order, after any run that is in flight. */
  runDueJobs(): Promise<void>;
  /** Finishes the rows in flight and starts no more. */
  stop(): Promise<void>;
}

async function runPollingJob(
  dependencies: Dependencies,
  job: PollingJob,
  signal: AbortSignal,
): Promise<void> {
  const dueRows = await job.findDueIds(dependencies);
  await pLimit(job.concurrency ?? JOB_CONCURRENCY).map(dueRows, async ({ id }) => {
    if (signal.aborted) return;
    try {
      await job.process(dependencies, id);
    } catch (error) {
      dependencies.logger.error({ error, job: job.name, id }, "job failed");
    }
  });
}

async function runQueueJob(
  dependencies: Dependencies,
  job: QueueJob,
  signal: AbortSignal,
): Promise<void> {
  const { jobQueue, logger, pool } = dependencies;
  while (!signal.aborted) {
    const batch = await fetchJobs(jobQueue, pool, job.name, JOB_CONCURRENCY);
    if (batch.length === 0) return;
    await Promise.all(
      batch.map(async ({ id, data }) => {
        try {
          await job.process(dependencies, data);
          await jobQueue.deleteJob(job.name, id);
        } catch (error) {
          logger.error({ error, job: job.name, id }, "job failed");
          await jobQueue.fail(job.name, id);
        }
      }),
    );
  }
}

export function createJobRunner(dependencies: Dependencies): JobRunner {
  const abortController = new AbortController();
  const { signal } = abortController;
  const workers = [
    ...pollingJobs.map((job) => () => runPollingJob(dependencies, job, signal)),
    ...queueJobs.map((job) => () => runQueueJob(dependencies, job, signal)),
  ].map((runJob) => ({ runJob, mutex: pLimit(1) }));
  // Each worker's timer listens to the signal, and Node warns above ten listeners.
  setMaxListeners(workers.length, signal);
  let pollingLoops: Promise<void>[] = [];

  return {
    startPolling() {
      pollingLoops = workers.map(async ({ runJob, mutex }) => {
        while (!signal.aborted) {
          await mutex(runJob).catch((error) =>
            dependencies.logger.error({ error }, "polling failed"),
          );
          // The timer rejects when stop() aborts it.
          await setTimeout(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
        }
      });
    },
    async runDueJobs() {
      for (const { runJob, mutex } of workers) await mutex(runJob);
    },
    async stop() {
      abortController.abort();
      await Promise.all(pollingLoops);
    },
  };
}
