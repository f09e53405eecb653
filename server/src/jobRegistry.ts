import { deleteExpiredRowsJob } from "./jobs/expiredRowsJob";
import { bookingDeadlineJob } from "./modules/bookings/deadlineJob";
import { sendEmailCodeJob } from "./modules/emailCodes/sendCodeJob";
import { deleteUnusedFilesJob } from "./modules/media/fileDeletion";
import { cleanUpAbandonedUploadsJob } from "./modules/media/pendingUploads";
import { notificationEmailJob, notificationPushJob } from "./modules/notifications/deliveryJobs";
import { reminderJob } from "./modules/notifications/reminderJob";
import { syncPayoutAccountJob } from "./modules/payments/payoutAccounts";
import { holdExpiryJob, reconciliationJobs } from "./modules/reconciliation/jobs";
import { sendSecurityNoticeJob } from "./modules/securityNotices/securityNotices";
import { slotAlertJob } from "./modules/slotAlerts/slotAlertJob";
import type { PollingJob, QueueJob } from "./jobs/types";

/** In run order: a job comes after the jobs that can make its rows due. */
export const pollingJobs: PollingJob[] = [
  holdExpiryJob,
  bookingDeadlineJob,
  ...reconciliationJobs,
  reminderJob,
  slotAlertJob,
  cleanUpAbandonedUploadsJob,
  deleteExpiredRowsJob,
];

export const queueJobs: QueueJob[] = [
  sendEmailCodeJob,
  sendSecurityNoticeJob,
  notificationEmailJob,
  notificationPushJob,
  deleteUnusedFilesJob,
  syncPayoutAccountJob,
];
