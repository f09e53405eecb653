import { BOOKING_WINDOW_DAYS, type Period, type SearchFilters } from "@meumocho/contracts";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";

import type { DB } from "../../db/schema";
import { selectAvailableSlots, selectScheduledPeriods } from "../availability/availableSlots";
import { getBookingWindow, listDatesInWindow } from "../availability/bookingWindow";
import { findCitiesByName } from "../locations/cities";
import { hasRow } from "./hasRow";

type Condition = Expression<SqlBool>;

const WESTERNMOST_TIME_ZONE = "America/Rio_Branco";
const EASTERNMOST_TIME_ZONE = "America/Noronha";

function hasAvailableSlot({ date, endDate, period }: SearchFilters, now: Date): Condition {
  const { firstDate } = getBookingWindow(now, WESTERNMOST_TIME_ZONE);
  const { lastDate } = getBookingWindow(now, EASTERNMOST_TIME_ZONE);
  const startDate = date ?? firstDate;
  const dates = listDatesInWindow({ firstDate, lastDate }, startDate, endDate ?? startDate);
  if (dates.length === 0) return sql`false`;

  // Around midnight, `dates` can reach one day past either end of an office's own window.
  const officeToday = sql`(${now}::timestamptz at time zone offices.time_zone)::date`;
  return hasRow(sql`
    ${selectAvailableSlots(dates)} as slots
    where slots.date - ${officeToday} not in (0, ${BOOKING_WINDOW_DAYS + 1})
      ${period ? sql`and slots.period = ${period}` : sql``}`);
}

function hasScheduledPeriod(period: Period): Condition {
  return hasRow(sql`${selectScheduledPeriods()} as periods where periods.period = ${period}`);
}

/** Runs subqueries for each office that it is applied to. */
export function buildAvailabilityCondition(filters: SearchFilters, now: Date): Condition {
  if (filters.date || filters.endDate) return hasAvailableSlot(filters, now);
  return filters.period ? hasScheduledPeriod(filters.period) : sql`true`;
}

/** The filters on the columns of `offices`, which indexes serve. */
export function buildColumnConditions(filters: SearchFilters): Condition {
  const { uf, city, equipment, north, south, east, west } = filters;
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

  return eb.and(conditions);
}
