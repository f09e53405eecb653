import type { Dependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import { syncPayoutAccountJob } from "../payments/payoutAccounts";
import { closeRejectedPayment, releaseUnregisteredPayment } from "../payments/registerPayment";
import { applyTransition } from "./applyTransition";
import { lockPaymentBookings } from "./bookingLock";

/**
 * Releases the slots of a checkout for which `createPayment` returned no payment. After a "failed"
 * call the payment stays pending, so that reconciliation cancels whatever the provider did create.
 */
export function releaseUnpayableHold(
  dependencies: Dependencies,
  paymentId: string,
  outcome: "failed" | "rejected",
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockPaymentBookings(transaction, paymentId);
    const payment = await releaseUnregisteredPayment(transaction, paymentId);
    // A concurrent repeat of the request has registered the payment.
    if (!payment) return;

    const heldBookings = bookings.filter((booking) => booking.status === "pending_payment");
    await applyTransition(dependencies, transaction, heldBookings, "payment_unavailable");
    if (outcome === "rejected") await closeRejectedPayment(transaction, paymentId);
    // The cause can be a restriction of the owner's account, whose webhook was lost.
    await enqueueJob(dependencies.jobQueue, transaction, syncPayoutAccountJob, {
      payoutAccountId: payment.payoutAccountId,
    });
  });
}
