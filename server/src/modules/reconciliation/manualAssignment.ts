import type { Transaction } from "../../db/database";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { balanceRefunds } from "../bookings/bookingRefunds";
import { getBookingRow, insertBookingEvents } from "../bookings/bookingRows";
import { getPaymentRow, schedulePaymentPoll } from "../payments/paymentRows";
import { assignRefunds, getAssignableCents } from "../refunds/assignment";
import { sumUnassignedCents } from "../refunds/balances";
import { listRefundRows } from "../refunds/refundRows";
import { dismissUnknownRecords } from "./unknownRecords";

interface AssignmentRequest {
  bookingId: string;
  /** Defaults to as much as fits within the booking's total. */
  amountCents?: number;
  reason?: string;
}

/**
 * Assigns the unassigned refunds of the booking's payment to the booking. It needs only the database:
 * the next reconciliation cancels a fully refunded booking, and sends the refunds that were on hold.
 */
export async function assignRefundManually(
  transaction: Transaction,
  request: AssignmentRequest,
  now: Date,
): Promise<{ assignedCents: number; unassignedCents: number }> {
  const booking = await getBookingRow(transaction, request.bookingId);
  const { id: bookingId, paymentId } = booking;
  await lockPaymentBookings(transaction, paymentId);
  const previousRefunds = await listRefundRows(transaction, paymentId);

  const assignableCents = getAssignableCents(booking, previousRefunds);
  const { amountCents = assignableCents, reason } = request;
  if (sumUnassignedCents(previousRefunds) === 0) {
    throw new Error(`The payment of booking ${bookingId} has no unassigned refund`);
  }
  if (assignableCents === 0) throw new Error(`Booking ${bookingId} is already refunded in full`);
  if (amountCents > assignableCents) {
    throw new Error(
      `Cannot assign ${amountCents} cents to booking ${bookingId}: the maximum is ${assignableCents}`,
    );
  }

  await assignRefunds(transaction, booking, previousRefunds, amountCents);
  const { refunds } = await balanceRefunds(transaction, paymentId, previousRefunds, now);
  await insertBookingEvents(transaction, [
    { bookingId, type: "refund_assigned", amountCents, operatorNote: reason, createdAt: now },
  ]);
  await schedulePaymentPoll(transaction, paymentId, now);

  const unassignedCents = sumUnassignedCents(refunds);
  const { paymentIntentId } = await getPaymentRow(transaction, paymentId);
  if (paymentIntentId && unassignedCents === 0) {
    await dismissUnknownRecords(transaction, paymentIntentId, now);
  }
  return { assignedCents: amountCents, unassignedCents };
}
