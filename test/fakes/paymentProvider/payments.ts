import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import type { PaymentRejectionReason } from "@meumocho/contracts";
import type {
  CreatedPayment,
  PaymentRequest,
  ProviderPayment,
  RejectedPayment,
} from "@meumocho/server/modules/payments/paymentGateway";
import { addMilliseconds, MINUTE_MS } from "@meumocho/server/time/durations";
import type { Selectable } from "kysely";

import { getPayoutAccount } from "./payoutAccounts";
import { listRefunds } from "./refunds";
import {
  getProviderBehaviour,
  IDEMPOTENCY_KEY_LIFETIME_MS,
  type FakeProvider,
  type FakeProviderTables,
} from "./state";

// `.invalid` is a reserved top-level domain, so this key matches no real account.
const PIX_KEY = "pagamentos@meumocho.invalid";
/** Some providers accept no expiry under 30 minutes, so a payment outlasts its hold. */
const EXPIRY_EXTENSION_MS = 30 * MINUTE_MS;

type FakePayment = Selectable<FakeProviderTables["payments"]>;

function createPixCode(payment: FakePayment): string {
  const pixCode = generatePixPayload({
    key: PIX_KEY,
    merchantName: "Meu Mocho Teste",
    merchantCity: "Sao Paulo",
    amount: (payment.ownerCents + payment.platformCents) / 100,
    txid: payment.id.replace(/[_-]/g, "").slice(0, 25),
  });
  if (!pixCode) throw new Error(`generatePixPayload refused payment ${payment.id}`);
  return pixCode;
}

async function findRejectionReason(
  provider: FakeProvider,
  { payer, payoutAccountId, split }: PaymentRequest,
): Promise<PaymentRejectionReason | null> {
  const { rejectionReason, requiresTaxId } = await getProviderBehaviour(provider);
  if (requiresTaxId && payer.taxId === null) return "tax_id_required";
  if (split.ownerCents + split.platformCents <= 0) return "amount_out_of_range";
  const { status } = await getPayoutAccount(provider, payoutAccountId);
  return status === "verified" ? rejectionReason : "payout_account_unavailable";
}

export async function createPayment(
  provider: FakeProvider,
  request: PaymentRequest,
): Promise<CreatedPayment | RejectedPayment> {
  const { clock, db } = provider;
  const { idempotencyKey: deduplicationKey, method, payoutAccountId, returnUrl, split } = request;
  const rejectionReason = await findRejectionReason(provider, request);
  if (rejectionReason) return { rejectionReason };

  await db
    .updateTable("payments")
    .set({ deduplicationKey: null })
    .where("deduplicationKey", "=", deduplicationKey)
    .where("createdAt", "<=", addMilliseconds(clock.now(), -IDEMPOTENCY_KEY_LIFETIME_MS))
    .execute();
  const payment = await db
    .insertInto("payments")
    .values({
      deduplicationKey,
      method,
      payoutAccountId,
      returnUrl,
      ...split,
      createdAt: clock.now(),
      expiresAt: addMilliseconds(request.expiresAt, EXPIRY_EXTENSION_MS),
    })
    .onConflict((conflict) => conflict.column("deduplicationKey").doUpdateSet({ deduplicationKey }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return method === "pix"
    ? { paymentIntentId: payment.id, pixCode: createPixCode(payment) }
    : {
        paymentIntentId: payment.id,
        checkoutUrl: new URL(`/dev/checkout/${payment.id}`, returnUrl).href,
      };
}

export function getFakePayment(
  { db }: FakeProvider,
  paymentIntentId: string,
): Promise<FakePayment> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("id", "=", paymentIntentId)
    .executeTakeFirstOrThrow();
}

/** The payments that are neither paid, cancelled nor expired. */
export function listPendingPayments({ clock, db }: FakeProvider): Promise<FakePayment[]> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("status", "=", "pending")
    .where("expiresAt", ">", clock.now())
    .orderBy("createdAt", "desc")
    .limit(50)
    .execute();
}

export async function getPayment(
  provider: FakeProvider,
  paymentIntentId: string,
): Promise<ProviderPayment> {
  const { status, paidAt } = await getFakePayment(provider, paymentIntentId);
  return { status, paidAt, refunds: await listRefunds(provider, paymentIntentId) };
}

export async function cancelPayment(
  provider: FakeProvider,
  paymentIntentId: string,
): Promise<ProviderPayment> {
  await provider.db
    .updateTable("payments")
    .set({ status: "cancelled" })
    .where("id", "=", paymentIntentId)
    .where("status", "=", "pending")
    .execute();
  return getPayment(provider, paymentIntentId);
}

/** Marks the payment as succeeded, also after its expiry or cancellation. Idempotent. */
export async function succeedPayment(
  { clock, db }: FakeProvider,
  paymentIntentId: string,
): Promise<void> {
  await db
    .updateTable("payments")
    .set(({ fn, val }) => ({
      status: "succeeded",
      paidAt: fn.coalesce("paidAt", val(clock.now())),
    }))
    .where("id", "=", paymentIntentId)
    .returning("id")
    .executeTakeFirstOrThrow();
}
