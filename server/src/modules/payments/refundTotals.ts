import { ACTIVE_BOOKING_STATUSES } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { listRefundRows } from "./paymentRows";
import { getSplitTotal, sumSplits } from "./splits";

interface Share {
  grantedCents: number;
  limitCents: number;
}

/** Gives each share what it was granted, then fills the shares in order up to their limits. */
function distributeCents(totalCents: number, shares: Share[]): number[] {
  let remainingCents = totalCents;
  function takeCents(requestedCents: number): number {
    const cents = Math.min(requestedCents, remainingCents);
    remainingCents -= cents;
    return cents;
  }
  return shares
    .map(({ grantedCents, limitCents }) => ({
      cents: takeCents(Math.min(grantedCents, limitCents)),
      limitCents,
    }))
    .map(({ cents, limitCents }) => cents + takeCents(limitCents - cents));
}

/**
 * Recomputes the refund sums of a payment and of its bookings from the refund rows. An external
 * refund names no booking, so in a series it is attributed to ended bookings first.
 */
export async function updateRefundTotals(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  const total = sumSplits(await listRefundRows(transaction, paymentId));
  await transaction
    .updateTable("payments")
    .set({ ownerRefundCents: total.ownerCents, platformRefundCents: total.platformCents })
    .where("id", "=", paymentId)
    .execute();

  const bookings = await transaction
    .selectFrom("bookings")
    .select([
      "id",
      "subtotalCents",
      "totalCents",
      "grantedRefundCents",
      "refundCents",
      "ownerRefundCents",
    ])
    .where("paymentId", "=", paymentId)
    .orderBy((builder) => builder("status", "in", ACTIVE_BOOKING_STATUSES))
    .orderBy("position")
    .execute();
  const toShares = (limit: "subtotalCents" | "totalCents"): Share[] =>
    bookings.map((booking) => ({
      grantedCents: booking.grantedRefundCents,
      limitCents: booking[limit],
    }));
  const refundAmounts = distributeCents(getSplitTotal(total), toShares("totalCents"));
  const ownerRefundAmounts = distributeCents(total.ownerCents, toShares("subtotalCents"));

  for (const [index, booking] of bookings.entries()) {
    const refundCents = refundAmounts[index];
    const ownerRefundCents = ownerRefundAmounts[index];
    if (refundCents === booking.refundCents && ownerRefundCents === booking.ownerRefundCents) {
      continue;
    }
    await transaction
      .updateTable("bookings")
      .set({ refundCents, ownerRefundCents })
      .where("id", "=", booking.id)
      .execute();
  }
}
