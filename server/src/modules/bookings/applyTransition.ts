import { ROLES, type BookingEventType, type BookingStatus } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { scheduleReminders } from "../notifications/reminderSchedule";
import { createRefunds } from "../payments/createRefunds";
import { schedulePaymentPoll } from "../payments/paymentRows";
import type { BookingRow } from "./bookingRows";
import { calculateRefundSplit } from "./refundRules";
import { findTransition } from "./transitionTable";

const SLOT_RELEASING_STATUSES: BookingStatus[] = ["expired", "declined", "cancelled"];

/**
 * Applies `event` to bookings that share a payment and a status, with one notification per party.
 * The caller holds the office lock. Returns the amount that the dentist is owed as a result.
 */
export async function applyTransition(
  dependencies: Dependencies,
  transaction: Transaction,
  bookings: BookingRow[],
  event: BookingEventType,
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
  const now = dependencies.clock.now();
  const bookingIds = bookings.map((booking) => booking.id);

  await transaction
    .updateTable("bookings")
    .set({
      status: transition.to,
      statusReason: transition.statusReason,
      confirmedAt: transition.to === "confirmed" ? now : undefined,
    })
    .where("id", "in", bookingIds)
    .execute();
  await transaction
    .insertInto("bookingEvents")
    .values(bookingIds.map((id) => ({ bookingId: id, type: event, createdAt: now })))
    .execute();

  if (SLOT_RELEASING_STATUSES.includes(transition.to)) {
    await transaction.deleteFrom("slotOccupancies").where("bookingId", "in", bookingIds).execute();
    await schedulePaymentPoll(transaction, paymentId, now);
  }

  const claims = bookings.map((booking) => ({
    bookingId: booking.id,
    split: calculateRefundSplit(booking, transition.refund, now),
  }));
  const refundCents = transition.refund
    ? await createRefunds(transaction, paymentId, claims, now)
    : 0;

  for (const role of ROLES) {
    const type = transition.notify?.[role];
    if (!type) continue;
    const userId = role === "dentist" ? dentistId : ownerId;
    await createBookingNotification(dependencies, transaction, {
      type,
      userId,
      bookingIds,
      amountCents: refundCents,
    });
  }
  for (const type of transition.reminders ?? []) {
    await scheduleReminders(transaction, type, bookingIds, now);
  }
  return { refundCents };
}
