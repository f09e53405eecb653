import { calculatePriceBreakdown, type PriceBreakdown } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import type { Bookings, BookingSlots } from "../../db/schema";
import { occupySlots } from "../availability/occupancies";
import { getTimeRange, insertBookingEvents } from "./bookingRows";

type DerivedColumn = "id" | "position" | "startsAt" | "endsAt" | keyof PriceBreakdown;

interface NewBooking {
  id: string;
  slots: Omit<Insertable<BookingSlots>, "bookingId">[];
}

/** Inserts one payment's unpaid bookings, and occupies their slots. `bookings` is in date order. */
export async function insertBookings(
  transaction: Transaction,
  sharedValues: Omit<Insertable<Bookings>, DerivedColumn>,
  bookings: NewBooking[],
): Promise<void> {
  const { createdAt, officeId } = sharedValues;
  const bookingRows = bookings.map(({ id, slots }, index) => ({
    ...sharedValues,
    ...calculatePriceBreakdown(slots),
    id,
    position: index + 1,
    ...getTimeRange(slots),
  }));
  const slotRows = bookings.flatMap(({ id, slots }) =>
    slots.map((slot) => ({ ...slot, bookingId: id })),
  );

  await transaction.insertInto("bookings").values(bookingRows).execute();
  await transaction.insertInto("bookingSlots").values(slotRows).execute();
  await insertBookingEvents(
    transaction,
    bookings.map(({ id }) => ({ bookingId: id, type: "created", createdAt })),
  );
  await occupySlots(transaction, officeId, slotRows);
}
