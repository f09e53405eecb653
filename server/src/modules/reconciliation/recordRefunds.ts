import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { applyTransition } from "../bookings/applyTransition";
import { applyDueDeadlines } from "../bookings/bookingLock";
import { balanceRefunds, revokeReversedGrants } from "../bookings/bookingRefunds";
import { recordRefundEvents } from "../bookings/refundEvents";
import type { ProviderRefund } from "../payments/paymentGateway";
import type { PaymentRow } from "../payments/paymentRows";
import { filterByBooking, isSent, sumRefundCents } from "../refunds/balances";
import { saveProviderRefunds } from "../refunds/providerRefunds";
import { listRefundRows, type RefundRow } from "../refunds/refundRows";
import { reportUnknownRefund } from "./unknownRecords";

async function cancelRefundedBookings(
  dependencies: Dependencies,
  transaction: Transaction,
  paymentId: string,
  refunds: RefundRow[],
): Promise<void> {
  const settledRefunds = refunds.filter(({ status }) => status === "succeeded");
  const refundedBookings = (await applyDueDeadlines(dependencies, transaction, paymentId)).filter(
    (booking) => sumRefundCents(filterByBooking(settledRefunds, booking)) >= booking.totalCents,
  );
  for (const status of ["requested", "confirmed"]) {
    const bookings = refundedBookings.filter((booking) => booking.status === status);
    await applyTransition(dependencies, transaction, bookings, "external_refund");
  }
}

function sumUnknownCents(refunds: RefundRow[]): number {
  return sumRefundCents(refunds.filter(isSent).filter(({ cause }) => cause === "unknown"));
}

/** Stores the provider's refunds of a payment, and applies their effects to its bookings. */
export async function recordRefunds(
  dependencies: Dependencies,
  transaction: Transaction,
  payment: PaymentRow,
  providerRefunds: ProviderRefund[],
): Promise<void> {
  const now = dependencies.clock.now();
  const previousRefunds = await listRefundRows(transaction, payment.id);
  await saveProviderRefunds(transaction, payment, previousRefunds, providerRefunds, now);
  await revokeReversedGrants(transaction, payment.id);
  const change = await balanceRefunds(transaction, payment.id, previousRefunds, now);

  await recordRefundEvents(dependencies, transaction, change);
  await cancelRefundedBookings(dependencies, transaction, payment.id, change.refunds);
  if (
    payment.paymentIntentId &&
    sumUnknownCents(change.refunds) > sumUnknownCents(previousRefunds)
  ) {
    await reportUnknownRefund(transaction, payment.paymentIntentId, now);
  }
}
