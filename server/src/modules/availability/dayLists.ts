// The `days` of a request that replaces blocks or openings.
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

export function assertDatesInRange(
  days: BlocksBody["days"],
  office: { timeZone: string | null },
  now: Date,
): void {
  const today = toLocalDate(now, office.timeZone ?? DEFAULT_TIME_ZONE);
  const lastDate = addDays(today, BLOCKING_WINDOW_DAYS);
  const errors = days.flatMap(({ date }, index): FieldError[] =>
    date < today || date > lastDate
      ? [{ field: `days.${index}.date`, code: "date_out_of_range" }]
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
