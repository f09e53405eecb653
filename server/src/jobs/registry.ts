import type { PollingJob, QueueJob } from "./types";

/** A job comes after the jobs that can make its rows due. */
export const pollingJobs: PollingJob[] = [];

export const queueJobs: QueueJob[] = [];
