import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import type {
  CreatedPayment,
  PaymentRequest,
  ProviderPayment,
} from "@meumocho/server/modules/payments/paymentGateway";
import { addMilliseconds } from "@meumocho/server/time/durations";
import type { Selectable } from "kysely";

import { getPayoutAccount } from "./payoutAccounts";
import { listRefunds } from "./refunds";
import { IDEMPOTENCY_KEY_LIFETIME_MS, type FakeProvider, type FakeProviderTables } from "./state";

// The top-level domain is reserved, so no bank can hold this key.
const PIX_KEY = "pagamentos@meumocho.invalid";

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

export async function createPayment(
  provider: FakeProvider,
  request: PaymentRequest,
): Promise<CreatedPayment> {
  const { clock, db } = provider;
  const { idempotencyKey: deduplicationKey, method, payoutAccountId, returnUrl, split } = request;
  const { status } = await getPayoutAccount(provider, payoutAccountId);
  if (status !== "verified") throw new Error(`Payout account ${payoutAccountId} is ${status}`);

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

export function listPendingPayments({ db }: FakeProvider): Promise<FakePayment[]> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("status", "=", "pending")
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

/** The payer's money arrives, as it can even after expiry or cancellation. Idempotent. */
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
