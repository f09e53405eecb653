import type { Booking } from "@meumocho/contracts";

import type { ExportedSlots } from "@/helpers/bookings/calendarExports";
import { createAccountStore } from "@/storage/persistedStore";

/** Exceeds the 540 base periods of the booking window. */
const MAX_BOOKING_COUNT = 600;

/** The exported slots by booking. The app has no permission to read the phone's calendar. */
export const useCalendarExportStore = createAccountStore<{ slotsByBookingId: ExportedSlots }>(
  "calendarExport",
  { slotsByBookingId: {} },
  {
    version: 1,
    migrate(savedState) {
      const { bookingIds } = savedState as { bookingIds: string[] };
      return { slotsByBookingId: Object.fromEntries(bookingIds.map((id) => [id, null])) };
    },
  },
);

export function markBookingsExported(bookings: Booking[]): void {
  const addedEntries = bookings.map(({ id, slots }) => [
    id,
    slots.map(({ date, period }) => ({ date, period })),
  ]);
  useCalendarExportStore.setState(({ slotsByBookingId }) => ({
    slotsByBookingId: Object.fromEntries(
      [...Object.entries(slotsByBookingId), ...addedEntries].slice(-MAX_BOOKING_COUNT),
    ),
  }));
}
