import { ACTIVE_BOOKING_STATUSES, PERIODS, type OwnBooking, type Slot } from "@meumocho/contracts";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB } from "../../db/schema";

const BOOKED_AND_HELD_SLOTS = sql<Slot>`(
  select date, period from booking_slots where booking_id = bookings.id
  union
  select * from jsonb_to_recordset(bookings.reschedule_slots) as held (date date, period text)
)`;

/** Each slot that an active booking of the dentist has, or holds for a reschedule request. */
export function selectOwnSlots(
  db: Database,
  dentistId: string,
): SelectQueryBuilder<DB & { slots: Slot }, "bookings" | "slots", object> {
  return db
    .selectFrom("bookings")
    .crossJoinLateral(BOOKED_AND_HELD_SLOTS.as("slots"))
    .where("dentistId", "=", dentistId)
    .where("status", "in", ACTIVE_BOOKING_STATUSES);
}

/** The dentist's active bookings of an office, latest first, with one entry per payment and status. */
export function listOwnBookings(
  db: Database,
  dentistId: string,
  officeId: string,
): Promise<OwnBooking[]> {
  return selectOwnSlots(db, dentistId)
    .select([
      "status",
      sql<string>`(array_agg(id order by position))[1]`.as("id"),
      sql<Slot[]>`json_agg(slots order by date, array_position(${PERIODS}::text[], period))`.as(
        "slots",
      ),
    ])
    .where("officeId", "=", officeId)
    .groupBy(["createdAt", "paymentId", "status"])
    .orderBy("createdAt", "desc")
    .execute();
}
