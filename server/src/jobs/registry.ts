import { bookingDeadlineJob } from "../modules/bookings/deadlineJob";
import { deleteUnusedFilesJob } from "../modules/media/fileDeletion";
import { cleanUpAbandonedUploadsJob } from "../modules/media/pendingUploads";
import { notificationEmailJob, notificationPushJob } from "../modules/notifications/deliveryJobs";
import { reminderJob } from "../modules/notifications/reminderJob";
import { holdExpiryJob, paymentReconciliationJob } from "../modules/reconciliation/jobs";
import type { PollingJob, QueueJob } from "./types";

/** A job comes after the jobs that can make its rows due. */
export const pollingJobs: PollingJob[] = [
  holdExpiryJob,
  bookingDeadlineJob,
  paymentReconciliationJob,
  reminderJob,
  cleanUpAbandonedUploadsJob,
];

export const queueJobs: QueueJob[] = [
  notificationEmailJob,
  notificationPushJob,
  deleteUnusedFilesJob,
];
