import {
  excludeSlots,
  type Booking,
  type BookingDetail,
  type BookingSlot,
  type Slot,
} from "@meumocho/contracts";

/** The slots that each booking had when it was exported. Null for an export by version 0.1.0. */
export type ExportedSlots = Record<string, Slot[] | null>;

export interface CalendarChanges {
  booking: Booking;
  /** The slots of `booking` that the phone's calendar lacks. */
  missingSlots: BookingSlot[];
  /** The exported slots that a reschedule has replaced or a cancellation has released. */
  outdatedSlots: Slot[];
}

type BookingCopy = Booking & Partial<Pick<BookingDetail, "events">>;

function getOriginalSlots({ events, slots }: BookingCopy): Slot[] {
  const firstMove = events?.find(
    ({ type }) => type === "reschedule_accepted" || type === "reschedule_auto_accepted",
  );
  return firstMove?.slotChange?.oldSlots ?? slots;
}

export function getCalendarChanges(
  booking: BookingCopy,
  slotsByBookingId: ExportedSlots,
): CalendarChanges {
  const savedSlots = slotsByBookingId[booking.id];
  const exportedSlots = savedSlots === null ? getOriginalSlots(booking) : (savedSlots ?? []);
  const slots = booking.status === "cancelled" ? [] : booking.slots;
  return {
    booking,
    missingSlots: excludeSlots(slots, exportedSlots),
    outdatedSlots: excludeSlots(exportedSlots, slots),
  };
}
