import type { Transaction } from "../../db/database";
import type { Split } from "./paymentGateway";
import { getPaymentRow } from "./paymentRows";
import { updateRefundTotals } from "./refundTotals";
import { capSplit, getHeldSplit, getSplitTotal, subtractSplit } from "./splits";

/** Records refunds as owed and returns their sum. Reconciliation sends them after the commit. */
export async function createRefunds(
  transaction: Transaction,
  paymentId: string,
  claims: { bookingId: string; split: Split }[],
  now: Date,
): Promise<number> {
  let heldSplit = getHeldSplit(await getPaymentRow(transaction, paymentId));
  let refundCents = 0;
  for (const claim of claims) {
    await transaction
      .updateTable("bookings")
      .set({ grantedRefundCents: getSplitTotal(claim.split) })
      .where("id", "=", claim.bookingId)
      .execute();

    const split = capSplit(claim.split, heldSplit);
    const promisedCents = getSplitTotal(split);
    if (promisedCents === 0) continue;

    refundCents += promisedCents;
    heldSplit = subtractSplit(heldSplit, split);
    await transaction
      .insertInto("refunds")
      .values({
        paymentId,
        bookingId: claim.bookingId,
        status: "pending",
        promisedCents,
        ...split,
        createdAt: now,
      })
      .execute();
  }
  await updateRefundTotals(transaction, paymentId);
  return refundCents;
}
