import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import type { Refunds } from "../../db/schema";
import { takeSplit } from "../payments/splits";
import {
  filterByBooking,
  getRemainingSplit,
  isExternal,
  isOwed,
  isOwedOrSent,
  sumRefundCents,
  type RefundableBooking,
  type RefundAmount,
} from "./balances";
import { listRefundRows, type RefundRow } from "./refundRows";

type NewRefund = Insertable<Refunds> & RefundAmount;

/** Negative when the booking's owed and sent refunds exceed `grantedRefundCents`. */
function getMissingCents(booking: RefundableBooking, refunds: RefundRow[]): number {
  const bookingRefunds = filterByBooking(refunds, booking).filter(isOwedOrSent);
  return booking.grantedRefundCents - sumRefundCents(bookingRefunds);
}

/**
 * Returns the changes after which each booking is owed `grantedRefundCents` less its sent refunds.
 * A row is replaced and never resized, because its id may already be in use as an idempotency key.
 */
function planOwedRefunds(
  bookings: RefundableBooking[],
  refunds: RefundRow[],
  now: Date,
): { obsoleteIds: string[]; newRefunds: NewRefund[] } {
  const obsoleteIds = bookings
    .filter((booking) => getMissingCents(booking, refunds) < 0)
    .flatMap((booking) => filterByBooking(refunds, booking).filter(isOwed))
    .map(({ id }) => id);
  const keptRefunds = refunds.filter(isOwedOrSent).filter(({ id }) => !obsoleteIds.includes(id));

  const newRefunds: NewRefund[] = [];
  for (const booking of bookings) {
    const missingCents = getMissingCents(booking, keptRefunds);
    if (missingCents <= 0) continue;

    const failedRefund = filterByBooking(refunds, booking).findLast(
      (refund) => refund.failureCode !== null && !isExternal(refund),
    );
    newRefunds.push({
      paymentId: booking.paymentId,
      bookingId: booking.id,
      ownerId: booking.ownerId,
      cause: failedRefund?.cause ?? "booking_rules",
      status: failedRefund ? "manual_action_required" : "owed",
      failureCode: failedRefund?.failureCode,
      createdAt: failedRefund?.createdAt ?? now,
      ...takeSplit(missingCents, {
        preferred: getRemainingSplit([booking], keptRefunds),
        available: getRemainingSplit(bookings, [...keptRefunds, ...newRefunds]),
      }),
    });
  }
  return { obsoleteIds, newRefunds };
}

/** Applies `planOwedRefunds` to all the `bookings` of one payment. Idempotent. */
export async function updateOwedRefunds(
  transaction: Transaction,
  paymentId: string,
  bookings: RefundableBooking[],
  now: Date,
): Promise<void> {
  const refunds = await listRefundRows(transaction, paymentId);
  const { obsoleteIds, newRefunds } = planOwedRefunds(bookings, refunds, now);
  if (obsoleteIds.length > 0) {
    await transaction.deleteFrom("refunds").where("id", "in", obsoleteIds).execute();
  }
  if (newRefunds.length > 0) await transaction.insertInto("refunds").values(newRefunds).execute();
}

export async function markRefundsSettledManually(
  transaction: Transaction,
  refundIds: string[],
  settledAt: Date,
): Promise<void> {
  await transaction
    .updateTable("refunds")
    .set({ status: "succeeded", isSettledManually: true, settledAt })
    .where("id", "in", refundIds)
    .execute();
}
