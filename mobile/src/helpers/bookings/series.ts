import { sumCents, type Booking } from "@meumocho/contracts";

import { groupBookings, hasSeveralDates, type BookingGroup } from "./groups";
import { canCancel, isActive } from "./status";

interface SeriesAmounts {
  paidCents: number;
  /** Refunds that the provider has completed. */
  refundedCents: number;
  /** Refunds that are owed, or sent and not yet completed. */
  pendingRefundCents: number;
  payoutCents: number;
}

/** True if the dentist is offered the renewal of `booking`'s series. */
export function canRenew(booking: Booking): boolean {
  const { viewerRole, series, status } = booking;
  if (booking.isOwnerDeleted || booking.isOtherPartyBlocked || booking.isOfficeSuspended) {
    return false;
  }
  if (viewerRole !== "dentist" || (series?.bookingCount ?? 1) === 1) return false;
  return status === "confirmed" || status === "completed";
}

/** False if `bookings` is only the cached part of its series. */
export function hasAllDates(bookings: readonly Booking[]): boolean {
  return bookings.length === bookings[0]?.series?.bookingCount;
}

/** The active bookings of a series that have not started at `now`. */
export function groupRemainingDates(
  bookings: readonly Booking[],
  now: number,
): BookingGroup | undefined {
  const [group] = groupBookings(
    bookings.filter((booking) => isActive(booking) && now < Date.parse(booking.startsAt)),
  );
  return group;
}

/** False if `group` has only an owner's unanswered requests, which use "Decline all" instead. */
export function canCancelTogether(group: BookingGroup): boolean {
  return hasSeveralDates(group) && group.bookings.some(canCancel);
}

export function sumSeriesAmounts(bookings: readonly Booking[]): SeriesAmounts {
  const refunds = bookings.flatMap((booking) => booking.refunds);
  const refundedCents = sumCents(
    refunds.filter(({ status }) => status === "succeeded").map((refund) => refund.amountCents),
  );
  return {
    paidCents: sumCents(bookings.map((booking) => booking.totalCents)),
    refundedCents,
    pendingRefundCents:
      sumCents(bookings.map((booking) => booking.refundCents ?? 0)) - refundedCents,
    payoutCents: sumCents(bookings.map((booking) => booking.payoutCents ?? 0)),
  };
}
