import { excludeSlots } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { toJsonb } from "../../db/json";
import { confirmRescheduleHolds } from "../availability/occupancies";
import { getSlotTimes } from "../availability/slotTimes";
import { moveReminders } from "../notifications/reminderSchedule";
import {
  getTimeRange,
  listBookingRows,
  listBookingSlots,
  updateBookings,
  type ReschedulingBookingRow,
} from "./bookingRows";
import { getFixedRefundDeadline } from "./refundRules";

async function renumberSeries(transaction: Transaction, paymentId: string): Promise<void> {
  const bookings = await listBookingRows(transaction, paymentId);
  bookings.sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
  for (const [index, booking] of bookings.entries()) {
    const position = index + 1;
    if (booking.position !== position) await updateBookings(transaction, [booking], { position });
  }
}

/** Replaces the booking's slots with `rescheduleSlots`. The caller holds the office lock. */
export async function moveBooking(
  transaction: Transaction,
  booking: ReschedulingBookingRow,
  now: Date,
): Promise<void> {
  const oldSlots = await listBookingSlots(transaction, booking.id);
  const newSlots = booking.rescheduleSlots.map((slot) => ({
    ...slot,
    ...getSlotTimes(slot, booking.timeZone),
  }));

  // Each row keeps its `priceCents`, so the slots still sum to `subtotalCents`.
  const addedSlots = excludeSlots(newSlots, oldSlots);
  for (const [index, { date, period }] of excludeSlots(oldSlots, newSlots).entries()) {
    await transaction
      .updateTable("bookingSlots")
      .set({ ...addedSlots[index] })
      .where(({ and }) => and({ bookingId: booking.id, date, period }))
      .execute();
  }
  await updateBookings(transaction, [booking], {
    ...getTimeRange(newSlots),
    originalSlots: toJsonb(booking.originalSlots ?? oldSlots),
    fixedRefundDeadlineAt: getFixedRefundDeadline(booking),
  });

  await confirmRescheduleHolds(transaction, booking.id, newSlots);
  await renumberSeries(transaction, booking.paymentId);
  await moveReminders(transaction, booking.id, now);
}
