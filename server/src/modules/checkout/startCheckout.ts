import type { Dependencies } from "../../dependencies";
import { enqueueJob } from "../../jobs/jobQueue";
import { applyTransition } from "../bookings/applyTransition";
import { lockPaymentBookings } from "../bookings/bookingLock";
import type { Customer } from "../payments/paymentGateway";
import { syncPayoutAccountJob } from "../payments/payoutAccounts";
import { registerPayment } from "../payments/registerPayment";
import { holdSlots } from "./holdSlots";
import type { Checkout } from "./insertCheckout";

/**
 * Releases the slots and the idempotency key of a checkout that got no way to pay, so that a retry
 * starts afresh. Reconciliation cancels whatever the provider did create.
 */
function abandonCheckout(dependencies: Dependencies, paymentId: string): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockPaymentBookings(transaction, paymentId);
    const unregisteredPayment = await transaction
      .updateTable("payments")
      .set({ idempotencyKey: null })
      .where("id", "=", paymentId)
      .where("paymentIntentId", "is", null)
      .returning("payoutAccountId")
      .executeTakeFirst();
    // Otherwise a concurrent repeat of the request has registered it.
    if (!unregisteredPayment) return;

    const heldBookings = bookings.filter((booking) => booking.status === "pending_payment");
    await applyTransition(dependencies, transaction, heldBookings, "payment_unavailable");
    // The cause can be a restriction of the owner's account, whose webhook was lost.
    await enqueueJob(dependencies.jobQueue, transaction, syncPayoutAccountJob, {
      payoutAccountId: unregisteredPayment.payoutAccountId,
    });
  });
}

/** Holds the slots, then creates the payment at the provider. Returns the payment's id. */
export async function startCheckout(
  dependencies: Dependencies,
  payer: Customer,
  checkout: Checkout,
): Promise<string> {
  const payment = await holdSlots(dependencies, checkout);
  const isPayable = payment.expiresAt > dependencies.clock.now();
  if (payment.paymentIntentId === null && isPayable) {
    try {
      await registerPayment(dependencies, payment, payer);
    } catch (error) {
      await abandonCheckout(dependencies, payment.id);
      throw error;
    }
  }
  return payment.id;
}
