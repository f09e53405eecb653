import {
  BASE_PERIODS,
  BOOKING_WINDOW_DAYS,
  PERIODS,
  type Period,
  type Slot,
} from "@meumocho/contracts";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import type { Database } from "../../db/database";
import { getHolidayName, listHolidays } from "./holidays";

/** True if the weekly schedule closes any base period of `prices.period` on `weekday`. */
function isClosedBySchedule(weekday: RawBuilder<number>): RawBuilder<SqlBool> {
  const prefix = sql`${weekday}::text`;
  return sql`offices.closed_weekly_periods && case prices.period
    when 'full_day'
      then array[${prefix} || ':morning', ${prefix} || ':afternoon', ${prefix} || ':evening']
    else array[${prefix} || ':' || prices.period]
  end`;
}

function isClosedByHoliday(date: RawBuilder<string>, holidays: string[]): RawBuilder<SqlBool> {
  return sql`(offices.closed_on_holidays and ${date} = any (${holidays}::date[]))`;
}

/** A subquery of the office's openings in `dateRange` that leave no part of `prices.period` closed. */
function selectOpenedDates(
  dateRange: RawBuilder<unknown>,
  holidays: string[],
): RawBuilder<{ date: string }> {
  const weeklyPeriod = sql`date_part('isodow', openings.date) || ':' || parts.period`;
  return sql`(
    select openings.date
    from openings
    where openings.office_id = offices.id and openings.date between ${dateRange}
      and not exists (
        select from unnest(${BASE_PERIODS}::text[]) as parts (period)
        where prices.period in (parts.period, 'full_day')
          and parts.period <> all (openings.periods)
          and (
            ${isClosedByHoliday(sql`openings.date`, holidays)}
            or ${weeklyPeriod} = any (offices.closed_weekly_periods)
          )
      )
  )`;
}

function toDateRange(dates: string[]): RawBuilder<unknown> {
  const sortedDates = dates.toSorted();
  return sql`${sortedDates[0]} and ${sortedDates.at(-1)}`;
}

/**
 * True if the `offices` row opens `prices.period` on `date`, which is one of `dates`. The openings
 * are read only if the weekly schedule or a holiday closes the period.
 */
function isOpenOnDate(date: RawBuilder<string>, dates: string[]): RawBuilder<SqlBool> {
  const holidays = dates.filter((candidate) => getHolidayName(candidate) !== null);
  return sql`(
    not (
      ${isClosedByHoliday(date, holidays)}
      or ${isClosedBySchedule(sql`date_part('isodow', ${date})::integer`)}
    )
    or ${date} in ${selectOpenedDates(toDateRange(dates), holidays)}
  )`;
}

/**
 * The one definition of availability, for both calendars, search and booking: a slot has a price,
 * and none of its base periods is closed or occupied. The caller applies the booking window.
 *
 * A subquery of the available `dates` for the enclosing query's `offices` and `prices` rows.
 * The periods of `ignoredBookingId` count as free, so that a reschedule can overlap them.
 */
export function selectAvailableDates(
  dates: string[],
  ignoredBookingId?: string,
): RawBuilder<{ date: string }> {
  // With `offset 0` this stays a subquery, so `not in` reads an office's occupancies once and hashes them.
  return sql`(
    select days.date
    from unnest(${dates}::date[]) as days (date)
    where ${isOpenOnDate(sql`days.date`, dates)}
      and (days.date, prices.period) not in (
        select occupancies.date, unnest(array[occupancies.period, 'full_day'])
        from slot_occupancies as occupancies
        where occupancies.office_id = offices.id
          and occupancies.date between ${toDateRange(dates)}
          ${ignoredBookingId ? sql`and booking_id is distinct from ${ignoredBookingId}` : sql``}
      )
    offset 0
  )`;
}

/** True if the weekly schedule of the `offices` row opens `prices.period` on some weekday. */
function isScheduled(): RawBuilder<SqlBool> {
  return sql`exists (
    select from generate_series(1, 7) as weekday where not ${isClosedBySchedule(sql`weekday`)}
  )`;
}

/** True if the weekly schedule, or an opening in the booking window, opens `prices.period`. */
export function isOpenOnSomeDate(now: Date): RawBuilder<SqlBool> {
  const today = sql`(${now}::timestamptz at time zone offices.time_zone)::date`;
  const bookingWindow = sql`${today} + 1 and ${today} + ${sql.lit(BOOKING_WINDOW_DAYS)}`;
  const holidays = listHolidays([now.getUTCFullYear(), now.getUTCFullYear() + 1]);
  return sql`(${isScheduled()} or exists ${selectOpenedDates(bookingWindow, holidays)})`;
}

export interface PeriodAvailability {
  officeId: string;
  period: Period;
  availableDates: string[];
}

/** One row for each priced period of each office, in the order of `PERIODS`. */
export function listPeriodAvailabilities(
  db: Database,
  officeIds: string[],
  dates: string[],
  ignoredBookingId?: string,
): Promise<PeriodAvailability[]> {
  const availableDates = selectAvailableDates(dates, ignoredBookingId);
  return db
    .selectFrom("offices")
    .innerJoin("periodPrices as prices", "prices.officeId", "offices.id")
    .select(["prices.officeId", "prices.period"])
    .select(sql<string[]>`to_json(array${availableDates})`.as("availableDates"))
    .where("offices.id", "in", officeIds)
    .orderBy(sql`array_position(${PERIODS}::text[], prices.period)`)
    .execute();
}

/** The office's available periods on each of `dates`, in the order of `PERIODS`. */
export async function getAvailablePeriodsByDate(
  db: Database,
  officeId: string,
  dates: string[],
  ignoredBookingId?: string,
): Promise<Map<string, Period[]>> {
  const periodsByDate = new Map(dates.map((date): [string, Period[]] => [date, []]));
  const distinctDates = [...periodsByDate.keys()];
  const rows = await listPeriodAvailabilities(db, [officeId], distinctDates, ignoredBookingId);
  for (const { period, availableDates } of rows) {
    for (const date of availableDates) periodsByDate.get(date)?.push(period);
  }
  return periodsByDate;
}

/** The elements of `slots` that are unpriced, occupied or closed. */
export async function findUnavailableSlots(
  db: Database,
  officeId: string,
  slots: readonly Slot[],
  ignoredBookingId?: string,
): Promise<Slot[]> {
  const dates = slots.map((slot) => slot.date);
  const periodsByDate = await getAvailablePeriodsByDate(db, officeId, dates, ignoredBookingId);
  return slots.filter(({ date, period }) => !periodsByDate.get(date)?.includes(period));
}
