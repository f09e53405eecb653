import {
  ACTIVE_BOOKING_STATUSES,
  type Booking,
  type BookingSegment,
  type BookingSlot,
  type BookingStatus,
} from "@meumocho/contracts";

import type { Tone } from "@/tokens/tones";

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending_payment: "warning",
  requested: "warning",
  confirmed: "success",
  declined: "danger",
  cancelled: "neutral",
  completed: "neutral",
  expired: "neutral",
};

export function isActive(booking: Booking): boolean {
  return ACTIVE_BOOKING_STATUSES.includes(booking.status);
}

export function isAwaitingOwner({
  status,
  rescheduleRequest,
}: Pick<Booking, "status" | "rescheduleRequest">): boolean {
  return status === "requested" || rescheduleRequest !== null;
}

export function isInSegment(booking: Booking, segment: BookingSegment): boolean {
  switch (segment) {
    case "upcoming":
      return isActive(booking);
    case "requests":
      return isAwaitingOwner(booking);
    case "confirmed":
      return booking.status === "confirmed";
    case "past":
      return !isActive(booking);
  }
}

export function canAnswer({ viewerRole, status }: Booking): boolean {
  return viewerRole === "advertiser" && status === "requested";
}

/** An owner declines a request instead of cancelling it. */
export function canCancel(booking: Booking): boolean {
  return isActive(booking) && !canAnswer(booking);
}

/** An unpaid series is cancelled as a whole, and a paid one date by date. */
export function getCancellationScope({ series, status }: Booking): "booking" | "series" | "date" {
  if (series === null || series.bookingCount === 1) return "booking";
  return status === "pending_payment" ? "series" : "date";
}

export function isBeforeRefundDeadline(
  { refundDeadlineAt }: Pick<Booking, "refundDeadlineAt">,
  now: number,
): boolean {
  return refundDeadlineAt !== null && now < Date.parse(refundDeadlineAt);
}

/** The first of `slots` that has not ended at `now`, or else the last one. */
export function getNextSlot({ slots }: Booking, now: number): BookingSlot | undefined {
  return slots.find((slot) => now < Date.parse(slot.endsAt)) ?? slots.at(-1);
}

export function canReview({ viewerRole, review, reviewDeadlineAt }: Booking, now: number): boolean {
  if (viewerRole !== "dentist" || review !== null || reviewDeadlineAt === null) return false;
  return now < Date.parse(reviewDeadlineAt);
}

/** Only the latest completed booking of an office among `bookings` prompts for its review. */
export function hasReviewPrompt(
  booking: Booking,
  bookings: readonly Booking[],
  now: number,
): boolean {
  const isLaterCompleted = ({ officeId, status, endsAt }: Booking): boolean =>
    officeId === booking.officeId && status === "completed" && endsAt > booking.endsAt;
  return canReview(booking, now) && !bookings.some(isLaterCompleted);
}

export function canReport({ report, reportDeadlineAt }: Booking, now: number): boolean {
  if (report?.status === "open" || reportDeadlineAt === null) return false;
  return now < Date.parse(reportDeadlineAt);
}

export function canBookAgain(booking: Booking): boolean {
  if (booking.viewerRole === "advertiser" || isActive(booking)) return false;
  const hasEndedInSuspension =
    booking.isOfficeSuspended || booking.statusReason === "operator_cancelled";
  return !hasEndedInSuspension && !booking.isOwnerDeleted && !booking.isOtherPartyBlocked;
}

export function isActiveAtSuspendedOffice(booking: Booking): boolean {
  return booking.isOfficeSuspended && isActive(booking);
}

/** `totalCents` for the dentist, and `payoutCents` for the owner. */
export function getViewerAmountCents(booking: Booking): number {
  return booking.viewerRole === "dentist" ? booking.totalCents : (booking.payoutCents ?? 0);
}

export function getRailTone(booking: Booking): Tone {
  return isActiveAtSuspendedOffice(booking) ? "danger" : STATUS_TONES[booking.status];
}
