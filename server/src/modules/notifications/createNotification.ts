import type {
  BookingStatusReason,
  NotificationType,
  ReminderAgenda,
  Slot,
} from "@meumocho/contracts";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Transaction } from "../../db/database";
import { toJsonb } from "../../db/json";
import type { TransactionDependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import { selectNickname } from "../offices/nickname";
import { notificationEmailJob, notificationPushJob } from "./deliveryJobs";

/** Bounds the work that one user's devices add to the other party's transaction. */
const MAX_PUSH_DEVICES = 10;

/** The optional fields are the values that the text of `type` names. They are stored as given. */
interface NewNotification {
  type: NotificationType;
  userId: string;
  /** The booking that the app opens. */
  bookingId?: string;
  /** Required with `officeTitle`: account deletion finds the title by it. */
  officeId?: string;
  /** For the office's owner, its nickname is stored instead. */
  officeTitle?: string;
  officeTimeZone?: string;
  /** In chronological order. */
  slots?: Slot[];
  /** The slots that a reschedule asks for in place of `slots`. */
  newSlots?: Slot[];
  agenda?: ReminderAgenda;
  amountCents?: number;
  deadlineAt?: Date | null;
  statusReason?: BookingStatusReason | null;
}

/** Stores a notification and enqueues its delivery. */
export async function createNotification(
  { clock, jobQueue }: TransactionDependencies,
  transaction: Transaction,
  { slots = [], newSlots, agenda, ...notification }: NewNotification,
): Promise<void> {
  const { userId, officeId, officeTitle } = notification;
  const officeName =
    officeId &&
    officeTitle &&
    sql<string>`coalesce(${selectNickname(officeId, userId)}, ${officeTitle})`;
  const newestDevices = transaction
    .selectFrom("devices")
    .select("sessionId")
    .where("devices.userId", "=", userId)
    .orderBy("registeredAt", "desc")
    .limit(MAX_PUSH_DEVICES);
  const { notificationId, devices } = await transaction
    .insertInto("notifications")
    .values({
      ...notification,
      officeTitle: officeName,
      slots: toJsonb(slots),
      newSlots: newSlots && toJsonb(newSlots),
      agenda: agenda && toJsonb(agenda),
      createdAt: clock.now(),
    })
    .returning(["id as notificationId", jsonArrayFrom(newestDevices).as("devices")])
    .executeTakeFirstOrThrow();

  await enqueueJob(jobQueue, transaction, notificationEmailJob, { notificationId });
  for (const { sessionId } of devices) {
    await enqueueJob(jobQueue, transaction, notificationPushJob, { notificationId, sessionId });
  }
}
