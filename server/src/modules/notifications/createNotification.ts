import type { NotificationType } from "@meumocho/contracts";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import { notificationEmailJob, notificationPushJob } from "./deliveryJobs";

/** Bounds the work that one user's devices add to the other party's transaction. */
const MAX_PUSH_DEVICES = 10;

export interface NewNotification {
  type: NotificationType;
  userId: string;
  bookingId: string;
  /** Above 1 when the notification stands for several dates of a series. */
  bookingCount: number;
  /** The start of the booked day that a `booking_reminder` is about. */
  slotStartsAt?: Date;
}

/** Stores a notification and enqueues its delivery. */
export async function createNotification(
  { clock, jobQueue, pushSender }: Dependencies,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const now = clock.now();
  const newestDevices = transaction
    .selectFrom("devices")
    .select("sessionId")
    .where("devices.userId", "=", notification.userId)
    .orderBy("registeredAt", "desc")
    .limit(MAX_PUSH_DEVICES);
  const { notificationId, devices } = await transaction
    .insertInto("notifications")
    .values({ ...notification, createdAt: now })
    .returning(["id as notificationId", jsonArrayFrom(newestDevices).as("devices")])
    .executeTakeFirstOrThrow();

  await enqueueJob(jobQueue, transaction, notificationEmailJob, { notificationId });
  if (pushSender) {
    for (const { sessionId } of devices) {
      await enqueueJob(jobQueue, transaction, notificationPushJob, { notificationId, sessionId });
    }
  }
}
