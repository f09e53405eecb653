import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { findUnavailableSlots } from "../availability/availableSlots";
import { applyTransition } from "../bookings/applyTransition";
import { applyDueDeadlines, lockPaymentBookings } from "../bookings/bookingLock";
import { listBookingSlots, markBookingsPaid, type BookingRow } from "../bookings/bookingRows";
import { submitPaidBookings } from "../bookings/submitPaidBookings";
import type { ProviderPayment } from "../payments/paymentGateway";
import {
  getPaymentRow,
  markPaymentPaid,
  recordPollSuccess,
  type PaymentRow,
} from "../payments/paymentRows";
import { storeReceiptParties } from "../receipts/receiptParties";
import { listRefundRows, type RefundRow } from "../refunds/refundRows";
import { getNextPollTime } from "./pollSchedule";
import { recordRefunds } from "./recordRefunds";

async function hasTakenSlot(transaction: Transaction, booking: BookingRow): Promise<boolean> {
  const slots = await listBookingSlots(transaction, booking.id);
  return (await findUnavailableSlots(transaction, booking.officeId, slots)).length > 0;
}

async function refundLatePayment(
  dependencies: Dependencies,
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  const takenBookings: BookingRow[] = [];
  for (const booking of bookings) {
    if (booking.status === "expired" && (await hasTakenSlot(transaction, booking))) {
      takenBookings.push(booking);
    }
  }
  const otherBookings = bookings.filter((booking) => !takenBookings.includes(booking));
  await applyTransition(dependencies, transaction, takenBookings, "late_payment_for_taken_slot");
  await applyTransition(dependencies, transaction, otherBookings, "late_payment_received");
}

async function recordCapture(
  dependencies: Dependencies,
  transaction: Transaction,
  { id: paymentId, expiresAt }: PaymentRow,
  bookings: BookingRow[],
  paidAt: Date,
): Promise<void> {
  await markPaymentPaid(transaction, paymentId, paidAt);
  await markBookingsPaid(transaction, bookings, paidAt);
  await storeReceiptParties(transaction, paymentId, paidAt);

  // The payment was made during the hold, which expired while the provider was unreachable.
  if (paidAt < expiresAt && bookings.every((booking) => booking.statusReason === "hold_expired")) {
    await applyTransition(dependencies, transaction, bookings, "payment_confirmed_late");
    return;
  }
  if (bookings.some((booking) => booking.status !== "pending_payment")) {
    await refundLatePayment(dependencies, transaction, bookings);
    return;
  }
  await submitPaidBookings(dependencies, transaction, bookings);
  // After a long outage, the response deadline can have passed already.
  await applyDueDeadlines(dependencies, transaction, paymentId);
}

export async function expireHeldBookings(
  dependencies: Dependencies,
  transaction: Transaction,
  bookings: BookingRow[],
): Promise<void> {
  const heldBookings = bookings.filter((booking) => booking.status === "pending_payment");
  await applyTransition(dependencies, transaction, heldBookings, "hold_expired");
}

/**
 * Applies what was read from the provider, and returns the payment's refunds. States only move
 * forward, so a repeated or stale read changes nothing.
 */
export function recordPayment(
  dependencies: Dependencies,
  paymentId: string,
  providerPayment: ProviderPayment,
): Promise<RefundRow[]> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockPaymentBookings(transaction, paymentId);
    const payment = await getPaymentRow(transaction, paymentId);
    const now = dependencies.clock.now();

    let { status, paidAt } = payment;
    if (providerPayment.status === "succeeded" && status !== "succeeded") {
      status = "succeeded";
      paidAt = providerPayment.paidAt ?? now;
      await recordCapture(dependencies, transaction, payment, bookings, paidAt);
    } else if (providerPayment.status === "cancelled" && status === "pending") {
      status = "cancelled";
      await expireHeldBookings(dependencies, transaction, bookings);
    }
    if (status === "succeeded" && providerPayment.refunds.length > 0) {
      await recordRefunds(dependencies, transaction, payment, providerPayment.refunds);
    }

    const refunds = await listRefundRows(transaction, paymentId);
    const nextPollAt = getNextPollTime({ ...payment, status, paidAt }, refunds, now);
    await recordPollSuccess(transaction, paymentId, { status, nextPollAt });
    return refunds;
  });
}
