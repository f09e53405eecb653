/** Both ends are `YYYY-MM-DD` and included. For a single date they are equal. */
export interface DateRange {
  date: string;
  endDate: string;
}

/** The part of `range` from `firstDate` on, or null if all of it is earlier. */
export function trimDateRange(range: DateRange | null, firstDate: string): DateRange | null {
  if (range === null || range.endDate < firstDate) return null;
  return range.date < firstDate ? { ...range, date: firstDate } : range;
}

/** A later date extends a single date to a range. Any other press starts again. */
export function selectDate(range: DateRange | null, pressedDate: string): DateRange {
  const isExtension = range !== null && range.date === range.endDate && pressedDate > range.date;
  return { date: isExtension ? range.date : pressedDate, endDate: pressedDate };
}
