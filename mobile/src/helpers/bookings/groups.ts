import { sumCents, type Booking, type BookingSlot } from "@meumocho/contracts";

import { getViewerAmountCents } from "./status";

/** One booking, or several dates of one series. */
export interface BookingGroup {
  id: string;
  bookings: [Booking, ...Booking[]];
}

export function createGroup(booking: Booking): BookingGroup {
  return { id: booking.series?.id ?? booking.id, bookings: [booking] };
}

/** A group of `booking` alone, also if it is a date of a series. */
export function createSingleGroup(booking: Booking): BookingGroup {
  return { id: booking.id, bookings: [booking] };
}

/** A series takes the position of its first booking. */
export function groupBookings(bookings: readonly Booking[]): BookingGroup[] {
  const groupById = new Map<string, BookingGroup>();
  for (const booking of bookings) {
    const group = createGroup(booking);
    const existingGroup = groupById.get(group.id);
    if (existingGroup) existingGroup.bookings.push(booking);
    else groupById.set(group.id, group);
  }
  return [...groupById.values()];
}

/** Reschedule requests come last, each in its own group. */
export function groupRequests(bookings: readonly Booking[]): BookingGroup[] {
  return [
    ...groupBookings(bookings.filter((booking) => !booking.rescheduleRequest)),
    ...bookings.filter((booking) => booking.rescheduleRequest).map(createSingleGroup),
  ];
}

/** When true, `group.id` is the id of the series. */
export function hasSeveralDates(group: BookingGroup): boolean {
  return group.bookings.length > 1;
}

export function listSlots({ bookings }: { bookings: readonly Booking[] }): BookingSlot[] {
  return bookings.flatMap((booking) => booking.slots);
}

export function sumViewerAmounts({ bookings }: BookingGroup): number {
  return sumCents(bookings.map(getViewerAmountCents));
}

export function sumCancellationRefunds({ bookings }: BookingGroup): number {
  return sumCents(bookings.map((booking) => booking.cancellationRefundCents ?? 0));
}
