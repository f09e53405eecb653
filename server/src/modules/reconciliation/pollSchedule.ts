import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../time/durations";
import type { PaymentRow } from "../payments/paymentRows";
import { listSendableRefunds } from "../refunds/balances";
import type { RefundRow } from "../refunds/refundRows";

const MIN_POLL_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * How long a closed payment is still read, in case a webhook is lost: money can land on a cancelled
 * one, and a succeeded one can be charged back or refunded until after its last booking.
 */
const POLLING_PERIOD_MS = { cancelled: 7 * DAY_MS, succeeded: 210 * DAY_MS };

/** A change gets less likely with age, so the delay is a tenth of the time since `startedAt`. */
function addAgeBasedDelay(now: Date, startedAt: Date, maxDelayMs: number): Date {
  const delayMs = (now.getTime() - startedAt.getTime()) / 10;
  return addMilliseconds(now, Math.min(Math.max(delayMs, MINUTE_MS), maxDelayMs));
}

/** Null ends the polling. A webhook still triggers a read. */
export function getNextPollTime(payment: PaymentRow, refunds: RefundRow[], now: Date): Date | null {
  if (payment.status === "pending") return addMilliseconds(now, MIN_POLL_DELAY_MS);
  if (listSendableRefunds(refunds).length > 0) return now;

  const pendingRefund = refunds.findLast((refund) => refund.status === "pending");
  if (pendingRefund) return addAgeBasedDelay(now, pendingRefund.createdAt, HOUR_MS);

  const isPollingOver =
    now >= addMilliseconds(payment.createdAt, POLLING_PERIOD_MS[payment.status]);
  return isPollingOver ? null : addAgeBasedDelay(now, payment.createdAt, DAY_MS);
}

/** Exponential backoff with no attempt limit: money that is owed outlasts any outage. */
export function getRetryTime(failureCount: number, now: Date): Date {
  return addMilliseconds(now, Math.min(MIN_POLL_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
}
