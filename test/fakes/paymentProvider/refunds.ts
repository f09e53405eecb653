import { sumCents } from "@meumocho/contracts";
import type { ProviderRefund, Split } from "@meumocho/server/modules/payments/paymentGateway";
import { addMilliseconds, DAY_MS } from "@meumocho/server/time/durations";
import type { Selectable } from "kysely";

import { IDEMPOTENCY_KEY_LIFETIME_MS, type FakeProvider, type FakeProviderTables } from "./state";

const PIX_REFUND_WINDOW_MS = 90 * DAY_MS;

type FakeRefund = Selectable<FakeProviderTables["refunds"]>;
type RefundOutcome = Pick<ProviderRefund, "status" | "failureCode" | "settledAt">;

function toProviderRefund(refund: FakeRefund): ProviderRefund {
  const { id, idempotencyKey, ownerCents, platformCents, status, failureCode, settledAt } = refund;
  return {
    refundId: id,
    idempotencyKey,
    isChargeback: refund.isChargeback,
    split: { ownerCents, platformCents },
    status,
    failureCode,
    settledAt,
  };
}

function createOutcome(
  status: ProviderRefund["status"],
  now: Date,
  failureCode = "insufficient_balance",
): RefundOutcome {
  return {
    status,
    failureCode: status === "failed" ? failureCode : null,
    settledAt: status === "succeeded" ? now : null,
  };
}

function findFailureCode(
  payment: Selectable<FakeProviderTables["payments"]>,
  splits: Split[],
  now: Date,
): string | null {
  if (payment.paidAt === null) return "payment_not_succeeded";
  if (payment.method === "pix" && now > addMilliseconds(payment.paidAt, PIX_REFUND_WINDOW_MS)) {
    return "pix_refund_window_closed";
  }
  const isOverdrawn = (["ownerCents", "platformCents"] as const).some(
    (party) => sumCents(splits.map((split) => split[party])) > payment[party],
  );
  return isOverdrawn ? "amount_exceeds_payment" : null;
}

export async function listRefunds(
  { db }: FakeProvider,
  paymentIntentId: string,
): Promise<ProviderRefund[]> {
  const refunds = await db
    .selectFrom("refunds")
    .selectAll()
    .where("paymentId", "=", paymentIntentId)
    .orderBy("position")
    .execute();
  return refunds.map(toProviderRefund);
}

/** With a null `idempotencyKey`, this is a refund from the provider's dashboard or a chargeback. */
export function createRefund(
  { clock, db }: FakeProvider,
  request: {
    idempotencyKey: string | null;
    paymentIntentId: string;
    split: Split;
    isChargeback?: boolean;
  },
): Promise<ProviderRefund> {
  const { idempotencyKey, paymentIntentId: paymentId, split, isChargeback = false } = request;
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const payment = await transaction
      .selectFrom("payments")
      .selectAll()
      .where("id", "=", paymentId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    const refunds = await transaction
      .selectFrom("refunds")
      .selectAll()
      .where("paymentId", "=", paymentId)
      .execute();
    const duplicate = refunds.find(
      (refund) =>
        refund.idempotencyKey === idempotencyKey &&
        now < addMilliseconds(refund.createdAt, IDEMPOTENCY_KEY_LIFETIME_MS),
    );
    if (idempotencyKey !== null && duplicate) return toProviderRefund(duplicate);

    const { refundOutcome } = await transaction
      .selectFrom("behaviour")
      .select("refundOutcome")
      .executeTakeFirstOrThrow();
    const acceptedRefunds = refunds.filter((refund) => refund.status !== "failed");
    const refusalCode = findFailureCode(payment, [...acceptedRefunds, split], now);
    const outcome = refusalCode
      ? createOutcome("failed", now, refusalCode)
      : createOutcome(refundOutcome, now);
    const refund = await transaction
      .insertInto("refunds")
      .values({ paymentId, idempotencyKey, isChargeback, ...split, ...outcome, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toProviderRefund(refund);
  });
}

/** Gives every pending refund its final status. */
export async function settlePendingRefunds(
  { clock, db }: FakeProvider,
  status: "succeeded" | "failed",
): Promise<void> {
  await db
    .updateTable("refunds")
    .set(createOutcome(status, clock.now()))
    .where("status", "=", "pending")
    .execute();
}

/** Fails the payment's newest succeeded refund, as a won chargeback or a closed card does. */
export async function reverseLastRefund(
  provider: FakeProvider,
  paymentIntentId: string,
): Promise<void> {
  const refunds = await listRefunds(provider, paymentIntentId);
  const refund = refunds.findLast(({ status }) => status === "succeeded");
  if (!refund) return;
  await provider.db
    .updateTable("refunds")
    .set(createOutcome("failed", provider.clock.now(), "reversed"))
    .where("id", "=", refund.refundId)
    .execute();
}
