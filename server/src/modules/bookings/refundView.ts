import type { Booking, PayoutStatus, RefundItem, RefundStatus } from "@meumocho/contracts";

import { getSplitTotal, sumSplits } from "../payments/splits";
import {
  filterByBooking,
  getItemStatus,
  isOwedOrSent,
  sumRefundCents,
  sumUnassignedCents,
  type RefundAmount,
} from "../refunds/balances";
import type { BookingRecord } from "./bookingRecords";

type RefundFields = Pick<
  Booking,
  | "refunds"
  | "refundCents"
  | "refundStatus"
  | "unassignedRefundCents"
  | "payoutStatus"
  | "payoutCents"
>;

function toRefundItems(record: BookingRecord): RefundItem[] {
  return filterByBooking(record.refunds, record).flatMap((refund) => {
    const status = getItemStatus(refund, record.refunds);
    const amountCents = getSplitTotal(refund);
    return status && amountCents > 0 ? [{ cause: refund.cause, status, amountCents }] : [];
  });
}

function getRefundStatus(refunds: RefundAmount[]): RefundStatus {
  if (refunds.some(({ status }) => status === "manual_action_required")) {
    return "manual_action_required";
  }
  return refunds.every(({ status }) => status === "succeeded") ? "succeeded" : "pending";
}

function getPayoutStatus(refunds: RefundAmount[], payoutCents: number): PayoutStatus {
  const ownerRefunds = refunds.filter(({ ownerCents }) => ownerCents > 0);
  if (ownerRefunds.length === 0) return "paid";
  if (getRefundStatus(ownerRefunds) !== "succeeded") return "reversal_pending";
  return payoutCents > 0 ? "partially_reversed" : "reversed";
}

export function toRefundFields(record: BookingRecord): RefundFields {
  const refunds = filterByBooking(record.refunds, record).filter(isOwedOrSent);
  const refundCents = sumRefundCents(refunds);
  const payoutCents = record.subtotalCents - sumSplits(refunds).ownerCents;
  const isPaid = record.paidAt !== null;
  return {
    refunds: toRefundItems(record),
    // 0 for a paid booking that was cancelled without a refund, and null where none applies.
    refundCents: refundCents > 0 || (isPaid && record.status === "cancelled") ? refundCents : null,
    refundStatus: refundCents > 0 ? getRefundStatus(refunds) : null,
    unassignedRefundCents: sumUnassignedCents(record.refunds),
    payoutStatus: isPaid ? getPayoutStatus(refunds, payoutCents) : null,
    payoutCents: isPaid ? payoutCents : null,
  };
}
