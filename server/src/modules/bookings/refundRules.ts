import { REFUND_NOTICE_HOURS } from "@meumocho/contracts";

import { addMilliseconds, HOUR_MS } from "../../time/durations";
import { sumSplits } from "../payments/splits";
import {
  filterByBooking,
  isOwedOrSent,
  sumRefundCents,
  type RefundAmount,
} from "../refunds/balances";
import type { BookingRow, ReschedulingBookingRow } from "./bookingRows";
import type { RefundRule } from "./transitionTable";

/** Returns `startsAt` minus `REFUND_NOTICE_HOURS`. `subtotal_until_deadline` grants 0 from then on. */
export function getRefundDeadline(startsAt: Date): Date {
  return addMilliseconds(startsAt, -REFUND_NOTICE_HOURS * HOUR_MS);
}

export function getBookingRefundDeadline(booking: BookingRow): Date {
  return booking.fixedRefundDeadlineAt ?? getRefundDeadline(booking.startsAt);
}

/** Returns the refund deadline if it had passed at `rescheduleRequestedAt`. New slots keep it. */
export function getFixedRefundDeadline(booking: ReschedulingBookingRow): Date | null {
  const deadline = getBookingRefundDeadline(booking);
  return booking.rescheduleRequestedAt >= deadline ? deadline : null;
}

/** The sum that the booking's refunds must reach under `rule`, including those already made. */
export function calculateGrantedCents(
  booking: BookingRow,
  refunds: RefundAmount[],
  rule: RefundRule | undefined,
  now: Date,
): number {
  if (rule === undefined) return 0;
  if (rule === "total" || booking.isOfficeSuspended) return booking.totalCents;
  if (now >= getBookingRefundDeadline(booking)) return 0;

  // The part of the fee that the operator has returned is not deducted from the subtotal.
  const dashboardRefunds = filterByBooking(refunds, booking).filter(
    ({ cause, status }) => cause === "dashboard" && status === "succeeded",
  );
  return Math.min(
    booking.subtotalCents + sumSplits(dashboardRefunds).platformCents,
    booking.totalCents,
  );
}

/** The amount that `rule` adds to the booking's owed and sent refunds. */
export function calculateRefundCents(
  booking: BookingRow,
  refunds: RefundAmount[],
  rule: RefundRule | undefined,
  now: Date,
): number {
  const refundedCents = sumRefundCents(filterByBooking(refunds, booking).filter(isOwedOrSent));
  return Math.max(0, calculateGrantedCents(booking, refunds, rule, now) - refundedCents);
}
