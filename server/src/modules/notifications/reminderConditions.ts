import { ACTIVE_BOOKING_STATUSES, REVIEW_WINDOW_DAYS } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import { addMilliseconds, DAY_MS } from "../../time/durations";
import { hasBlockWithOwner } from "../officeAccess/blockConditions";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";

const WEEK_SECONDS = 7 * 24 * 60 * 60;

interface RemindedBooking {
  paymentId: string;
  officeId: string;
  dentistId: string;
  startsAt: Date;
}

/** True while a booking of the office that has had a review reminder can still be reviewed. */
export async function hasOpenReviewPrompt(
  db: Database,
  { dentistId, officeId }: RemindedBooking,
  now: Date,
): Promise<boolean> {
  const notification = await db
    .selectFrom("notifications")
    .innerJoin("bookings", "bookings.id", "notifications.bookingId")
    .leftJoin("reviews", "reviews.bookingId", "bookings.id")
    .select("notifications.id")
    .where("notifications.userId", "=", dentistId)
    .where("notifications.officeId", "=", officeId)
    .where("type", "=", "review_reminder")
    .where("endsAt", ">", addMilliseconds(now, -REVIEW_WINDOW_DAYS * DAY_MS))
    .where("reviews.id", "is", null)
    .executeTakeFirst();
  return notification !== undefined;
}

export async function canBookOffice(
  db: Database,
  { dentistId, officeId }: RemindedBooking,
): Promise<boolean> {
  const office = await db
    .selectFrom("offices")
    .innerJoin("users as owners", "owners.id", "offices.ownerId")
    .select("offices.id")
    .where("offices.id", "=", officeId)
    .where(IS_ACCEPTING_BOOKINGS)
    .where(({ not }) => not(hasBlockWithOwner(dentistId)))
    .executeTakeFirst();
  return office !== undefined;
}

export async function hasRenewalNotification(
  db: Database,
  { dentistId, officeId, paymentId }: RemindedBooking,
): Promise<boolean> {
  const notification = await db
    .selectFrom("notifications")
    .innerJoin("bookings", "bookings.id", "notifications.bookingId")
    .select("notifications.id")
    .where("notifications.userId", "=", dentistId)
    .where("notifications.officeId", "=", officeId)
    .where("type", "=", "renewal_reminder")
    .where("paymentId", "=", paymentId)
    .executeTakeFirst();
  return notification !== undefined;
}

/**
 * True if an active booking after `startsAt` has the weekday and start time of one of the series.
 * It is a later date of that series, or of its renewal.
 */
export async function isSeriesContinued(
  db: Database,
  { dentistId, officeId, paymentId, startsAt }: RemindedBooking,
): Promise<boolean> {
  const laterBooking = await db
    .selectFrom(["bookings as later", "bookings as series"])
    .select("later.id")
    .where("series.paymentId", "=", paymentId)
    .where("later.officeId", "=", officeId)
    .where("later.dentistId", "=", dentistId)
    .where("later.status", "in", ACTIVE_BOOKING_STATUSES)
    .where("later.startsAt", ">", startsAt)
    .where(
      sql`extract(epoch from later.starts_at - series.starts_at)::bigint % ${WEEK_SECONDS}`,
      "=",
      0,
    )
    .limit(1)
    .executeTakeFirst();
  return laterBooking !== undefined;
}
