import { areSameSlots, type Booking } from "@meumocho/contracts";

import type { BookingGroup } from "./groups";

const RESCHEDULE_ACTION_TYPES = [
  "acceptReschedule",
  "declineReschedule",
  "withdrawReschedule",
] as const;

export type RescheduleActionType = (typeof RESCHEDULE_ACTION_TYPES)[number];

export interface BookingAction {
  type: "accept" | "decline" | "cancel" | RescheduleActionType;
  /** A snapshot, so that a refetch cannot change the refund while its dialog is open. */
  group: BookingGroup;
  /** Blocks the periods that an owner's decline or cancellation releases. */
  blockSlots?: boolean;
}

export function isRescheduleAction(type: BookingAction["type"]): type is RescheduleActionType {
  return RESCHEDULE_ACTION_TYPES.some((rescheduleType) => rescheduleType === type);
}

function isResultOf(type: BookingAction["type"], snapshot: Booking, booking: Booking): boolean {
  const { rescheduleRequest, slots, status, statusReason, viewerRole } = booking;
  switch (type) {
    case "accept":
      return status === "confirmed";
    case "decline":
      return statusReason === "owner_declined";
    case "cancel":
      if (viewerRole === "dentist") return statusReason === "dentist_cancelled";
      // An owner who cancels a series declines its unanswered dates.
      return statusReason === "owner_cancelled" || statusReason === "owner_declined";
    case "acceptReschedule":
      return areSameSlots(slots, snapshot.rescheduleRequest?.slots ?? []);
    case "declineReschedule":
    case "withdrawReschedule":
      return status === "confirmed" && !rescheduleRequest && areSameSlots(slots, snapshot.slots);
  }
}

/** True if, according to `bookings`, every booking of `group` is in the state that `type` causes. */
export function hasTakenEffect(
  { type, group }: BookingAction,
  bookings: readonly Booking[],
): boolean {
  return group.bookings.every((snapshot) =>
    bookings.some((booking) => booking.id === snapshot.id && isResultOf(type, snapshot, booking)),
  );
}

/** True if a booking of `group` is absent from `bookings`, or its status, slots or request differ. */
export function isOutdated({ group }: BookingAction, bookings: readonly Booking[]): boolean {
  return !group.bookings.every(({ id, status, slots, rescheduleRequest }) =>
    bookings.some(
      (booking) =>
        booking.id === id &&
        booking.status === status &&
        areSameSlots(booking.slots, slots) &&
        booking.rescheduleRequest?.expiresAt === rescheduleRequest?.expiresAt,
    ),
  );
}
