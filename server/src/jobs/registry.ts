import { deleteUnusedFilesJob } from "../modules/media/fileDeletion";
import { cleanUpAbandonedUploadsJob } from "../modules/media/pendingUploads";
import type { PollingJob, QueueJob } from "./types";

/** A job comes after the jobs that can make its rows due. */
export const pollingJobs: PollingJob[] = [cleanUpAbandonedUploadsJob];

export const queueJobs: QueueJob[] = [deleteUnusedFilesJob];
