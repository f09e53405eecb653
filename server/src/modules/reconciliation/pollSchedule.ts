import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from "../../time/durations";
import type { PaymentRow } from "../payments/paymentRows";
import { listSendableRefunds } from "../refunds/balances";
import type { RefundRow } from "../refunds/refundRows";

const MIN_POLL_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * How long a closed payment is polled, in case a webhook is lost. A cancelled one can still be
 * paid, and a succeeded one can be charged back or refunded until after its last booking.
 */
const POLLING_PERIOD_MS = { cancelled: 7 * DAY_MS, succeeded: 210 * DAY_MS };

/** The delay is twice the time since `startedAt`, between one minute and `maxDelayMs`. */
function addAgeBasedDelay(now: Date, startedAt: Date, maxDelayMs: number): Date {
  const delayMs = (now.getTime() - startedAt.getTime()) * 2;
  return addMilliseconds(now, Math.min(Math.max(delayMs, MINUTE_MS), maxDelayMs));
}

/** Null ends the polling. A webhook still triggers a read. */
export function getNextPollTime(payment: PaymentRow, refunds: RefundRow[], now: Date): Date | null {
  if (payment.status === "pending") return addMilliseconds(now, MIN_POLL_DELAY_MS);
  if (listSendableRefunds(refunds).length > 0) return now;

  const pendingRefund = refunds.findLast((refund) => refund.status === "pending");
  if (pendingRefund) return addAgeBasedDelay(now, pendingRefund.createdAt, DAY_MS);

  const closedAt = payment.paidAt ?? payment.expiresAt;
  const nextPollAt = addAgeBasedDelay(now, closedAt, 7 * DAY_MS);
  const pollingEnd = addMilliseconds(closedAt, POLLING_PERIOD_MS[payment.status]);
  return nextPollAt <= pollingEnd ? nextPollAt : null;
}

/**
 * Exponential backoff, capped at `MAX_RETRY_DELAY_MS`. `failureCount` has no limit, because an owed
 * refund must not be dropped.
 */
export function getRetryTime(failureCount: number, now: Date): Date {
  return addMilliseconds(now, Math.min(MIN_POLL_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
}
