import { ROLES, sumCents, type BookingEventType, type BookingStatus } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { releaseSlots } from "../availability/occupancies";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { scheduleReminders } from "../notifications/reminderSchedule";
import { schedulePaymentPoll } from "../payments/paymentRows";
import { grantRefunds } from "./bookingRefunds";
import {
  assertOfficeNotSuspended,
  insertBookingEvents,
  NO_RESCHEDULE_REQUEST,
  updateBookings,
  type BookingRow,
} from "./bookingRows";
import { recordRefundEvents } from "./refundEvents";
import { findTransition } from "./transitionTable";

const SLOT_RELEASING_STATUSES: BookingStatus[] = ["expired", "declined", "cancelled"];

/**
 * Applies `event` to bookings that share a payment and a status, with one notification per party.
 * The caller holds the office lock. Returns the amount that the dentist is owed as a result.
 */
export async function applyTransition(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  bookings: BookingRow[],
  event: BookingEventType,
  { shouldNotify } = { shouldNotify: true },
): Promise<{ refundCents: number }> {
  const [firstBooking] = bookings;
  if (!firstBooking) return { refundCents: 0 };

  const { dentistId, ownerId, paymentId, status } = firstBooking;
  const transition = findTransition(status, event);
  if (!transition) {
    throw new ProblemError(
      "invalid_transition",
      `Event "${event}" is not allowed in status "${status}"`,
    );
  }
  if (transition.to === "confirmed") assertOfficeNotSuspended(firstBooking);
  const now = dependencies.clock.now();
  const bookingIds = bookings.map((booking) => booking.id);

  await updateBookings(transaction, bookings, {
    status: transition.to,
    statusReason: transition.statusReason,
    confirmedAt: transition.to === "confirmed" ? now : undefined,
    cancelledAt: transition.to === "cancelled" && status !== "cancelled" ? now : undefined,
    // Every transition from "confirmed" ends the booking, and its open request with it.
    ...NO_RESCHEDULE_REQUEST,
  });
  await insertBookingEvents(
    transaction,
    bookingIds.map((bookingId) => ({ bookingId, type: event, createdAt: now })),
  );

  if (SLOT_RELEASING_STATUSES.includes(transition.to)) {
    await releaseSlots(transaction, bookingIds);
    await schedulePaymentPoll(transaction, paymentId, now);
  }

  const grant =
    transition.refund &&
    (await grantRefunds(transaction, paymentId, bookings, transition.refund, now));
  const paidCents = sumCents(bookings.map(({ paidAt, totalCents }) => (paidAt ? totalCents : 0)));
  const amountCentsByRole = {
    dentist: grant?.refundCents ?? paidCents,
    advertiser: grant?.payoutCents ?? paidCents,
  };

  for (const role of ROLES) {
    const type = transition.notify?.[role];
    if (!type || !shouldNotify) continue;
    const userId = role === "dentist" ? dentistId : ownerId;
    await createBookingNotification(dependencies, transaction, {
      type,
      userId,
      bookingIds,
      amountCents: amountCentsByRole[role],
    });
  }
  if (grant) await recordRefundEvents(dependencies, transaction, grant.change);
  for (const type of transition.reminders ?? []) {
    await scheduleReminders(transaction, type, bookingIds, now);
  }
  return { refundCents: grant?.refundCents ?? 0 };
}
