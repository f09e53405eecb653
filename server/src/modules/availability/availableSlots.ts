import { PERIODS, type Period, type Slot } from "@meumocho/contracts";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import type { Database } from "../../db/database";
import { getHolidayName } from "./holidays";

/** True if the weekly schedule closes any base period of `prices.period` on `weekday`. */
function isClosedBySchedule(weekday: RawBuilder<number>): RawBuilder<SqlBool> {
  const prefix = sql`${weekday}::text`;
  return sql`offices.closed_weekly_periods && case prices.period
    when 'full_day'
      then array[${prefix} || ':morning', ${prefix} || ':afternoon', ${prefix} || ':evening']
    else array[${prefix} || ':' || prices.period]
  end`;
}

/**
 * The one definition of availability, for both calendars, search and booking: a slot has a price,
 * and none of its base periods is closed or occupied. The booking window is the caller's concern.
 *
 * This is a subquery of the available slots on `dates`, for the enclosing query's `offices` row.
 */
export function selectAvailableSlots(dates: string[]): RawBuilder<Slot> {
  const holidays = dates.filter((date) => getHolidayName(date) !== null);
  // `offset 0` keeps `not exists` an index lookup. As a join, it reads all of an office's occupancies.
  return sql`(
    select days.date, prices.period
    from unnest(${dates}::date[]) as days (date)
    join period_prices as prices on prices.office_id = offices.id
    where not (offices.closed_on_holidays and days.date = any (${holidays}::date[]))
      and not ${isClosedBySchedule(sql`date_part('isodow', days.date)::integer`)}
      and not exists (
        select from slot_occupancies as occupancies
        where occupancies.office_id = offices.id
          and occupancies.date = days.date
          and prices.period in (occupancies.period, 'full_day')
        offset 0
      )
  )`;
}

/** A subquery of the periods that the `offices` row has priced, once per weekday that is open. */
export function selectScheduledPeriods(): RawBuilder<{ period: Period }> {
  return sql`(
    select prices.period
    from generate_series(1, 7) as weekday
    join period_prices as prices on prices.office_id = offices.id
    where not ${isClosedBySchedule(sql`weekday`)}
  )`;
}

/** The office's available periods on each of `dates`, in the order of `PERIODS`. */
export async function getAvailablePeriodsByDate(
  db: Database,
  officeId: string,
  dates: string[],
): Promise<Map<string, Period[]>> {
  // One row per period: 4 rows decode much faster than the 720 slots of a booking window.
  const rows = await db
    .selectFrom("offices")
    .crossJoinLateral(selectAvailableSlots(dates).as("slots"))
    .select(["slots.period", sql<string[]>`json_agg(slots.date)`.as("dates")])
    .where("offices.id", "=", officeId)
    .groupBy("slots.period")
    .execute();
  const datesByPeriod = new Map(rows.map((row) => [row.period, new Set(row.dates)]));
  return new Map(
    dates.map((date) => [date, PERIODS.filter((period) => datesByPeriod.get(period)?.has(date))]),
  );
}

/** The elements of `slots` that are unpriced, occupied, or closed by the schedule or a holiday. */
export async function findUnavailableSlots(
  db: Database,
  officeId: string,
  slots: readonly Slot[],
): Promise<Slot[]> {
  const dates = slots.map((slot) => slot.date);
  const periodsByDate = await getAvailablePeriodsByDate(db, officeId, dates);
  return slots.filter(({ date, period }) => !periodsByDate.get(date)?.includes(period));
}
