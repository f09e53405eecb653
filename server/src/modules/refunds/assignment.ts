import { isDeepStrictEqual } from "node:util";

import { sumCents } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Split } from "../payments/paymentGateway";
import { capSplit, getSplitTotal, subtractSplit, sumSplits, takeSplit } from "../payments/splits";
import {
  filterByBooking,
  getRemainingSplit,
  isSent,
  isUnassigned,
  sumRefundCents,
  sumUnassignedCents,
  type RefundableBooking,
} from "./balances";
import { listRefundRows, type RefundRow } from "./refundRows";

interface RefundPart {
  refund: RefundRow;
  split: Split;
}

function getUnrefundedCents(booking: RefundableBooking, refunds: RefundRow[]): number {
  return booking.totalCents - sumRefundCents(filterByBooking(refunds, booking).filter(isSent));
}

/** The most of the payment's unassigned refunds that fits within the booking's total. */
export function getAssignableCents(booking: RefundableBooking, refunds: RefundRow[]): number {
  return Math.min(sumUnassignedCents(refunds), getUnrefundedCents(booking, refunds));
}

/** The bookings that the unassigned refunds must belong to. Empty if that is ambiguous. */
function findUnambiguousBookings(
  bookings: RefundableBooking[],
  refunds: RefundRow[],
): RefundableBooking[] {
  if (!refunds.some(isUnassigned)) return [];
  if (bookings.length === 1) return bookings;

  // A pending refund can still fail, and the others would then not cover every booking.
  const settledRefunds = refunds.filter(isUnassigned).filter(({ status }) => status !== "pending");
  const unrefundedCents = sumCents(bookings.map((booking) => getUnrefundedCents(booking, refunds)));
  if (sumRefundCents(settledRefunds) >= unrefundedCents) return bookings;

  // The fee that the platform kept of a cancelled date does not count as remaining.
  const unrefundedBookings = bookings.filter(
    (booking) => getUnrefundedCents(booking, refunds) > booking.feeCents,
  );
  const remainingSplit = getRemainingSplit(unrefundedBookings, refunds.filter(isSent));
  return isDeepStrictEqual(sumSplits(settledRefunds), remainingSplit) ? unrefundedBookings : [];
}

/** Takes `amountCents` from the unassigned refund of that amount, or else from the oldest ones. */
function planAssignment(
  booking: RefundableBooking,
  refunds: RefundRow[],
  amountCents: number,
): RefundPart[] {
  const unassignedRefunds = refunds.filter(isUnassigned);
  const exactRefund = unassignedRefunds.find((refund) => getSplitTotal(refund) === amountCents);
  const sourceRefunds = exactRefund ? [exactRefund] : unassignedRefunds;

  let missingSplit = takeSplit(amountCents, {
    preferred: getRemainingSplit([booking], refunds.filter(isSent)),
    available: sumSplits(sourceRefunds),
  });
  const parts: RefundPart[] = [];
  for (const refund of sourceRefunds) {
    const split = capSplit(missingSplit, refund);
    missingSplit = subtractSplit(missingSplit, split);
    if (getSplitTotal(split) > 0) parts.push({ refund, split });
  }
  return parts;
}

/** `amountCents` is at most `getAssignableCents`. The rest of a divided refund gets a new row. */
export async function assignRefunds(
  transaction: Transaction,
  booking: RefundableBooking,
  refunds: RefundRow[],
  amountCents: number,
): Promise<void> {
  for (const { refund, split } of planAssignment(booking, refunds, amountCents)) {
    const { id, sequenceNumber, ...columns } = refund;
    await transaction
      .updateTable("refunds")
      .set({ bookingId: booking.id, ...split })
      .where("id", "=", id)
      .execute();

    const restSplit = subtractSplit(refund, split);
    if (getSplitTotal(restSplit) === 0) continue;
    await transaction
      .insertInto("refunds")
      .values({ ...columns, ...restSplit })
      .execute();
  }
}

export async function assignUnambiguousRefunds(
  transaction: Transaction,
  paymentId: string,
  bookings: RefundableBooking[],
): Promise<void> {
  const initialRefunds = await listRefundRows(transaction, paymentId);
  for (const booking of findUnambiguousBookings(bookings, initialRefunds)) {
    const refunds = await listRefundRows(transaction, paymentId);
    await assignRefunds(transaction, booking, refunds, getAssignableCents(booking, refunds));
  }
}
