import { addDays, type NotificationType } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import type { Reminders } from "../../db/schema";
import { addMilliseconds, HOUR_MS } from "../../time/durations";
import { toInstant, toLocalDate, toLocalTime } from "../../time/timeZones";

const RESPONSE_REMINDER_LEAD_MS = 4 * HOUR_MS;

// Wall-clock times in the office's time zone.
const EARLIEST_REMINDER_TIME = "07:00";
const LATEST_REMINDER_TIME = "21:00";
const BOOKING_REMINDER_TIME = "18:00";
const REVIEW_REMINDER_TIME = "10:00";

type NewReminder = Insertable<Reminders>;

/** Four hours before `deadlineAt`, or the evening before if that falls at night. */
function getResponseReminderDueAt(deadlineAt: Date, timeZone: string): Date {
  const dueAt = addMilliseconds(deadlineAt, -RESPONSE_REMINDER_LEAD_MS);
  const date = toLocalDate(dueAt, timeZone);
  const time = toLocalTime(dueAt, timeZone);
  if (time > LATEST_REMINDER_TIME) return toInstant(date, LATEST_REMINDER_TIME, timeZone);
  if (time >= EARLIEST_REMINDER_TIME) return dueAt;
  return toInstant(addDays(date, -1), LATEST_REMINDER_TIME, timeZone);
}

/** One reminder for the whole series, before its earliest deadline. */
async function buildOwnerReminders(
  transaction: Transaction,
  bookingId: string,
): Promise<NewReminder[]> {
  const request = await transaction
    .selectFrom("bookings")
    .innerJoin("bookings as series", "series.paymentId", "bookings.paymentId")
    .select(["series.responseDeadlineAt", "series.timeZone"])
    .where("bookings.id", "=", bookingId)
    .where("series.status", "=", "requested")
    .orderBy("series.startsAt")
    .executeTakeFirst();
  if (!request?.responseDeadlineAt) return [];

  const dueAt = getResponseReminderDueAt(request.responseDeadlineAt, request.timeZone);
  return [{ type: "response_reminder", bookingId, dueAt }];
}

/** For each confirmed booking of the series: one before each booked day, and one after the last. */
async function buildDentistReminders(
  transaction: Transaction,
  bookingId: string,
): Promise<NewReminder[]> {
  const bookedDays = await transaction
    .selectFrom("bookings")
    .innerJoin("bookings as series", "series.paymentId", "bookings.paymentId")
    .innerJoin("bookingSlots", "bookingSlots.bookingId", "series.id")
    .select(["series.id", "series.endsAt", "series.timeZone", "bookingSlots.date"])
    .select(({ fn }) => fn.min("bookingSlots.startsAt").as("slotStartsAt"))
    .where("bookings.id", "=", bookingId)
    .where("series.status", "=", "confirmed")
    .groupBy(["series.id", "bookingSlots.date"])
    .execute();

  const reminders: NewReminder[] = [];
  for (const { id, date, endsAt, slotStartsAt, timeZone } of bookedDays) {
    const eveningBefore = toInstant(addDays(date, -1), BOOKING_REMINDER_TIME, timeZone);
    reminders.push({ type: "booking_reminder", bookingId: id, dueAt: eveningBefore, slotStartsAt });
    if (date === toLocalDate(endsAt, timeZone)) {
      const morningAfter = toInstant(addDays(date, 1), REVIEW_REMINDER_TIME, timeZone);
      reminders.push({ type: "review_reminder", bookingId: id, dueAt: morningAfter });
    }
  }
  return reminders;
}

/**
 * Stores the reminders that follow a request or a confirmation, so that polling reads only the
 * due end of one index. Later transitions leave them in place: the job checks the booking again.
 */
export async function scheduleReminders(
  transaction: Transaction,
  type: NotificationType,
  bookingId: string,
  now: Date,
): Promise<void> {
  let reminders: NewReminder[] = [];
  if (type === "booking_requested") reminders = await buildOwnerReminders(transaction, bookingId);
  if (type === "booking_confirmed") reminders = await buildDentistReminders(transaction, bookingId);

  // A reminder that is already due would only repeat the notification.
  const futureReminders = reminders.filter(({ dueAt }) => dueAt > now);
  if (futureReminders.length === 0) return;

  await transaction
    .insertInto("reminders")
    .values(futureReminders)
    // An owner can accept a series one date at a time.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
