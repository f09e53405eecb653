import { EXTERNAL_REFUND_CAUSES, type RefundItemStatus } from "@meumocho/contracts";
import type { Selectable } from "kysely";

import type { Bookings } from "../../db/schema";
import type { Split } from "../payments/paymentGateway";
import { getSplitTotal, subtractSplit, sumSplits } from "../payments/splits";
import type { RefundRow } from "./refundRows";

export type RefundableBooking = Selectable<Bookings>;
export type RefundAmount = Split & Pick<RefundRow, "bookingId" | "cause" | "status">;

/** True for a refund that does not exist at the provider, so its row can be replaced. */
export function isOwed({ status }: RefundAmount): boolean {
  return status === "owed" || status === "manual_action_required";
}

export function isSent({ status }: RefundAmount): boolean {
  return status === "pending" || status === "succeeded";
}

export function isOwedOrSent(refund: RefundAmount): boolean {
  return isOwed(refund) || isSent(refund);
}

export function isUnassigned(refund: RefundAmount): boolean {
  return refund.bookingId === null && isSent(refund);
}

export function isExternal({ cause }: RefundAmount): boolean {
  return EXTERNAL_REFUND_CAUSES.some((externalCause) => externalCause === cause);
}

export function filterByBooking<Refund extends RefundAmount>(
  refunds: Refund[],
  booking: { id: string },
): Refund[] {
  return refunds.filter(({ bookingId }) => bookingId === booking.id);
}

export function sumRefundCents(refunds: Split[]): number {
  return getSplitTotal(sumSplits(refunds));
}

export function sumUnassignedCents(refunds: RefundAmount[]): number {
  return sumRefundCents(refunds.filter(isUnassigned));
}

/** The owner's and the platform's shares of `bookings`, minus the `refunds` assigned to them. */
export function getRemainingSplit(bookings: RefundableBooking[], refunds: RefundAmount[]): Split {
  const paidSplits = bookings.map(({ subtotalCents, feeCents }) => ({
    ownerCents: subtotalCents,
    platformCents: feeCents,
  }));
  const bookingRefunds = bookings.flatMap((booking) => filterByBooking(refunds, booking));
  return subtractSplit(sumSplits(paidSplits), sumSplits(bookingRefunds));
}

/** Empty while the payment has an unassigned refund, which may be for the same debt. */
export function listSendableRefunds(paymentRefunds: RefundRow[]): RefundRow[] {
  if (sumUnassignedCents(paymentRefunds) > 0) return [];
  return paymentRefunds.filter(({ status }) => status === "owed");
}

/** The status that users see. Null for a failed attempt, which moved no money. */
export function getItemStatus(
  { status }: RefundAmount,
  paymentRefunds: RefundAmount[],
): RefundItemStatus | null {
  if (status === "failed") return null;
  if (status !== "owed") return status;
  return sumUnassignedCents(paymentRefunds) > 0 ? "on_hold" : "pending";
}
