// The SQL of search. The inner query sorts the candidates, using only filters that indexes serve.
// The outer query checks each candidate's owner and availability, until the page is full.
//
// The outer `order by` defines the result under any plan. Only the speed depends on the numbered
// planner assumptions, which test/server/search/queryPlans.test.ts checks.
import {
  BOOKING_WINDOW_DAYS,
  type OfficeCard,
  type SearchFilters,
  type SearchSort,
} from "@meumocho/contracts";
import { sql, type RawBuilder, type SqlBool } from "kysely";

import { isOpenOnSomeDate, selectAvailableDates } from "../availability/availableSlots";
import { IS_OWNER_VERIFIED } from "../officeAccess/bookingConditions";
import { hasBlockWithOwner } from "../officeAccess/blockConditions";
import { selectCardColumns, selectLowestPrice, type CardRow } from "./officeCards";
import type { SearchScope } from "./searchScope";

export interface Search extends SearchFilters, SearchScope {
  sort: SearchSort;
  viewerId: string;
  /** The `sortValue` and `id` of the previous page's last row. */
  lastKey: [number, string] | undefined;
  rowCount: number;
  now: Date;
}

type SearchRow = CardRow<OfficeCard> & { chord: number | null; sortValue: number };
type Condition = RawBuilder<SqlBool>;

// Planner assumption 1: a subquery with a limit is not merged into the outer query, and can be
// planned for its first rows. So the outer query reads only as many candidates as the page needs.
const CANDIDATE_LIMIT = Number.MAX_SAFE_INTEGER;

/** Has no row for an unverified owner. It is planned faster than a join, and uses assumption 3. */
const VERIFIED_OWNER = sql`(
  select from users as owners where owners.id = offices.owner_id and ${IS_OWNER_VERIFIED} limit 1
)`;

export function buildSearchQuery(search: Search): RawBuilder<SearchRow> {
  const { selectCandidates, direction } = SORTS[search.sort];
  return sql`
    select
      ${selectCardColumns(search.viewerId)},
      ${selectChord(search)} as chord,
      offices.sort_value
    from (${selectCandidates(search)} limit ${CANDIDATE_LIMIT}) as offices
    cross join lateral ${selectCardPrice(search)} as lowest_price
    cross join lateral ${VERIFIED_OWNER} as owners
    where not ${hasBlockWithOwner(search.viewerId)}
    order by offices.sort_value ${direction}, offices.id ${direction}
    limit ${search.rowCount}`;
}

const SORTS = {
  rating: { selectCandidates: selectByRating, direction: sql`desc` },
  price: { selectCandidates: selectByPrice, direction: sql`asc` },
  distance: { selectCandidates: selectByDistance, direction: sql`asc` },
};

function selectByRating(search: Search): RawBuilder<unknown> {
  return sql`
    select offices.*, rating_score as sort_value
    from offices
    where ${matchesCity(search, "offices")} and ${matchesOffice(search)} and ${hasPriceInLimit(search)}
      and ${followsLastKey(search, sql`(rating_score, id) <`)}
    order by sort_value desc, id desc`;
}

// Planner assumption 2: the GiST index serves an order by distance alone, so `id` is left to the
// outer query, which sorts each group of equal distances incrementally.
function selectByDistance(search: Search): RawBuilder<unknown> {
  return sql`
    select offices.*, ${selectChord(search)} as sort_value
    from offices
    where ${matchesCity(search, "offices")} and ${matchesOffice(search)} and ${hasPriceInLimit(search)}
      and ${followsLastKey(search, sql`(${selectChord(search)}, id) >`)}
    order by sort_value`;
}

