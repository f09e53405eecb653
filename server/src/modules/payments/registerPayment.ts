import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { CreatedPayment, Customer, RejectedPayment } from "./paymentGateway";
import type { PaymentRow } from "./paymentRows";
import { callProvider } from "./providerCall";

/** Creates a committed payment at the provider, and stores the provider's ids. Idempotent. */
export async function registerPayment(
  dependencies: Dependencies,
  payment: PaymentRow,
  { fullName, email, phone, taxId }: Customer,
): Promise<CreatedPayment | RejectedPayment> {
  const result = await callProvider(dependencies, (gateway) =>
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
  if ("rejectionReason" in result) {
    const { rejectionReason } = result;
    dependencies.logger.warn({ paymentId: payment.id, rejectionReason }, "payment rejected");
    return result;
  }
  const { paymentIntentId, pixCode, checkoutUrl } = result;
  await dependencies.db
    .updateTable("payments")
    .set({ paymentIntentId, pixCode, checkoutUrl })
    .where("id", "=", payment.id)
    .execute();
  return result;
}

/**
 * Frees the client's Idempotency-Key, so that a retry creates a new payment. Returns undefined, and
 * changes nothing, if the payment has a `paymentIntentId`.
 */
export function releaseUnregisteredPayment(
  db: Database,
  paymentId: string,
): Promise<PaymentRow | undefined> {
  return db
    .updateTable("payments")
    .set({ idempotencyKey: null })
    .where("id", "=", paymentId)
    .where("paymentIntentId", "is", null)
    .returningAll()
    .executeTakeFirst();
}

/** A rejected payment does not exist at the provider, so it is not polled. */
export async function closeRejectedPayment(db: Database, paymentId: string): Promise<void> {
  await db
    .updateTable("payments")
    .set({ status: "cancelled", nextPollAt: null })
    .where("id", "=", paymentId)
    .execute();
}
