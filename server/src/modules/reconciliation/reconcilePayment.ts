import type { Dependencies } from "../../dependencies";
import { listBookingRows } from "../bookings/bookingRows";
import { releaseUnpayableHold } from "../bookings/unpayableHold";
import type { ProviderRefund } from "../payments/paymentGateway";
import { getPaymentRow, recordPollFailure, type PaymentRow } from "../payments/paymentRows";
import { callProvider } from "../payments/providerCall";
import { registerPayment } from "../payments/registerPayment";
import { listSendableRefunds } from "../refunds/balances";
import type { RefundRow } from "../refunds/refundRows";
import { getRetryTime } from "./pollSchedule";
import { recordPayment } from "./recordPayment";

/**
 * After a crash or a timeout, repeating `createPayment` is the only way to learn the provider's id.
 * Returns null after a rejection, and from `expiresAt` on: nobody received a Pix code or a checkout
 * URL for such a payment, and it expires at the provider.
 */
async function recoverPaymentIntentId(
  dependencies: Dependencies,
  payment: PaymentRow,
): Promise<string | null> {
  if (payment.status !== "pending" || payment.expiresAt <= dependencies.clock.now()) return null;
  const payer = await dependencies.db
    .selectFrom("users")
    .select(["fullName", "email", "phone", "taxId"])
    .where("id", "=", payment.dentistId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  if (!payer) return null;

  const result = await registerPayment(dependencies, payment, payer);
  if ("rejectionReason" in result) {
    await releaseUnpayableHold(dependencies, payment.id, "rejected");
    return null;
  }
  return result.paymentIntentId;
}

async function isCancellationDue(
  { clock, db }: Dependencies,
  payment: PaymentRow,
): Promise<boolean> {
  if (payment.status !== "pending") return false;
  if (payment.expiresAt <= clock.now()) return true;
  const bookings = await listBookingRows(db, payment.id);
  return bookings.every((booking) => booking.status !== "pending_payment");
}

async function sendRefunds(
  dependencies: Dependencies,
  paymentIntentId: string,
  refunds: RefundRow[],
): Promise<ProviderRefund[]> {
  const providerRefunds: ProviderRefund[] = [];
  for (const { id, ownerCents, platformCents } of refunds) {
    const request = { idempotencyKey: id, paymentIntentId, split: { ownerCents, platformCents } };
    providerRefunds.push(
      await callProvider(dependencies, (gateway) => gateway.createRefund(request)),
    );
  }
  return providerRefunds;
}

async function syncWithProvider(dependencies: Dependencies, payment: PaymentRow): Promise<void> {
  const paymentIntentId =
    payment.paymentIntentId ?? (await recoverPaymentIntentId(dependencies, payment));
  if (paymentIntentId === null) {
    await recordPayment(dependencies, payment.id, {
      status: "cancelled",
      paidAt: null,
      refunds: [],
    });
    return;
  }

  const shouldCancel = await isCancellationDue(dependencies, payment);
  const providerPayment = await callProvider(dependencies, (gateway) =>
    shouldCancel ? gateway.cancelPayment(paymentIntentId) : gateway.getPayment(paymentIntentId),
  );
  // Reading first finds a refund whose response was lost, even after its idempotency key expired.
  const owedRefunds = listSendableRefunds(
    await recordPayment(dependencies, payment.id, providerPayment),
  );
  if (owedRefunds.length === 0) return;

  const refunds = await sendRefunds(dependencies, paymentIntentId, owedRefunds);
  await recordPayment(dependencies, payment.id, { ...providerPayment, refunds });
}

/**
 * Synchronises a payment with the provider: reads it, cancels it if its hold has ended, and
 * sends the refunds that are owed. Safe to run at any time, and concurrently.
 */
export async function reconcilePayment(
  dependencies: Dependencies,
  paymentId: string,
): Promise<void> {
  const { clock, db } = dependencies;
  const payment = await getPaymentRow(db, paymentId);
  try {
    await syncWithProvider(dependencies, payment);
  } catch (error) {
    await recordPollFailure(db, payment, getRetryTime(payment.pollFailureCount, clock.now()));
    throw error;
  }
}
