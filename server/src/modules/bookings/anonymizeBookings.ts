import type { Transaction } from "../../db/database";
import { ERASED_BOOKING_VALUES } from "./bookingColumns";

/** The other party keeps each booking's dates, amounts, timeline and street address. */
export async function anonymizeBookings(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable("bookings")
    .set((builder) => ({ ...ERASED_BOOKING_VALUES, version: builder("version", "+", 1) }))
    .where("ownerId", "=", userId)
    .execute();

  const bookingIds = transaction
    .selectFrom("bookings")
    .select("id")
    .where(({ or }) => or({ dentistId: userId, ownerId: userId }));
  await transaction
    .updateTable("bookingEvents")
    .set({ operatorNote: null })
    .where("bookingId", "in", bookingIds)
    .where("operatorNote", "is not", null)
    .execute();
}
