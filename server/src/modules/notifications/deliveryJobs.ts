import type { NotificationType } from "@meumocho/contracts";
import pTimeout from "p-timeout";

import type { PushMessage } from "../../adapters/pushSender";
import type { QueueJob } from "../../jobs/types";
import { getLinkedSlot, selectNotifications, type NotificationRow } from "./notificationQueries";
import {
  renderNotification,
  renderNotificationEmail,
  renderUnconfirmedAddressEmail,
} from "./renderNotification";

// Each job sends one message, so a retry cannot duplicate another. It reads the recipient's
// settings at run time, because a retry can run days after the job was enqueued.

const PUSH_TIMEOUT_MS = 10_000;

/** Types that require the owner to act. They are also e-mailed when `emailConfirmedAt` is null. */
const ACTION_REQUIRED_TYPES: NotificationType[] = [
  "booking_requested",
  "response_reminder",
  "reschedule_requested",
  "payout_account_restricted",
];

export const notificationEmailJob: QueueJob<{ notificationId: string }> = {
  name: "send-notification-email",
  async process({ db, mailer }, { notificationId }) {
    const row = await selectNotifications(db)
      .select(["users.email", "users.emailConfirmedAt"])
      .where("notifications.id", "=", notificationId)
      .where("users.isEmailEnabled", "=", true)
      .where("users.deletedAt", "is", null)
      .executeTakeFirst();
    if (!row) return;

    if (row.emailConfirmedAt) {
      await mailer.send({ to: row.email, ...renderNotificationEmail(row) });
    } else if (ACTION_REQUIRED_TYPES.includes(row.type)) {
      await mailer.send({ to: row.email, ...renderUnconfirmedAddressEmail(row) });
    }
  },
};

function buildPushData(row: NotificationRow): PushMessage["data"] {
  const { bookingId, officeId } = row;
  if (bookingId) return { bookingId };
  const slot = getLinkedSlot(row);
  return officeId && slot ? { officeId, ...slot } : {};
}

export const notificationPushJob: QueueJob<{ notificationId: string; sessionId: string }> = {
  name: "send-notification-push",
  async process({ clock, db, pushSender }, { notificationId, sessionId }) {
    const row = await selectNotifications(db)
      .innerJoin("devices", "devices.userId", "users.id")
      .innerJoin("sessions", "sessions.id", "devices.sessionId")
      .select(["devices.pushId", "devices.platform"])
      .where("notifications.id", "=", notificationId)
      .where("sessions.id", "=", sessionId)
      .where("sessions.expiresAt", ">", clock.now())
      .where("users.isPushEnabled", "=", true)
      .executeTakeFirst();
    if (!row || !pushSender) return;

    const { pushId, platform } = row;
    const message = { pushId, platform, ...renderNotification(row), data: buildPushData(row) };
    const result = await pTimeout(pushSender.send(message), { milliseconds: PUSH_TIMEOUT_MS });
    if (result === "unregistered") {
      await db.deleteFrom("devices").where("pushId", "=", pushId).execute();
    }
  },
};
