import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { balanceRefunds } from "../bookings/bookingRefunds";
import { getBookingRow } from "../bookings/bookingRows";
import { recordRefundEvents } from "../bookings/refundEvents";
import { schedulePaymentPoll } from "../payments/paymentRows";
import { sumRefundCents, sumUnassignedCents } from "../refunds/balances";
import { markRefundsSettledManually } from "../refunds/owedRefunds";
import { listRefundRows } from "../refunds/refundRows";

/**
 * Records that the operator paid the failed refunds of a booking, or of its whole payment, without
 * the provider. Returns their sum. The caller has just reconciled the payment.
 */
export async function settleRefundManually(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  {
    bookingId,
    reason,
    wholePayment,
  }: { bookingId: string; reason?: string; wholePayment?: boolean },
): Promise<number> {
  const { paymentId } = await getBookingRow(transaction, bookingId);
  await lockPaymentBookings(transaction, paymentId);
  const refunds = await listRefundRows(transaction, paymentId);
  const failedRefunds = refunds
    .filter((refund) => wholePayment || refund.bookingId === bookingId)
    .filter(({ status }) => status === "manual_action_required");
  if (failedRefunds.length === 0) {
    throw new Error(`Booking ${bookingId} has no refund in status "manual_action_required"`);
  }
  if (sumUnassignedCents(refunds) > 0) {
    throw new Error(
      `The payment of booking ${bookingId} has an unassigned refund. Run operator:assign-refund first`,
    );
  }

  const now = dependencies.clock.now();
  await markRefundsSettledManually(
    transaction,
    failedRefunds.map(({ id }) => id),
    now,
  );
  const change = await balanceRefunds(transaction, paymentId, refunds, now);
  await recordRefundEvents(dependencies, transaction, change, reason);
  // Reconciliation cancels a booking that is now refunded in full.
  await schedulePaymentPoll(transaction, paymentId, now);
  return sumRefundCents(failedRefunds);
}
