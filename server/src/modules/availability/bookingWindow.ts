import { addDays, BOOKING_WINDOW_DAYS, listDates } from "@meumocho/contracts";

import { BRASILIA_TIME_ZONE, toLocalDate } from "../../time/timeZones";

/** For a draft that has no city yet. */
export const DEFAULT_TIME_ZONE = BRASILIA_TIME_ZONE;

/** The dates that can be booked. Both ends are included. */
export interface BookingWindow {
  firstDate: string;
  lastDate: string;
}

export function getBookingWindow(now: Date, timeZone: string): BookingWindow {
  const today = toLocalDate(now, timeZone);
  return { firstDate: addDays(today, 1), lastDate: addDays(today, BOOKING_WINDOW_DAYS) };
}

/** The dates from `startDate` to `endDate` that are in the window. */
export function listDatesInWindow(
  { firstDate, lastDate }: BookingWindow,
  startDate: string,
  endDate: string,
): string[] {
  return listDates(
    startDate > firstDate ? startDate : firstDate,
    endDate < lastDate ? endDate : lastDate,
  );
}
