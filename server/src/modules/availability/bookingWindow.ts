import { addDays, BOOKING_WINDOW_DAYS } from "@meumocho/contracts";

import { toLocalDate } from "../../time/timeZones";

/** The dates that can be booked. Both ends are included. */
export interface BookingWindow {
  firstDate: string;
  lastDate: string;
}

export function getBookingWindow(now: Date, timeZone: string): BookingWindow {
  const today = toLocalDate(now, timeZone);
  return { firstDate: addDays(today, 1), lastDate: addDays(today, BOOKING_WINDOW_DAYS) };
}
