import type { Dependencies } from "../../dependencies";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { balanceRefunds } from "../bookings/bookingRefunds";
import { getBookingRow } from "../bookings/bookingRows";
import { recordRefundEvents } from "../bookings/refundEvents";
import { sumRefundCents, sumUnassignedCents } from "../refunds/balances";
import { markRefundsSettledManually } from "../refunds/owedRefunds";
import { listRefundRows } from "../refunds/refundRows";
import { reconcilePayment } from "./reconcilePayment";

/**
 * Records that the operator paid the failed refunds of a booking, or of its whole payment, without
 * the provider. Returns their sum.
 */
export async function settleRefundManually(
  dependencies: Dependencies,
  bookingId: string,
  reason: string,
  scope: "booking" | "payment" = "booking",
): Promise<number> {
  const { paymentId } = await getBookingRow(dependencies.db, bookingId);
  // Finds a refund that was repeated in the dashboard and whose webhook has not arrived.
  await reconcilePayment(dependencies, paymentId);

  return dependencies.db.transaction().execute(async (transaction) => {
    await lockPaymentBookings(transaction, paymentId);
    const refunds = await listRefundRows(transaction, paymentId);
    const failedRefunds = refunds
      .filter((refund) => scope === "payment" || refund.bookingId === bookingId)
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
    return sumRefundCents(failedRefunds);
  });
}
