import { BASE_PERIODS, getBasePeriods, type BasePeriod, type Period } from "./periods";

/** 1 is Monday and 7 is Sunday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** The periods in which an office is open. An unlisted weekday is closed. */
export interface Schedule<OpenPeriod extends Period = BasePeriod> {
  weekdays: { weekday: number; periods: OpenPeriod[] }[];
  closedOnHolidays: boolean;
}

/** A schedule as an office stores it. With no closed period, the office is always open. */
export interface StoredSchedule {
  /** `1:morning` is Monday morning. */
  closedWeeklyPeriods: string[];
  closedOnHolidays: boolean;
}

function toWeeklyPeriod(weekday: number, period: BasePeriod): string {
  return `${weekday}:${period}`;
}

export function toStoredSchedule({ weekdays, closedOnHolidays }: Schedule<Period>): StoredSchedule {
  const openWeeklyPeriods = weekdays.flatMap(({ weekday, periods }) =>
    periods.flatMap(getBasePeriods).map((period) => toWeeklyPeriod(weekday, period)),
  );
  const closedWeeklyPeriods = ISO_WEEKDAYS.flatMap((weekday) =>
    BASE_PERIODS.map((period) => toWeeklyPeriod(weekday, period)),
  ).filter((weeklyPeriod) => !openWeeklyPeriods.includes(weeklyPeriod));
  return { closedWeeklyPeriods, closedOnHolidays };
}

export function toSchedule({ closedWeeklyPeriods, closedOnHolidays }: StoredSchedule): Schedule {
  const weekdays = ISO_WEEKDAYS.map((weekday) => ({
    weekday,
    periods: BASE_PERIODS.filter(
      (period) => !closedWeeklyPeriods.includes(toWeeklyPeriod(weekday, period)),
    ),
  }));
  return { weekdays: weekdays.filter(({ periods }) => periods.length > 0), closedOnHolidays };
}

/** A partial update: omitted periods and fields keep their stored values. */
export interface ScheduleChanges {
  periods?: { weekday: number; period: BasePeriod; isOpen: boolean }[];
  closedOnHolidays?: boolean;
}

export function applyScheduleChanges(
  schedule: StoredSchedule,
  { periods = [], closedOnHolidays = schedule.closedOnHolidays }: ScheduleChanges,
): StoredSchedule {
  const closedWeeklyPeriods = new Set(schedule.closedWeeklyPeriods);
  for (const { weekday, period, isOpen } of periods) {
    if (isOpen) closedWeeklyPeriods.delete(toWeeklyPeriod(weekday, period));
    else closedWeeklyPeriods.add(toWeeklyPeriod(weekday, period));
  }
  return { closedWeeklyPeriods: [...closedWeeklyPeriods], closedOnHolidays };
}

/** True if some weekday opens every base period of a period in `prices`. */
export function hasBookablePeriod({ weekdays }: Schedule, prices: { period: Period }[]): boolean {
  return weekdays.some((day) =>
    prices.some(({ period }) => getBasePeriods(period).every((part) => day.periods.includes(part))),
  );
}
