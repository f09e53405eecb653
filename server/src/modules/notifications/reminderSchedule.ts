import { addDays, type ReminderType } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Transaction } from "../../db/database";
import { addMilliseconds, HOUR_MS } from "../../time/durations";
import { toInstant, toLocalDate, toLocalTime } from "../../time/timeZones";

const RESPONSE_REMINDER_LEAD_MS = 4 * HOUR_MS;

// Wall-clock times in the office's time zone.
const EARLIEST_REMINDER_TIME = "07:00";
const LATEST_REMINDER_TIME = "21:00";
const BOOKING_REMINDER_TIME = "18:00";
const REVIEW_REMINDER_TIME = "10:00";
const RENEWAL_REMINDER_TIME = "10:00";

type ReminderBuilder = (
  transaction: Transaction,
  bookingIds: string[],
  now: Date,
) => Promise<{ bookingId: string; dueAt: Date; slotStartsAt?: Date }[]>;

/** `deadlineAt` minus the lead time. A time at night moves back to `LATEST_REMINDER_TIME`. */
function getResponseReminderDueAt(deadlineAt: Date, timeZone: string): Date {
  const dueAt = addMilliseconds(deadlineAt, -RESPONSE_REMINDER_LEAD_MS);
  const date = toLocalDate(dueAt, timeZone);
  const time = toLocalTime(dueAt, timeZone);
  if (time > LATEST_REMINDER_TIME) return toInstant(date, LATEST_REMINDER_TIME, timeZone);
  if (time >= EARLIEST_REMINDER_TIME) return dueAt;
  return toInstant(addDays(date, -1), LATEST_REMINDER_TIME, timeZone);
}

/** 7 days before `startsAt`, or on the day after `now` if that is later. */
function getRenewalReminderDueAt(startsAt: Date, timeZone: string, now: Date): Date {
  const date = addDays(toLocalDate(startsAt, timeZone), -7);
  const tomorrow = addDays(toLocalDate(now, timeZone), 1);
  return toInstant(date > tomorrow ? date : tomorrow, RENEWAL_REMINDER_TIME, timeZone);
}

/** One reminder for all of `bookingIds`, before their earliest deadline. */
const buildResponseReminders: ReminderBuilder = async (transaction, bookingIds) => {
  const { id, responseDeadlineAt, timeZone } = await transaction
    .selectFrom("bookings")
    .select(["id", "responseDeadlineAt", "timeZone"])
    .where("id", "in", bookingIds)
    .orderBy("startsAt")
    .executeTakeFirstOrThrow();
  if (!responseDeadlineAt) return [];
  return [{ bookingId: id, dueAt: getResponseReminderDueAt(responseDeadlineAt, timeZone) }];
};

/** One reminder on the day before each booked date. */
const buildBookingReminders: ReminderBuilder = async (transaction, bookingIds) => {
  const bookedDates = await transaction
    .selectFrom("bookings")
    .innerJoin("bookingSlots", "bookingSlots.bookingId", "bookings.id")
    .select(["id", "timeZone", "date"])
    .select(({ fn }) => fn.min("bookingSlots.startsAt").as("slotStartsAt"))
    .where("id", "in", bookingIds)
    .groupBy(["id", "date"])
    .execute();
  return bookedDates.map(({ id, date, slotStartsAt, timeZone }) => ({
    bookingId: id,
    dueAt: toInstant(addDays(date, -1), BOOKING_REMINDER_TIME, timeZone),
    slotStartsAt,
  }));
};

/** One reminder on the day after each booking's last date. */
const buildReviewReminders: ReminderBuilder = async (transaction, bookingIds) => {
  const bookings = await transaction
    .selectFrom("bookings")
    .select(["id", "endsAt", "timeZone"])
    .where("id", "in", bookingIds)
    .execute();
  return bookings.map(({ id, endsAt, timeZone }) => ({
    bookingId: id,
    dueAt: toInstant(addDays(toLocalDate(endsAt, timeZone), 1), REVIEW_REMINDER_TIME, timeZone),
  }));
};

/**
 * One reminder for each booking that is at least 7 days into its series. Cancellations
 * can make any of them the last, so `reminderJob` decides which one is sent.
 */
const buildRenewalReminders: ReminderBuilder = async (transaction, bookingIds, now) => {
  const bookings = await transaction
    .selectFrom("bookings")
    .select(["id", "startsAt", "timeZone"])
    .where("id", "in", bookingIds)
    .where("startsAt", ">=", ({ selectFrom }) =>
      selectFrom("bookings as series")
        .select(sql<Date>`min(series.starts_at) + interval '168 hours'`.as("secondWeekStart"))
        .whereRef("series.paymentId", "=", "bookings.paymentId"),
    )
    .execute();
  return bookings.map(({ id, startsAt, timeZone }) => ({
    bookingId: id,
    dueAt: getRenewalReminderDueAt(startsAt, timeZone, now),
  }));
};

const REMINDER_BUILDERS: Record<ReminderType, ReminderBuilder> = {
  response_reminder: buildResponseReminders,
  booking_reminder: buildBookingReminders,
  review_reminder: buildReviewReminders,
  renewal_reminder: buildRenewalReminders,
};

/**
 * Reminders are rows, so that polling is a range scan of the `due_at` index. Later transitions do
 * not delete them: `reminderJob` checks the booking's status again.
 */
export async function scheduleReminders(
  transaction: Transaction,
  type: ReminderType,
  bookingIds: string[],
  now: Date,
): Promise<void> {
  const reminders = await REMINDER_BUILDERS[type](transaction, bookingIds, now);
  // A reminder that is already due would only repeat the transition's notification.
  const futureReminders = reminders.filter(({ dueAt }) => dueAt > now);
  if (futureReminders.length === 0) return;

  await transaction
    .insertInto("reminders")
    .values(futureReminders.map((reminder) => ({ ...reminder, type })))
    .execute();
}

/** Replaces the reminders of a booking whose slots have changed. */
export async function moveReminders(
  transaction: Transaction,
  bookingId: string,
  now: Date,
): Promise<void> {
  const deletedReminders = await transaction
    .deleteFrom("reminders")
    .where("bookingId", "=", bookingId)
    .where("type", "in", ["booking_reminder", "review_reminder", "renewal_reminder"])
    .returning("type")
    .execute();
  await scheduleReminders(transaction, "booking_reminder", [bookingId], now);
  await scheduleReminders(transaction, "renewal_reminder", [bookingId], now);
  // A booking has no review reminder once another date of its series has sent one.
  if (deletedReminders.some(({ type }) => type === "review_reminder")) {
    await scheduleReminders(transaction, "review_reminder", [bookingId], now);
  }
}
