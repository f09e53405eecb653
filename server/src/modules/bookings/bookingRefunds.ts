import { isDeepStrictEqual } from "node:util";

import { sumCents, type RefundCause } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { eraseUnusedRefundContact } from "../payments/personalData";
import { assignUnambiguousRefunds } from "../refunds/assignment";
import {
  filterByBooking,
  getRemainingSplit,
  isExternal,
  isOwedOrSent,
  isSent,
  sumRefundCents,
} from "../refunds/balances";
import { updateOwedRefunds } from "../refunds/owedRefunds";
import { listRefundRows, type RefundRow } from "../refunds/refundRows";
import {
  incrementBookingVersions,
  listBookingRows,
  updateBookings,
  type BookingRow,
} from "./bookingRows";
import { calculateGrantedCents, calculateRefundCents } from "./refundRules";
import type { RefundRule } from "./transitionTable";

/** All the bookings of a payment, and its refunds before and after a write. */
export interface RefundChange {
  bookings: BookingRow[];
  previousRefunds: RefundRow[];
  refunds: RefundRow[];
}

interface RefundGrant {
  change: RefundChange;
  /** The amount that the grant adds to the bookings' refunds. */
  refundCents: number;
  /** The amount that the owner keeps of the bookings. */
  payoutCents: number;
}

/** Lowers each grant by its `grantedExternalCents` that were reversed, so that they are not owed. */
export async function revokeReversedGrants(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  const refunds = await listRefundRows(transaction, paymentId);
  for (const booking of await listBookingRows(transaction, paymentId)) {
    const externalRefunds = filterByBooking(refunds, booking).filter(isExternal).filter(isSent);
    const reversedCents = booking.grantedExternalCents - sumRefundCents(externalRefunds);
    if (reversedCents <= 0) continue;
    await updateBookings(transaction, [booking], {
      grantedRefundCents: booking.grantedRefundCents - reversedCents,
      grantedExternalCents: booking.grantedExternalCents - reversedCents,
    });
  }
}

/**
 * Ends every write to a payment's refunds or grants: assigns the external refunds that are
 * unambiguous, and recomputes what each booking is owed. The caller holds the office lock, and passes
 * `grantCause` if it has raised a grant.
 */
export async function balanceRefunds(
  transaction: Transaction,
  paymentId: string,
  previousRefunds: RefundRow[],
  now: Date,
  grantCause?: RefundCause,
): Promise<RefundChange> {
  const bookings = await listBookingRows(transaction, paymentId);
  await assignUnambiguousRefunds(transaction, paymentId, bookings);
  await updateOwedRefunds(transaction, paymentId, bookings, now, grantCause);

  const refunds = await listRefundRows(transaction, paymentId);
  if (!isDeepStrictEqual(refunds, previousRefunds)) {
    // Each booking's view includes the unassigned refunds of the whole payment.
    await incrementBookingVersions(transaction, bookings);
    await eraseUnusedRefundContact(transaction, paymentId);
  }
  return { bookings, previousRefunds, refunds };
}

/** Records what `rule` grants each of `bookings`. Reconciliation sends it after the commit. */
export async function grantRefunds(
  transaction: Transaction,
  paymentId: string,
  bookings: BookingRow[],
  rule: RefundRule,
  now: Date,
): Promise<RefundGrant> {
  const refunds = await listRefundRows(transaction, paymentId);
  for (const booking of bookings) {
    // The owner or the operator may have granted more than `rule` does.
    const grantedRefundCents = Math.max(
      booking.grantedRefundCents,
      calculateGrantedCents(booking, refunds, rule, now),
    );
    const centsWithoutExternalRefunds = Math.max(
      booking.grantedRefundCents - booking.grantedExternalCents,
      calculateGrantedCents(booking, [], rule, now),
    );
    const grantedExternalCents = grantedRefundCents - centsWithoutExternalRefunds;
    await updateBookings(transaction, [booking], { grantedRefundCents, grantedExternalCents });
  }
  const change = await balanceRefunds(transaction, paymentId, refunds, now, "booking_rules");
  return {
    change,
    refundCents: sumCents(
      bookings.map((booking) => calculateRefundCents(booking, refunds, rule, now)),
    ),
    payoutCents: getRemainingSplit(bookings, change.refunds.filter(isOwedOrSent)).ownerCents,
  };
}
