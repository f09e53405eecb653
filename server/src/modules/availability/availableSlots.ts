import type { Slot } from "@meumocho/contracts";
import { sql, type RawBuilder } from "kysely";

import type { Database } from "../../db/database";
import { getHolidayName } from "./holidays";

/**
 * The one definition of availability, for both calendars, search and booking: a slot has a price,
 * and none of its base periods is closed or occupied. The booking window is the caller's concern.
 *
 * This is a subquery of the available slots on `dates`, for the enclosing query's `offices` row.
 */
export function selectAvailableSlots(dates: string[]): RawBuilder<Slot> {
  const holidays = dates.filter((date) => getHolidayName(date) !== null);
  const weekday = sql`date_part('isodow', days.date)::integer::text`;
  return sql<Slot>`(
    select days.date, prices.period
    from unnest(${dates}::date[]) as days (date)
    join period_prices as prices on prices.office_id = offices.id
    where not (offices.closed_on_holidays and days.date = any (${holidays}::date[]))
      and not offices.closed_weekly_periods && case prices.period
        when 'full_day'
          then array[${weekday} || ':morning', ${weekday} || ':afternoon', ${weekday} || ':evening']
        else array[${weekday} || ':' || prices.period]
      end
      and not exists (
        select from slot_occupancies as occupancies
        where occupancies.office_id = offices.id
          and occupancies.date = days.date
          and prices.period in (occupancies.period, 'full_day')
      )
  )`;
}

export function listAvailableSlots(
  db: Database,
  officeId: string,
  dates: string[],
): Promise<Slot[]> {
  return db
    .selectFrom("offices")
    .crossJoinLateral(selectAvailableSlots(dates).as("slots"))
    .select(["slots.date", "slots.period"])
    .where("offices.id", "=", officeId)
    .execute();
}

/** The elements of `slots` that are unpriced, occupied, or closed by the schedule or a holiday. */
export async function findUnavailableSlots(
  db: Database,
  officeId: string,
  slots: readonly Slot[],
): Promise<Slot[]> {
  const dates = [...new Set(slots.map((slot) => slot.date))];
  const availableSlots = await listAvailableSlots(db, officeId, dates);
  return slots.filter(
    ({ date, period }) =>
      !availableSlots.some((slot) => slot.date === date && slot.period === period),
  );
}
