import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { releaseUnpayableHold } from "../bookings/unpayableHold";
import { registerPayment } from "../payments/registerPayment";
import { getUser } from "../users/userRows";
import { holdSlots } from "./holdSlots";
import type { Checkout } from "./insertCheckout";

/** Holds the slots, then creates the payment at the provider. Returns the payment's id. */
export async function startCheckout(
  dependencies: Dependencies,
  checkout: Checkout,
): Promise<string> {
  const payer = await getUser(dependencies.db, checkout.dentistId);
  const payment = await holdSlots(dependencies, checkout);
  const isExpired = payment.expiresAt <= dependencies.clock.now();
  if (payment.paymentIntentId !== null || isExpired) return payment.id;

  const result = await registerPayment(dependencies, payment, payer).catch(async (error) => {
    await releaseUnpayableHold(dependencies, payment.id, "failed");
    throw error;
  });
  if ("rejectionReason" in result) {
    const { rejectionReason } = result;
    await releaseUnpayableHold(dependencies, payment.id, "rejected");
    throw new ProblemError("payment_rejected", `The provider answered ${rejectionReason}`, {
      rejectionReason,
    });
  }
  return payment.id;
}
