import type { BookingStatusReason, Language, NotificationType } from "@meumocho/contracts";
import type { SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB } from "../../db/schema";

/** A notification with what its text is rendered from. */
export interface NotificationRow {
  id: string;
  type: NotificationType;
  bookingId: string;
  bookingCount: number;
  slotStartsAt: Date | null;
  language: Language;
  officeTitle: string;
  timeZone: string;
  startsAt: Date;
  endsAt: Date;
  responseDeadlineAt: Date | null;
  statusReason: BookingStatusReason | null;
  subtotalCents: number;
  ownerRefundCents: number;
  refundCents: number | null;
}

export function selectNotifications(
  db: Database,
): SelectQueryBuilder<DB, "notifications" | "users" | "bookings", NotificationRow> {
  return db
    .selectFrom("notifications")
    .innerJoin("users", "users.id", "notifications.userId")
    .innerJoin("bookings", "bookings.id", "notifications.bookingId")
    .select(({ selectFrom }) => [
      "notifications.id",
      "notifications.type",
      "notifications.bookingId",
      "notifications.bookingCount",
      "notifications.slotStartsAt",
      "users.language",
      "bookings.officeTitle",
      "bookings.timeZone",
      "bookings.startsAt",
      "bookings.endsAt",
      "bookings.responseDeadlineAt",
      "bookings.statusReason",
      "bookings.subtotalCents",
      "bookings.ownerRefundCents",
      selectFrom("refunds")
        .select("promisedCents")
        .whereRef("refunds.bookingId", "=", "bookings.id")
        .as("refundCents"),
    ]);
}
