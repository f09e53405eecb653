import { createAccountStore } from "@/storage/persistedStore";

/** More than the booking window can hold for one dentist. */
const MAX_BOOKING_COUNT = 600;

/** The bookings already added to the phone's calendar, which the app has no permission to read. */
export const useCalendarExportStore = createAccountStore<{ bookingIds: string[] }>(
  "calendarExport",
  {
    bookingIds: [],
  },
);

export function markBookingsExported(addedIds: string[]): void {
  useCalendarExportStore.setState(({ bookingIds }) => ({
    bookingIds: [...new Set([...bookingIds, ...addedIds])].slice(-MAX_BOOKING_COUNT),
  }));
}
