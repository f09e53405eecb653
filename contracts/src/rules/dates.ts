import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

// Calendar dates are `YYYY-MM-DD` strings. Arithmetic in UTC makes the host's time zone irrelevant.
dayjs.extend(utc);

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day");
}

/** Both ends are included. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  const start = dayjs.utc(startDate);
  // `format` takes three times as long, and a booking window has 180 dates.
  return Array.from({ length }, (_, index) => start.add(index, "day").toISOString().slice(0, 10));
}

/** 1 is Monday and 7 is Sunday. */
export function getIsoWeekday(date: string): number {
  return dayjs.utc(date).day() || 7;
}

/** `month` is `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(`${month}-01`).add(monthCount, "month").format("YYYY-MM");
}

/** `DD/MM/YYYY`, as on Brazilian documents. */
export function formatBrazilianDate(date: string): string {
  return dayjs.utc(date).format("DD/MM/YYYY");
}
