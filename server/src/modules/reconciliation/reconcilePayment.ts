import type { Dependencies } from "../../dependencies";
import { addMilliseconds, HOUR_MS } from "../../time/durations";
import { listBookingRows } from "../bookings/bookingRows";
import type { ProviderRefund } from "../payments/paymentGateway";
import { getPaymentRow, type PaymentRow, type RefundRow } from "../payments/paymentRows";
import { callProvider } from "../payments/providerCall";
import { registerPayment } from "../payments/registerPayment";
import { isUnsentRefund } from "./mergeRefunds";
import { getRetryTime } from "./pollSchedule";
import { recordPayment } from "./recordPayment";

/** Providers forget an idempotency key after about 24 hours. */
const IDEMPOTENCY_WINDOW_MS = 23 * HOUR_MS;

/**
 * After a crash or a timeout, repeating `createPayment` is the only way to learn the provider's id.
 * Returns null when that is no longer possible; nobody was given a way to pay such a payment.
 */
async function recoverPaymentIntentId(
  dependencies: Dependencies,
  payment: PaymentRow,
): Promise<string | null> {
  if (dependencies.clock.now() >= addMilliseconds(payment.createdAt, IDEMPOTENCY_WINDOW_MS)) {
    return null;
  }
  const payer = await dependencies.db
    .selectFrom("users")
    .select(["fullName", "email", "phone", "taxId"])
    .where("id", "=", payment.dentistId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
  return payer ? registerPayment(dependencies, payment, payer) : null;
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
  // The read comes first: it finds a refund whose response was lost, even once its key is forgotten.
  const unsentRefunds = (await recordPayment(dependencies, payment.id, providerPayment)).filter(
    isUnsentRefund,
  );
  if (unsentRefunds.length === 0) return;

  const refunds = await sendRefunds(dependencies, paymentIntentId, unsentRefunds);
  await recordPayment(dependencies, payment.id, { ...providerPayment, refunds });
}

/**
 * Brings a payment and the provider into agreement: reads it, cancels it if its hold has ended, and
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
    await db
      .updateTable("payments")
      .set({
        pollFailureCount: payment.pollFailureCount + 1,
        nextPollAt: getRetryTime(payment.pollFailureCount, clock.now()),
      })
      .where("id", "=", paymentId)
      .execute();
    throw error;
  }
}
