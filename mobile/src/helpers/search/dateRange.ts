import { addDays, type Uf } from "@meumocho/contracts";
import dayjs from "dayjs";

const BRASILIA_UTC_OFFSET_HOURS = -3;
const ACRE_UTC_OFFSET_HOURS = -5;

/** The offset of each state's westernmost time zone, if it differs from Brasília's. */
const UTC_OFFSET_HOURS: Partial<Record<Uf, number>> = {
  AC: -5,
  AM: -5,
  MS: -4,
  MT: -4,
  RO: -4,
  RR: -4,
};

/** Both ends are `YYYY-MM-DD` and included. For a single date they are equal. */
export interface DateRange {
  date: string;
  endDate: string;
}

/** The earliest date that is still tomorrow somewhere in `uf`, or in Brazil if `uf` is null. */
export function getFirstBookableDate(nowMs: number, uf: Uf | null): string {
  const offsetHours = uf
    ? (UTC_OFFSET_HOURS[uf] ?? BRASILIA_UTC_OFFSET_HOURS)
    : ACRE_UTC_OFFSET_HOURS;
  const today = dayjs(nowMs).add(offsetHours, "hour").toISOString().slice(0, 10);
  return addDays(today, 1);
}

/** The part of `range` from `firstDate` on, or null if all of it is earlier. */
export function trimDateRange(range: DateRange | null, firstDate: string): DateRange | null {
  if (range === null || range.endDate < firstDate) return null;
  return range.date < firstDate ? { ...range, date: firstDate } : range;
}

/** A later `pressedDate` extends a single date to a range. Any other replaces `range`. */
export function selectDate(range: DateRange | null, pressedDate: string): DateRange {
  const isExtension = range !== null && range.date === range.endDate && pressedDate > range.date;
  return { date: isExtension ? range.date : pressedDate, endDate: pressedDate };
}