/** The card's price depends on the dates, so an office is a candidate once for each of its prices. */
function selectByPrice(search: Search): RawBuilder<unknown> {
  return sql`
    select offices.*, prices.price_cents as sort_value, prices.period as candidate_period
    from period_prices as prices
    join offices on offices.id = prices.office_id
    where ${matchesCity(search, "prices")} and ${matchesOffice(search)} and ${matchesPrice(search)}
      and ${followsLastKey(search, sql`(prices.price_cents, prices.office_id) >`)}
    order by sort_value, offices.id`;
}

/** The candidate's lowest bookable price. It has no row if the candidate is not a result. */
function selectCardPrice(search: Search): RawBuilder<unknown> {
  const lowestPrice = selectLowestPrice(sql`${matchesPrice(search)} and ${isBookable(search)}`);
  if (search.sort !== "price") return lowestPrice;

  // Planner assumption 3: a subquery with `limit 1` is estimated to return its row. As a join
  // condition, this equality would be estimated to keep 0.5% of the candidates, and all be read.
  return sql`(
    select * from ${lowestPrice} as prices where prices.period = offices.candidate_period limit 1
  )`;
}

function isBookable({ dates, now }: Search): Condition {
  if (!dates) return isOpenOnSomeDate(now);
  const officeToday = sql`(${now}::timestamptz at time zone offices.time_zone)::date`;
  return sql`exists (
    select from ${selectAvailableDates(dates)} as days
    where days.date - ${officeToday} between 1 and ${BOOKING_WINDOW_DAYS}
  )`;
}

/** `table` is the one whose index gives the order. */
function matchesCity({ cityCodes, uf }: Search, table: "offices" | "prices"): Condition {
  if (cityCodes) return sql`${sql.table(table)}.city_code in (${sql.join(cityCodes)})`;
  return uf ? sql`${sql.table(table)}.uf = ${uf}` : sql`true`;
}

function matchesOffice(search: Search): Condition {
  const { neighbourhood, equipment, north, south, east, west, bookableRegion } = search;
  const conditions: Condition[] = [sql`offices.status = 'published'`];
  if (neighbourhood) {
    conditions.push(
      sql`offices.neighbourhood_key = to_neighbourhood_key(${neighbourhood})`,
      matchesCity(search, "offices"),
    );
  }
  if (typeof north === "number") {
    conditions.push(
      sql`offices.approximate_lat between ${south} and ${north}`,
      sql`offices.approximate_lng between ${west} and ${east}`,
    );
  }
  if (bookableRegion) {
    conditions.push(
      sql`offices.time_zone = any (${bookableRegion.timeZones})`,
      // Redundant with the time zone condition, but the indexes can filter on longitude.
      sql`offices.approximate_lng between ${bookableRegion.west} and ${bookableRegion.east}`,
    );
  }
  if (equipment?.length) conditions.push(sql`offices.equipment @> ${equipment}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

function matchesPrice({ period, maxPriceCents = null }: Search): Condition {
  const hasPeriod = period ? sql`prices.period = ${period}` : sql`true`;
  const isInLimit =
    maxPriceCents === null ? sql`true` : sql`prices.price_cents <= ${maxPriceCents}`;
  return sql`${hasPeriod} and ${isInLimit}`;
}

/** Redundant with the outer query, but lets a low `maxPriceCents` use the price index. */
function hasPriceInLimit(search: Search): Condition {
  if (typeof search.maxPriceCents !== "number") return sql`true`;
  return sql`exists (
    select from period_prices as prices where prices.office_id = offices.id and ${matchesPrice(search)}
  )`;
}

/** `comparison` is the sort key and the operator, such as `(price, id) >`. */
function followsLastKey({ lastKey }: Search, comparison: RawBuilder<unknown>): Condition {
  return lastKey ? sql`${comparison} (${sql.join(lastKey)})` : sql`true`;
}

/** The straight line from the searched point to the office in the unit sphere. Null without a point. */
function selectChord({ lat = null, lng = null }: Search): RawBuilder<number | null> {
  return sql`(offices.approximate_vector <-> to_unit_vector(${lat}, ${lng}))`;
}
