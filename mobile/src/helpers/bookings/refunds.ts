import type { Booking, PayoutStatus, RefundItem, RefundItemStatus } from "@meumocho/contracts";

export type RefundTextKey = RefundItemStatus | `chargeback_${"pending" | "succeeded" | "reversed"}`;

export function getRefundTextKey({ cause, status }: RefundItem): RefundTextKey {
  const isOwed = status === "on_hold" || status === "manual_action_required";
  return cause === "chargeback" && !isOwed ? `chargeback_${status}` : status;
}

/** For a list item: the first unsettled refund, or else the sum of the settled ones. */
export function summarizeRefunds({ refunds, refundCents }: Booking): RefundItem | undefined {
  const currentRefunds = refunds.filter(({ status }) => status !== "reversed");
  const unsettledRefund = currentRefunds.find(({ status }) => status !== "succeeded");
  if (unsettledRefund || !refundCents) return unsettledRefund;

  const cause = currentRefunds.find((refund) => refund.cause !== "chargeback")?.cause;
  return { cause: cause ?? "chargeback", status: "succeeded", amountCents: refundCents };
}

/** The owner's share is transferred at payment, and reversed unless the request is accepted. */
export function getPayoutTextKey({
  status,
  payoutStatus,
}: Booking): PayoutStatus | "awaiting_answer" | null {
  return status === "requested" && payoutStatus === "paid" ? "awaiting_answer" : payoutStatus;
}

/** True if earlier refunds, and not the deadline, leave a dentist's cancellation nothing to return. */
export function isSubtotalRefunded(booking: Booking): boolean {
  return (
    booking.cancellationRefundCents === 0 && (booking.refundCents ?? 0) >= booking.subtotalCents
  );
}

type CancellationTextKey =
  | "unpaid"
  | "advertiser"
  | "request"
  | "officeSuspended"
  | "feeKept"
  | "alreadyRefunded"
  | "noRefund";

export function getCancellationTextKey(booking: Booking): CancellationTextKey {
  if (booking.status === "pending_payment") return "unpaid";
  if (booking.viewerRole === "advertiser") return "advertiser";
  if (booking.status === "requested") return "request";
  if (booking.isOfficeSuspended) return "officeSuspended";
  if (isSubtotalRefunded(booking)) return "alreadyRefunded";
  return booking.cancellationRefundCents === 0 ? "noRefund" : "feeKept";
}
