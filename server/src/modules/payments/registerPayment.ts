import type { Dependencies } from "../../dependencies";
import type { Customer } from "./paymentGateway";
import type { PaymentRow } from "./paymentRows";
import { callProvider } from "./providerCall";

/** Creates a committed payment at the provider and returns its `paymentIntentId`. Safe to repeat. */
export async function registerPayment(
  dependencies: Dependencies,
  payment: PaymentRow,
  { fullName, email, phone, taxId }: Customer,
): Promise<string> {
  const { paymentIntentId, pixCode, checkoutUrl } = await callProvider(dependencies, (gateway) =>
    gateway.createPayment({
      idempotencyKey: payment.id,
      method: payment.method,
      payoutAccountId: payment.payoutAccountId,
      split: { ownerCents: payment.ownerCents, platformCents: payment.platformCents },
      payer: { fullName, email, phone, taxId },
      expiresAt: payment.expiresAt,
      returnUrl: payment.returnUrl,
    }),
  );
  await dependencies.db
    .updateTable("payments")
    .set({ paymentIntentId, pixCode, checkoutUrl })
    .where("id", "=", payment.id)
    .execute();
  return paymentIntentId;
}
