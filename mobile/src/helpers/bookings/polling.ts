import type { Booking } from "@meumocho/contracts";

import { isAwaitingOwner, isBeforeRefundDeadline } from "./status";

/** With a round trip of up to 1 s, a payment shows within 5 s. */
const PAYMENT_POLL_INTERVAL_MS = 4_000;
const ANSWER_POLL_INTERVAL_MS = 15_000;
/** A timer overflows after 24 days, and a booking can be 180 days away. */
const MAX_POLL_INTERVAL_MS = 60 * 60_000;

type PolledBooking = Pick<
  Booking,
  "status" | "rescheduleRequest" | "refunds" | "refundDeadlineAt" | "endsAt"
>;

/** A pending chargeback is excluded, because a bank takes weeks to decide it. */
function isAwaitingProvider({ status, refunds }: PolledBooking): boolean {
  const hasPendingRefund = refunds.some(
    (refund) => refund.status === "pending" && refund.cause !== "chargeback",
  );
  return status === "pending_payment" || hasPendingRefund;
}

/** Milliseconds until Booking detail reads `booking` again, or false if no change is expected. */
export function getDetailPollInterval(booking: PolledBooking, now: number): number | false {
  if (isAwaitingProvider(booking)) return PAYMENT_POLL_INTERVAL_MS;
  if (isAwaitingOwner(booking)) return ANSWER_POLL_INTERVAL_MS;
  if (booking.status !== "confirmed") return false;

  const { refundDeadlineAt, endsAt } = booking;
  const nextRefundDeadlineAt = isBeforeRefundDeadline(booking, now) ? refundDeadlineAt : null;
  const remainingMs = Date.parse(nextRefundDeadlineAt ?? endsAt) - now;
  return Math.min(Math.max(remainingMs, PAYMENT_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS);
}

export function getListPollInterval(bookings: readonly PolledBooking[]): number | false {
  const isChangeExpected = bookings.some(
    (booking) => isAwaitingProvider(booking) || isAwaitingOwner(booking),
  );
  return isChangeExpected && ANSWER_POLL_INTERVAL_MS;
}
