import { sumCents } from "@meumocho/contracts";

import { getFakePayment } from "./payments";
import { listRefunds } from "./refunds";
import type { FakeProvider } from "./state";

export interface PaymentLedger {
  paidCents: number;
  refundedCents: number;
  /** Net of refunds. */
  ownerCents: number;
  platformCents: number;
}

/** The settled amounts of one payment. */
export async function getPaymentLedger(
  provider: FakeProvider,
  paymentIntentId: string,
): Promise<PaymentLedger> {
  const payment = await getFakePayment(provider, paymentIntentId);
  if (payment.status !== "succeeded") {
    return { paidCents: 0, refundedCents: 0, ownerCents: 0, platformCents: 0 };
  }

  const refunds = await listRefunds(provider, paymentIntentId);
  const splits = refunds
    .filter((refund) => refund.status === "succeeded")
    .map((refund) => refund.split);
  const ownerRefundCents = sumCents(splits.map((split) => split.ownerCents));
  const platformRefundCents = sumCents(splits.map((split) => split.platformCents));
  return {
    paidCents: payment.ownerCents + payment.platformCents,
    refundedCents: ownerRefundCents + platformRefundCents,
    ownerCents: payment.ownerCents - ownerRefundCents,
    platformCents: payment.platformCents - platformRefundCents,
  };
}

export async function getOwnerBalanceCents(
  provider: FakeProvider,
  payoutAccountId: string,
): Promise<number> {
  const payments = await provider.db
    .selectFrom("payments")
    .select("id")
    .where("payoutAccountId", "=", payoutAccountId)
    .execute();
  const ledgers = await Promise.all(
    payments.map((payment) => getPaymentLedger(provider, payment.id)),
  );
  return sumCents(ledgers.map((ledger) => ledger.ownerCents));
}
