import { BOOKING_WINDOW_DAYS, type Period, type SearchFilters } from "@meumocho/contracts";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";

import type { DB } from "../../db/schema";
import { selectAvailableSlots, selectScheduledPeriods } from "../availability/availableSlots";
import { getBookingWindow, listDatesInWindow } from "../availability/bookingWindow";
import { findCitiesByName } from "../locations/cities";

type Condition = Expression<SqlBool>;

const WESTERNMOST_TIME_ZONE = "America/Rio_Branco";
const EASTERNMOST_TIME_ZONE = "America/Noronha";

// Both subqueries use `limit 1` in place of `exists`, which the planner would try as a join.

function hasAvailableSlot({ date, endDate, period }: SearchFilters, now: Date): Condition {
  const { firstDate } = getBookingWindow(now, WESTERNMOST_TIME_ZONE);
  const { lastDate } = getBookingWindow(now, EASTERNMOST_TIME_ZONE);
  const startDate = date ?? firstDate;
  const dates = listDatesInWindow({ firstDate, lastDate }, startDate, endDate ?? startDate);
  const officeToday = sql`(${now}::timestamptz at time zone offices.time_zone)::date`;
  return sql`(
    select true from ${selectAvailableSlots(dates)} as slots
    where slots.date - ${officeToday} between 1 and ${BOOKING_WINDOW_DAYS}
      ${period ? sql`and slots.period = ${period}` : sql``}
    limit 1
  )`;
}

function hasScheduledPeriod(period: Period): Condition {
  return sql`(
    select true from ${selectScheduledPeriods()} as periods where periods.period = ${period} limit 1
  )`;
}

/** The conditions on `offices` that a match meets. */
export function buildSearchConditions(filters: SearchFilters, now: Date): Condition {
  const { uf, city, date, endDate, period, equipment, north, south, east, west } = filters;
  const eb = expressionBuilder<DB, "offices">();
  const conditions: Condition[] = [];

  if (city) {
    const cityCodes = findCitiesByName(city, uf ?? null).map(({ ibgeCode }) => ibgeCode);
    conditions.push(eb.or(cityCodes.map((cityCode) => eb("cityCode", "=", cityCode))));
  } else if (uf) {
    conditions.push(eb("uf", "=", uf));
  }

  if (typeof north === "number") {
    conditions.push(
      sql`approximate_lat between ${south} and ${north}`,
      sql`approximate_lng between ${west} and ${east}`,
    );
  }

  if (equipment?.length) conditions.push(eb("equipment", "@>", eb.val(equipment)));

  if (date || endDate) conditions.push(hasAvailableSlot(filters, now));
  else if (period) conditions.push(hasScheduledPeriod(period));

  return eb.and(conditions);
}
