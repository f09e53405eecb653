import type { OfficeCard, Page, SearchQuery } from "@meumocho/contracts";
import { sql } from "kysely";
import { z } from "zod";

import type { Database } from "../../db/database";
import { decodeCursor, toPage } from "../../http/paging";
import {
  loadCardRows,
  selectListedOffices,
  selectPublishedOffices,
  toOfficeCard,
} from "./officeCards";
import { buildAvailabilityCondition, buildColumnConditions } from "./searchFilters";

export interface SearchRequest {
  viewerId: string;
  query: SearchQuery;
  now: Date;
  origin: string;
}

const EARTH_RADIUS_METERS = 6_371_000;

// A key names its order, so that a cursor of one order is refused in the other.
const ratingKeySchema = z.tuple([z.literal("rating"), z.int32(), z.guid()]);
const distanceKeySchema = z.tuple([z.literal("distance"), z.number().nonnegative(), z.guid()]);

/** `chord` is the straight line between two points of the unit sphere. */
function toMeters(chord: number): number {
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(chord / 2, 1)));
}

async function searchByRating(
  db: Database,
  { viewerId, query, now, origin }: SearchRequest,
): Promise<Page<OfficeCard>> {
  // `offset 0` keeps the costly conditions outside this subquery. They then run on its rows in
  // order, and only until the page is full, also when the plan has to sort.
  let candidates = selectPublishedOffices(db)
    .where(buildColumnConditions(query))
    .orderBy("ratingScore", "desc")
    .orderBy("id", "desc")
    .offset(0);
  const key = decodeCursor(query.cursor, ratingKeySchema);
  if (key) {
    const [, lastScore, lastId] = key;
    candidates = candidates.where(sql<boolean>`(rating_score, id) < (${lastScore}, ${lastId})`);
  }
  // No `order by` here: with one, the planner would not optimise the subquery for its first rows.
  const pageQuery = selectListedOffices(db, viewerId, candidates)
    .select("ratingScore")
    .where(buildAvailabilityCondition(query, now))
    .limit(query.limit + 1);

  const order = sql`rating_score desc, id desc`;
  const rows = await loadCardRows(db, pageQuery, { viewerId, period: query.period, order });
  const page = toPage(rows, query.limit, (row) => ["rating", row.ratingScore, row.id]);
  return { ...page, items: page.items.map((row) => toOfficeCard(row, origin)) };
}

async function searchByDistance(
  db: Database,
  { viewerId, query, now, origin }: SearchRequest,
): Promise<Page<OfficeCard>> {
  const chord = sql<number>`approximate_vector <-> to_unit_vector(${query.lat}, ${query.lng})`;
  // The index orders by distance alone. So the page takes every office that ties with its last
  // one, and the enclosing query breaks the ties by id.
  let pageQuery = selectListedOffices(db, viewerId)
    .select(chord.as("chord"))
    .where(buildColumnConditions(query))
    .where(buildAvailabilityCondition(query, now))
    .orderBy("chord")
    .fetch(query.limit + 1, "with ties");
  const key = decodeCursor(query.cursor, distanceKeySchema);
  if (key) {
    const [, lastChord, lastId] = key;
    pageQuery = pageQuery.where(sql<boolean>`(${chord}, id) > (${lastChord}, ${lastId})`);
  }

  const order = sql`chord, id`;
  const rows = await loadCardRows(db, pageQuery, { viewerId, period: query.period, order });
  const page = toPage(rows, query.limit, (row) => ["distance", row.chord, row.id]);
  return {
    ...page,
    items: page.items.map((row) => toOfficeCard(row, origin, toMeters(row.chord))),
  };
}

export function searchOffices(db: Database, request: SearchRequest): Promise<Page<OfficeCard>> {
  const hasPoint = typeof request.query.lat === "number";
  return hasPoint ? searchByDistance(db, request) : searchByRating(db, request);
}
