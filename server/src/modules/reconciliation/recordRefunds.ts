import { isDeepStrictEqual } from "node:util";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { applyTransition } from "../bookings/applyTransition";
import { applyDueDeadlines } from "../bookings/bookingLock";
import { listBookingRows } from "../bookings/bookingRows";
import type { ProviderRefund } from "../payments/paymentGateway";
import { listRefundRows, type PaymentRow, type RefundRow } from "../payments/paymentRows";
import { updateRefundTotals } from "../payments/refundTotals";
import { getSplitTotal, sumSplits } from "../payments/splits";
import { mergeRefunds } from "./mergeRefunds";
import { recordRefundEvents, type RefundAmount } from "./refundEvents";

async function saveRefund(transaction: Transaction, refund: RefundRow): Promise<void> {
  const row = refund.status === "succeeded" ? { ...refund, contactEmail: null } : refund;
  await transaction
    .insertInto("refunds")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

async function cancelRefundedBookings(
  dependencies: Dependencies,
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  const bookings = await applyDueDeadlines(dependencies, transaction, paymentId);
  for (const status of ["requested", "confirmed"]) {
    await applyTransition(
      dependencies,
      transaction,
      bookings.filter((booking) => booking.status === status),
      "external_refund",
    );
  }
}

/** Updates the refund sums, and returns by how much external refunds raised each booking's. */
async function attributeExternalRefunds(
  transaction: Transaction,
  paymentId: string,
): Promise<RefundAmount[]> {
  const previousBookings = await listBookingRows(transaction, paymentId);
  await updateRefundTotals(transaction, paymentId);
  return (await listBookingRows(transaction, paymentId))
    .map(({ id, refundCents }, index) => ({
      bookingId: id,
      amountCents: refundCents - (previousBookings[index]?.refundCents ?? 0),
    }))
    .filter(({ amountCents }) => amountCents > 0);
}

/** Stores the provider's refunds of a payment, and acts on those that changed. */
export async function recordRefunds(
  dependencies: Dependencies,
  transaction: Transaction,
  payment: PaymentRow,
  providerRefunds: ProviderRefund[],
): Promise<void> {
  const storedRefunds = await listRefundRows(transaction, payment.id);
  // The merged list keeps the stored rows' order, and appends new external refunds.
  const refunds = mergeRefunds(payment, storedRefunds, providerRefunds, dependencies.clock.now());
  const changedRefunds = refunds.filter(
    (refund, index) => !isDeepStrictEqual(refund, storedRefunds[index]),
  );
  if (changedRefunds.length === 0) return;

  for (const refund of changedRefunds) await saveRefund(transaction, refund);
  const externalAmounts = await attributeExternalRefunds(transaction, payment.id);
  if (getSplitTotal(sumSplits(refunds)) >= getSplitTotal(payment)) {
    await cancelRefundedBookings(dependencies, transaction, payment.id);
  }

  const listAmountsWithNewStatus = (newStatus: RefundRow["status"]): RefundAmount[] =>
    refunds.flatMap(({ bookingId, promisedCents, status }, index) =>
      bookingId && status === newStatus && storedRefunds[index]?.status !== status
        ? [{ bookingId, amountCents: promisedCents }]
        : [],
    );
  await recordRefundEvents(dependencies, transaction, payment, "refund_succeeded", [
    ...listAmountsWithNewStatus("succeeded"),
    ...externalAmounts,
  ]);
  await recordRefundEvents(
    dependencies,
    transaction,
    payment,
    "refund_failed",
    listAmountsWithNewStatus("manual_action_required"),
  );
}
