import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { getPaymentRow } from "../payments/paymentRows";
import { getSplitTotal } from "../payments/splits";
import { reconcilePayment } from "./reconcilePayment";
import { recordRefundEvents } from "./refundEvents";

/** Records that the operator paid a booking's failed refund without the provider. Returns its amount. */
export async function settleRefundManually(
  dependencies: Dependencies,
  bookingId: string,
  reason: string,
): Promise<number> {
  const { paymentId } = await dependencies.db
    .selectFrom("bookings")
    .select("paymentId")
    .where("id", "=", bookingId)
    .executeTakeFirstOrThrow(() => createNotFoundError("booking", bookingId));
  // A refund made in the dashboard settles by itself, and must not be counted a second time.
  await reconcilePayment(dependencies, paymentId);

  return dependencies.db.transaction().execute(async (transaction) => {
    await lockPaymentBookings(transaction, paymentId);
    const refund = await transaction
      .updateTable("refunds")
      .set({
        status: "succeeded",
        isSettledManually: true,
        contactEmail: null,
        settledAt: dependencies.clock.now(),
      })
      .where("bookingId", "=", bookingId)
      .where("status", "=", "manual_action_required")
      .returningAll()
      .executeTakeFirstOrThrow(
        () =>
          new ProblemError(
            "invalid_transition",
            `Booking ${bookingId} has no refund in status "manual_action_required"`,
          ),
      );
    const amountCents = getSplitTotal(refund);
    const payment = await getPaymentRow(transaction, paymentId);
    await recordRefundEvents(dependencies, transaction, payment, "refund_settled_manually", [
      { bookingId, amountCents, operatorNote: reason },
    ]);
    return amountCents;
  });
}
