import { randomUUID } from "node:crypto";

import type { ProviderRefund, Split } from "../payments/paymentGateway";
import type { PaymentRow, RefundRow } from "../payments/paymentRows";
import { capSplit, getSplitTotal, subtractSplit, sumSplits } from "../payments/splits";

export function isUnsentRefund(refund: RefundRow): boolean {
  return refund.status === "pending" && refund.providerRefundId === null;
}

/** Owed, and not under way at the provider, so its amount can still change. */
function isAdjustableRefund(refund: RefundRow): boolean {
  return isUnsentRefund(refund) || refund.status === "manual_action_required";
}

function updateFromProvider(refund: RefundRow, providerRefund: ProviderRefund, now: Date): void {
  const { refundId, split, status, failureCode, settledAt } = providerRefund;
  const isKnown = refund.providerRefundId !== null;
  // A failure is final at the provider, and "pending" for a known refund can be a stale read.
  if (
    refund.failureCode !== null ||
    (isKnown && (status === "pending" || status === refund.status))
  ) {
    return;
  }

  refund.providerRefundId = refundId;
  refund.ownerCents = split.ownerCents;
  refund.platformCents = split.platformCents;
  refund.status = status === "failed" ? "manual_action_required" : status;
  refund.failureCode = status === "failed" ? (failureCode ?? "unknown") : null;
  refund.settledAt = status === "succeeded" ? (settledAt ?? now) : null;
}

function toExternalRefund(
  paymentId: string,
  { refundId, split, settledAt }: ProviderRefund,
  now: Date,
): RefundRow {
  return {
    id: randomUUID(),
    paymentId,
    bookingId: null,
    status: "succeeded",
    promisedCents: 0,
    ownerCents: split.ownerCents,
    platformCents: split.platformCents,
    providerRefundId: refundId,
    failureCode: null,
    isSettledManually: false,
    contactEmail: null,
    createdAt: now,
    settledAt: settledAt ?? now,
  };
}

/** A refund with nothing left to send has been settled by the external refunds that covered it. */
function reduceRefund(refund: RefundRow, split: Split, now: Date): void {
  Object.assign(refund, split);
  if (getSplitTotal(split) > 0) return;
  refund.status = "succeeded";
  refund.settledAt = now;
}

/** Reduces the failed refunds by `credit`, and returns what is left of it. */
function applyCredit(refunds: RefundRow[], credit: Split, now: Date): Split {
  let remainingCredit = credit;
  for (const refund of refunds.filter(({ status }) => status === "manual_action_required")) {
    const usedCredit = capSplit(refund, remainingCredit);
    remainingCredit = subtractSplit(remainingCredit, usedCredit);
    reduceRefund(refund, subtractSplit(refund, usedCredit), now);
  }
  return remainingCredit;
}

/**
 * The operator repeats a failed refund in the dashboard, so an external refund counts towards it.
 * A dashboard splits proportionally, so the platform may have paid some of the owner's part.
 */
function creditFailedRefunds(refunds: RefundRow[], externalSplit: Split, now: Date): void {
  const { platformCents } = applyCredit(refunds, externalSplit, now);
  applyCredit(refunds, { ownerCents: platformCents, platformCents: 0 }, now);
}

function capAdjustableRefunds(payment: PaymentRow, refunds: RefundRow[], now: Date): void {
  let heldSplit = subtractSplit(
    payment,
    sumSplits(refunds.filter((refund) => !isAdjustableRefund(refund))),
  );
  for (const refund of refunds.filter(isAdjustableRefund)) {
    reduceRefund(refund, capSplit(refund, heldSplit), now);
    heldSplit = subtractSplit(heldSplit, refund);
  }
}

/** The payment's refund rows as they should be, given the provider's list. Pure and idempotent. */
export function mergeRefunds(
  payment: PaymentRow,
  storedRefunds: RefundRow[],
  providerRefunds: ProviderRefund[],
  now: Date,
): RefundRow[] {
  const refunds = structuredClone(storedRefunds);
  const newExternalSplits: Split[] = [];
  for (const providerRefund of providerRefunds) {
    const refund = refunds.find(({ id, providerRefundId }) =>
      providerRefundId === null
        ? id === providerRefund.idempotencyKey
        : providerRefundId === providerRefund.refundId,
    );
    if (refund) {
      updateFromProvider(refund, providerRefund, now);
    } else if (providerRefund.status === "succeeded") {
      refunds.push(toExternalRefund(payment.id, providerRefund, now));
      newExternalSplits.push(providerRefund.split);
    }
  }
  creditFailedRefunds(refunds, sumSplits(newExternalSplits), now);
  capAdjustableRefunds(payment, refunds, now);
  return refunds;
}
