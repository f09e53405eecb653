import { tzOffset } from "@date-fns/tz";

import { addMilliseconds, MINUTE_MS } from "./durations";

export const BRASILIA_TIME_ZONE = "America/Sao_Paulo";

/** ISO 8601, as clocks in `timeZone` show it. */
function toWallClock(instant: Date, timeZone: string): string {
  return addMilliseconds(instant, tzOffset(timeZone, instant) * MINUTE_MS).toISOString();
}

/** The calendar date that `instant` falls on in `timeZone`. */
export function toLocalDate(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/** The time (HH:mm) that clocks in `timeZone` show at `instant`. */
export function toLocalTime(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(11, 16);
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function toInstant(date: string, time: string, timeZone: string): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  // The second pass corrects the estimate near an offset change, such as daylight saving time.
  const estimate = addMilliseconds(wallClock, -tzOffset(timeZone, wallClock) * MINUTE_MS);
  return addMilliseconds(wallClock, -tzOffset(timeZone, estimate) * MINUTE_MS);
}
