import type { RefundCause } from "@meumocho/contracts";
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

/** The fields of an owed refund that has no new grant, copied from the booking's earlier refund. */
function getRemainingRefundFields(
  bookingRefunds: RefundRow[],
): Pick<NewRefund, "cause"> & Partial<NewRefund> {
  const ownRefunds = bookingRefunds.filter((refund) => !isExternal(refund));
  const failedRefund = ownRefunds.findLast(({ failureCode }) => failureCode !== null);
  if (!failedRefund) return { cause: ownRefunds.at(-1)?.cause ?? "booking_rules" };

  const { cause, failureCode, createdAt } = failedRefund;
  return { cause, status: "manual_action_required", failureCode, createdAt };
}

/**
 * Returns the changes after which each booking is owed `grantedRefundCents` less its sent refunds.
 * A row is replaced and never resized, because its id may already be in use as an idempotency key.
 */
function planOwedRefunds(
  bookings: RefundableBooking[],
  refunds: RefundRow[],
  now: Date,
  grantCause: RefundCause | undefined,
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

    newRefunds.push({
      paymentId: booking.paymentId,
      bookingId: booking.id,
      ownerId: booking.ownerId,
      status: "owed",
      createdAt: now,
      ...(grantCause
        ? { cause: grantCause }
        : getRemainingRefundFields(filterByBooking(refunds, booking))),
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
  grantCause: RefundCause | undefined,
): Promise<void> {
  const refunds = await listRefundRows(transaction, paymentId);
  const { obsoleteIds, newRefunds } = planOwedRefunds(bookings, refunds, now, grantCause);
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
