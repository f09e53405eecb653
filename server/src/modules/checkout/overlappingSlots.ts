import { ACTIVE_BOOKING_STATUSES, type Quote } from "@meumocho/contracts";

import type { Database } from "../../db/database";

/**
 * The slots of the dentist's active bookings that overlap `slots`, in chronological order.
 * It compares instants, because the offices can be in different time zones.
 */
export function listOverlappingSlots(
  db: Database,
  dentistId: string,
  slots: { startsAt: Date; endsAt: Date }[],
): Promise<Quote["overlappingSlots"]> {
  return db
    .selectFrom("bookings")
    .innerJoin("bookingSlots", "bookingSlots.bookingId", "bookings.id")
    .select(["date", "period", "officeTitle"])
    .where("dentistId", "=", dentistId)
    .where("status", "in", ACTIVE_BOOKING_STATUSES)
    .where((builder) =>
      builder.or(
        slots.map(({ startsAt, endsAt }) =>
          builder("bookingSlots.startsAt", "<", endsAt).and("bookingSlots.endsAt", ">", startsAt),
        ),
      ),
    )
    .orderBy("bookingSlots.startsAt")
    .execute();
}
