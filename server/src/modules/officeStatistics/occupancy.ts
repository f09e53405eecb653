import {
  addDays,
  BASE_PERIODS,
  listDates,
  OCCUPANCY_WINDOW_DAYS,
  type OccupancyRate,
  type OfficeOccupancy,
} from "@meumocho/contracts";
import { sql, type RawBuilder } from "kysely";

import type { Dependencies } from "../../dependencies";
import { BRASILIA_TIME_ZONE, toLocalDate } from "../../time/timeZones";
import { selectAvailableDates } from "../availability/availableSlots";

/**
 * The rate of the enclosing query's `offices` row in the window that starts on `firstDate`. Earlier
 * schedules and prices are not stored, so the current ones decide which past periods were free.
 */
function selectOccupancyRate(firstDate: string): RawBuilder<OccupancyRate> {
  const lastDate = addDays(firstDate, OCCUPANCY_WINDOW_DAYS - 1);
  const freePeriodCount = sql`(
    select count(distinct (days.date, base_period))
    from period_prices as prices
    cross join lateral ${selectAvailableDates(listDates(firstDate, lastDate))} as days
    join unnest(${BASE_PERIODS}::text[]) as base_period on prices.period in (base_period, 'full_day')
    where prices.office_id = offices.id
      and days.date > (offices.created_at at time zone ${BRASILIA_TIME_ZONE})::date
  )`;
  return sql`(
    select json_build_object(
      'bookedPeriodCount', count(*) filter (where bookings.status in ('confirmed', 'completed')),
      'offeredPeriodCount', count(*) + ${freePeriodCount}
    )
    from slot_occupancies as occupancies
    left join bookings on bookings.id = occupancies.booking_id and not is_reschedule_hold
    where occupancies.office_id = offices.id and occupancies.booking_id is not null
      and occupancies.date between ${firstDate} and ${lastDate}
  )`;
}

export function listOfficeOccupancies(
  { clock, db }: Dependencies,
  ownerId: string,
): Promise<OfficeOccupancy[]> {
  const tomorrow = addDays(toLocalDate(clock.now(), BRASILIA_TIME_ZONE), 1);
  return db
    .selectFrom("offices")
    .select([
      "id as officeId",
      selectOccupancyRate(addDays(tomorrow, -OCCUPANCY_WINDOW_DAYS)).as("past"),
      selectOccupancyRate(tomorrow).as("upcoming"),
    ])
    .where("ownerId", "=", ownerId)
    .where("status", "<>", "draft")
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}
