import type { Booking } from "@meumocho/contracts";

import { canBookAgain } from "./status";

/** True if the booking expired or was cancelled unpaid. "Book again" then offers its own slots. */
export function isEndedHold({ status, paidAt }: Booking): boolean {
  return status === "expired" || (status === "cancelled" && paidAt === null);
}

/** A series' hold ends as a whole, so "Book again" on any of its bookings offers every date. */
export function canRebookSeries(booking: Booking): boolean {
  return (booking.series?.bookingCount ?? 1) > 1 && isEndedHold(booking) && canBookAgain(booking);
}
