import { REPORT_WINDOW_DAYS } from "@meumocho/contracts";

import { addMilliseconds, DAY_MS } from "../../time/durations";
import type { BookingRow } from "./bookingRows";
import { getBookingRefundDeadline } from "./refundRules";

/** Whether a confirmed booking was cancelled, by anybody, at or after its refund deadline. */
function isCancelledLate(booking: BookingRow): boolean {
  const { cancelledAt, confirmedAt } = booking;
  return (
    confirmedAt !== null && cancelledAt !== null && cancelledAt >= getBookingRefundDeadline(booking)
  );
}

/** Returns `endsAt` plus `REPORT_WINDOW_DAYS`, or null if the booking's status allows no report. */
export function getReportDeadline(booking: BookingRow): Date | null {
  const { status, endsAt } = booking;
  const isReportable = status === "confirmed" || status === "completed" || isCancelledLate(booking);
  return isReportable ? addMilliseconds(endsAt, REPORT_WINDOW_DAYS * DAY_MS) : null;
}
