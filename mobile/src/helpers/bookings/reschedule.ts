import {
  addDays,
  areSameSlots,
  PIX_REFUND_WINDOW_DAYS,
  type Availability,
  type Booking,
  type Slot,
} from "@meumocho/contracts";

import { isSlotAvailable } from "@/helpers/office/availability";

export function canReschedule(booking: Booking, now: number): boolean {
  const { viewerRole, status, rescheduleRequest, startsAt } = booking;
  if (viewerRole !== "dentist" || status !== "confirmed") return false;
  if (booking.isOtherPartyBlocked || booking.isOfficeSuspended) return false;
  return rescheduleRequest === null && now < Date.parse(startsAt);
}

/** The slots of the receipt and of a series' pattern, which a reschedule does not change. */
export function listPaidSlots({ originalSlots, slots }: Booking): Slot[] {
  return originalSlots ?? slots;
}

export function exceedsPixRefundWindow(
  { method, paidAt }: Booking,
  slots: readonly Slot[],
): boolean {
  if (method !== "pix" || paidAt === null) return false;
  const windowEndDate = addDays(paidAt.slice(0, 10), PIX_REFUND_WINDOW_DAYS);
  return slots.some(({ date }) => date >= windowEndDate);
}

/** True if a request for `slots` is open, or has been accepted. */
export function isRescheduledTo(booking: Booking, slots: readonly Slot[]): boolean {
  return areSameSlots((booking.rescheduleRequest ?? booking).slots, slots);
}

export function hasOneDate(slots: readonly Slot[]): boolean {
  return new Set(slots.map((slot) => slot.date)).size === 1;
}

/** The periods of `bookedSlots` on `date`, or none unless all of them are available. */
export function proposeSlots(
  bookedSlots: readonly Slot[],
  availability: Availability,
  date: string,
): Slot[] {
  const slots = bookedSlots.map(({ period }) => ({ date, period }));
  return slots.every((slot) => isSlotAvailable(availability, slot)) ? slots : [];
}
