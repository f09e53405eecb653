import {
  calculateRescheduleSubtotal,
  compareSlots,
  excludeSlots,
  MAX_RESCHEDULE_REQUESTS,
  type Slot,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createValidationError, ProblemError } from "../../http/problem";
import { lockOwnBooking } from "../bookings/bookingLock";
import {
  countBookingEvents,
  hasRescheduleRequest,
  listBookingSlots,
  type BookingRow,
} from "../bookings/bookingRows";
import { openRescheduleRequest } from "../bookings/rescheduleRequests";
import { getBookableOffice } from "../checkout/bookableOffice";
import { assertSlotsAvailable, planCheckout } from "../checkout/checkoutPlan";

export function assertReschedulable(booking: BookingRow, userId: string, now: Date): void {
  if (booking.dentistId !== userId) {
    throw new ProblemError("wrong_party", "Only the booking's dentist can request a reschedule");
  }
  if (booking.status !== "confirmed" || booking.startsAt <= now) {
    throw new ProblemError(
      "invalid_transition",
      'A reschedule requires status "confirmed" and a future startsAt',
    );
  }
}

function assertSlotCount(slots: Slot[], expectedCount: number): void {
  if (slots.length === expectedCount) return;
  const code = slots.length < expectedCount ? "too_few_items" : "too_many_items";
  throw createValidationError([{ field: "slots", code, limit: expectedCount }]);
}

async function assertBelowRequestLimit(transaction: Transaction, bookingId: string): Promise<void> {
  const requestCount = await countBookingEvents(transaction, bookingId, "reschedule_requested");
  if (requestCount >= MAX_RESCHEDULE_REQUESTS) {
    throw new ProblemError(
      "reschedule_limit_reached",
      `The limit is ${MAX_RESCHEDULE_REQUESTS} reschedule requests per booking`,
    );
  }
}

export function requestReschedule(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  slots: Slot[],
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    const now = dependencies.clock.now();
    assertReschedulable(booking, userId, now);
    if (hasRescheduleRequest(booking)) {
      throw new ProblemError("invalid_transition", "The booking has an open reschedule request");
    }

    const bookedSlots = await listBookingSlots(transaction, bookingId);
    assertSlotCount(slots, bookedSlots.length);
    // A slot that the booking keeps is not checked: it can be today's, or closed since it was booked.
    const addedSlots = excludeSlots(slots, bookedSlots);
    if (addedSlots.length === 0) {
      throw new ProblemError("invalid_transition", "The booking already has these slots");
    }
    await assertBelowRequestLimit(transaction, bookingId);

    const office = await getBookableOffice(transaction, booking.officeId, userId);
    const selection = { slots: addedSlots, isSeries: false, ignoredBookingId: bookingId };
    assertSlotsAvailable(await planCheckout(transaction, office, selection, now), slots);

    await openRescheduleRequest(dependencies, transaction, booking, {
      slots: slots.toSorted(compareSlots),
      subtotalCents: calculateRescheduleSubtotal(slots, bookedSlots, office.prices),
    });
  });
}
