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
 * and none of its base periods is closed or occupied. The caller applies the booking window.
 *
 * A subquery of the available `dates` for the enclosing query's `offices` and `prices` rows.
 * The periods of `ignoredBookingId` count as free, so that a reschedule can overlap them.
 */
export function selectAvailableDates(
  dates: string[],
  ignoredBookingId?: string,
): RawBuilder<{ date: string }> {
  const sortedDates = dates.toSorted();
  const holidays = dates.filter((date) => getHolidayName(date) !== null);
  // With `offset 0` this stays a subquery, so `not in` reads an office's occupancies once and hashes them.
  return sql`(
    select days.date
    from unnest(${dates}::date[]) as days (date)
    where not (offices.closed_on_holidays and days.date = any (${holidays}::date[]))
      and not ${isClosedBySchedule(sql`date_part('isodow', days.date)::integer`)}
      and (days.date, prices.period) not in (
        select occupancies.date, unnest(array[occupancies.period, 'full_day'])
        from slot_occupancies as occupancies
        where occupancies.office_id = offices.id
          and occupancies.date between ${sortedDates[0]} and ${sortedDates.at(-1)}
          ${ignoredBookingId ? sql`and booking_id is distinct from ${ignoredBookingId}` : sql``}
      )
    offset 0
  )`;
}

/** True if the weekly schedule of the `offices` row opens `prices.period` on some weekday. */
export function isScheduled(): RawBuilder<SqlBool> {
  return sql`exists (
    select from generate_series(1, 7) as weekday where not ${isClosedBySchedule(sql`weekday`)}
  )`;
}

/** The office's available periods on each of `dates`, in the order of `PERIODS`. */
export async function getAvailablePeriodsByDate(
  db: Database,
  officeId: string,
  dates: string[],
  ignoredBookingId?: string,
): Promise<Map<string, Period[]>> {
  const slots = await db
    .selectFrom("offices")
    .innerJoin("periodPrices as prices", "prices.officeId", "offices.id")
    .crossJoinLateral(selectAvailableDates(dates, ignoredBookingId).as("days"))
    .select(["days.date", "prices.period"])
    .where("offices.id", "=", officeId)
    .execute();
  const slotKeys = new Set(slots.map(({ date, period }) => `${date} ${period}`));
  return new Map(
    dates.map((date) => [date, PERIODS.filter((period) => slotKeys.has(`${date} ${period}`))]),
  );
}

/** The elements of `slots` that are unpriced, occupied, or closed by the schedule or a holiday. */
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
