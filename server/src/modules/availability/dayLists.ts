// The dates and periods of a request that writes blocks or openings.
import {
  addDays,
  BASE_PERIODS,
  BLOCKING_WINDOW_DAYS,
  getBasePeriods,
  type Blocks,
  type BlocksBody,
  type FieldError,
} from "@meumocho/contracts";

import { createValidationError } from "../../http/problem";
import { toLocalDate } from "../../time/timeZones";
import { DEFAULT_TIME_ZONE } from "./bookingWindow";

/** The dates whose blocks and openings the owner can change. Both ends are included. */
export function getEditableRange(
  office: { timeZone: string | null },
  now: Date,
): { firstDate: string; lastDate: string } {
  const today = toLocalDate(now, office.timeZone ?? DEFAULT_TIME_ZONE);
  return { firstDate: today, lastDate: addDays(today, BLOCKING_WINDOW_DAYS) };
}

/** `getField` names the request field of the element of `days` at `index`. */
export function assertDatesInRange(
  days: { date: string }[],
  office: { timeZone: string | null },
  now: Date,
  getField = (index: number): string => `days.${index}.date`,
): void {
  const { firstDate, lastDate } = getEditableRange(office, now);
  const errors = days.flatMap(({ date }, index): FieldError[] =>
    date < firstDate || date > lastDate
      ? [{ field: getField(index), code: "date_out_of_range" }]
      : [],
  );
  if (errors.length > 0) throw createValidationError(errors);
}

export function toBaseDays(days: BlocksBody["days"]): Blocks["days"] {
  return days.map(({ date, periods }) => ({
    date,
    periods: BASE_PERIODS.filter((period) => periods.flatMap(getBasePeriods).includes(period)),
  }));
}
