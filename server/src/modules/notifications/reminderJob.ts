import { getReviewDeadline, type BookingStatus, type ReminderType } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import type { PollingJob } from "../../jobs/types";
import { toLocalDate } from "../../time/timeZones";
import { sendAgendaReminder } from "./agendaReminder";
import { createBookingNotification } from "./createBookingNotification";
import {
  canBookOffice,
  hasOpenReviewPrompt,
  hasRenewalNotification,
  isSeriesContinued,
} from "./reminderConditions";
import { scheduleReminders } from "./reminderSchedule";

const BATCH_SIZE = 1000;

/** A reminder with the current state of its booking. */
interface DueReminder {
  type: ReminderType;
  bookingId: string;
  slotStartsAt: Date | null;
  paymentId: string;
  officeId: string;
  dentistId: string;
  ownerId: string;
  status: BookingStatus;
  startsAt: Date;
  isOfficeSuspended: boolean;
  endsAt: Date;
  timeZone: string;
}

type ReminderSender = (
  dependencies: Dependencies,
  transaction: Transaction,
  reminder: DueReminder,
) => Promise<void>;

const sendResponseReminder: ReminderSender = async (dependencies, transaction, reminder) => {
  const openRequests = await transaction
    .selectFrom("bookings")
    .select("id")
    .where("paymentId", "=", reminder.paymentId)
    .where("status", "=", "requested")
    .where("responseDeadlineAt", ">", dependencies.clock.now())
    .execute();
  if (openRequests.length === 0) return;

  await createBookingNotification(dependencies, transaction, {
    type: "response_reminder",
    userId: reminder.ownerId,
    bookingIds: openRequests.map((booking) => booking.id),
  });
};

const sendBookingReminder: ReminderSender = async (dependencies, transaction, reminder) => {
  const { bookingId, dentistId, slotStartsAt, status, timeZone } = reminder;
  if (status !== "confirmed" || !slotStartsAt || slotStartsAt <= dependencies.clock.now()) return;

  await createBookingNotification(dependencies, transaction, {
    type: "booking_reminder",
    userId: dentistId,
    bookingIds: [bookingId],
    date: toLocalDate(slotStartsAt, timeZone),
  });
};

const sendReviewReminder: ReminderSender = async (dependencies, transaction, reminder) => {
  const { bookingId, dentistId, endsAt, paymentId, status } = reminder;
  // `dueAt` is after `endsAt`, but `bookingDeadlineJob` may not have completed the booking yet.
  const isCompleted = status === "completed" || status === "confirmed";
  if (!isCompleted || getReviewDeadline(endsAt) <= dependencies.clock.now()) return;
  if (await hasOpenReviewPrompt(transaction, reminder, dependencies.clock.now())) return;

  // A series gets at most one review reminder.
  const seriesIds = transaction
    .selectFrom("bookings")
    .select("id")
    .where("paymentId", "=", paymentId);
  await transaction
    .deleteFrom("reminders")
    .where("type", "=", "review_reminder")
    .where("bookingId", "in", seriesIds)
    .execute();
  const review = await transaction
    .selectFrom("reviews")
    .select("id")
    .where("bookingId", "in", seriesIds)
    .executeTakeFirst();
  if (review) return;

  await createBookingNotification(dependencies, transaction, {
    type: "review_reminder",
    userId: dentistId,
    bookingIds: [bookingId],
  });
};

const sendRenewalReminder: ReminderSender = async (dependencies, transaction, reminder) => {
  const now = dependencies.clock.now();
  if (reminder.status !== "confirmed" || reminder.startsAt <= now) return;
  if (await hasRenewalNotification(transaction, reminder)) return;
  // Both conditions can change before `startsAt`, so they are checked again on the next day.
  if (
    (await isSeriesContinued(transaction, reminder)) ||
    !(await canBookOffice(transaction, reminder))
  ) {
    return scheduleReminders(transaction, "renewal_reminder", [reminder.bookingId], now);
  }

  await createBookingNotification(dependencies, transaction, {
    type: "renewal_reminder",
    userId: reminder.dentistId,
    bookingIds: [reminder.bookingId],
  });
};

/** Each sender does nothing if its reminder no longer applies. */
const REMINDER_SENDERS: Record<ReminderType, ReminderSender> = {
  response_reminder: sendResponseReminder,
  booking_reminder: sendBookingReminder,
  review_reminder: sendReviewReminder,
  renewal_reminder: sendRenewalReminder,
};

/** Deletes the reminder under its office's lock. Of several instances, only one gets the row. */
async function claimReminder(
  transaction: Transaction,
  reminderId: string,
): Promise<DueReminder | undefined> {
  const booking = await transaction
    .selectFrom("reminders")
    .innerJoin("bookings", "bookings.id", "reminders.bookingId")
    .select("officeId")
    .where("reminders.id", "=", reminderId)
    .executeTakeFirst();
  if (!booking) return undefined;

  await lockOffice(transaction, booking.officeId);
  return transaction
    .deleteFrom("reminders")
    .using("bookings")
    .whereRef("bookings.id", "=", "reminders.bookingId")
    .where("reminders.id", "=", reminderId)
    .returning(["type", "bookingId", "slotStartsAt", "isOfficeSuspended"])
    .returning(["paymentId", "dentistId", "ownerId", "officeId"])
    .returning(["status", "startsAt", "endsAt", "timeZone"])
    .executeTakeFirst();
}

async function isReminderEnabled(transaction: Transaction, recipientId: string): Promise<boolean> {
  const { areRemindersEnabled, deletedAt, suspendedAt } = await transaction
    .selectFrom("users")
    .select(["areRemindersEnabled", "deletedAt", "suspendedAt"])
    .where("id", "=", recipientId)
    .executeTakeFirstOrThrow();
  return areRemindersEnabled && deletedAt === null && suspendedAt === null;
}

const sendReminder: ReminderSender = async (dependencies, transaction, reminder) => {
  const { dentistId, ownerId, slotStartsAt, timeZone, type } = reminder;
  const recipientId = type === "response_reminder" ? ownerId : dentistId;
  if (!reminder.isOfficeSuspended && (await isReminderEnabled(transaction, recipientId))) {
    await REMINDER_SENDERS[type](dependencies, transaction, reminder);
  }
  if (!slotStartsAt) return;

  // A `booking_reminder` also triggers the owner's agenda, unless it is handled after midnight.
  const date = toLocalDate(slotStartsAt, timeZone);
  const isTomorrow = toLocalDate(dependencies.clock.now(), timeZone) < date;
  if (isTomorrow && (await isReminderEnabled(transaction, ownerId))) {
    await sendAgendaReminder(dependencies, transaction, ownerId, date);
  }
};

export const reminderJob: PollingJob = {
  name: "send-reminders",
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("reminders")
      .select("id")
      .where("dueAt", "<=", clock.now())
      .orderBy("dueAt")
      .limit(BATCH_SIZE)
      .execute(),
  process: (dependencies, reminderId) =>
    dependencies.db.transaction().execute(async (transaction) => {
      const reminder = await claimReminder(transaction, reminderId);
      if (reminder) await sendReminder(dependencies, transaction, reminder);
    }),
};
