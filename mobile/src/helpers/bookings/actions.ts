import type { Booking } from "@meumocho/contracts";

import type { BookingGroup } from "./groups";

export interface BookingAction {
  type: "accept" | "decline" | "cancel";
  /** A snapshot, so that a refetch cannot change the refund that the user is about to confirm. */
  group: BookingGroup;
  /** Blocks the periods that an owner's decline or cancellation releases. */
  blockSlots?: boolean;
}

function isResultOf(type: BookingAction["type"], booking: Booking): boolean {
  const { status, statusReason, viewerRole } = booking;
  switch (type) {
    case "accept":
      return status === "confirmed";
    case "decline":
      return statusReason === "owner_declined";
    case "cancel":
      return statusReason === (viewerRole === "dentist" ? "dentist_cancelled" : "owner_cancelled");
  }
}

/** True if, according to `bookings`, every booking of `group` is in the state that `type` causes. */
export function hasTakenEffect(
  { type, group }: BookingAction,
  bookings: readonly Booking[],
): boolean {
  return group.bookings.every(({ id }) =>
    bookings.some((booking) => booking.id === id && isResultOf(type, booking)),
  );
}

/** True if a booking of `group` is absent from `bookings`, or has another status there. */
export function isOutdated({ group }: BookingAction, bookings: readonly Booking[]): boolean {
  return !group.bookings.every(({ id, status }) =>
    bookings.some((booking) => booking.id === id && booking.status === status),
  );
}
