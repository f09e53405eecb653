import { ACTIVE_BOOKING_STATUSES, type OwnBooking, type Slot } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";

/** The dentist's active bookings of an office, latest first, with one entry per payment and status. */
export function listOwnBookings(
  db: Database,
  dentistId: string,
  officeId: string,
): Promise<OwnBooking[]> {
  return db
    .selectFrom("bookings")
    .innerJoin("bookingSlots as slots", "slots.bookingId", "bookings.id")
    .select([
      "status",
      sql<string>`(array_agg(id order by position))[1]`.as("id"),
      sql<Slot[]>`json_agg(
        json_build_object('date', date, 'period', period) order by slots.starts_at
      )`.as("slots"),
    ])
    .where("officeId", "=", officeId)
    .where("dentistId", "=", dentistId)
    .where("status", "in", ACTIVE_BOOKING_STATUSES)
    .groupBy(["createdAt", "paymentId", "status"])
    .orderBy("createdAt", "desc")
    .execute();
}
