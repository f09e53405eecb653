import type { SearchPage, SearchQuery, SearchSort } from "@meumocho/contracts";
import { z } from "zod";

import type { Database } from "../../db/database";
import { decodeCursor, toPage } from "../../http/paging";
import { findCitiesByName } from "../locations/cities";
import { toCard } from "./officeCards";
import { buildSearchQuery } from "./searchQuery";
import { resolveSearchScope } from "./searchScope";

export interface SearchRequest {
  viewerId: string;
  query: SearchQuery;
  now: Date;
  origin: string;
}

const EARTH_RADIUS_METERS = 6_371_000;

/** A key starts with its `sort`, so that the cursor of one order is refused in another. */
const KEY_SCHEMAS: Record<SearchSort, z.ZodType<[SearchSort, number, string]>> = {
  rating: z.tuple([z.literal("rating"), z.int32(), z.guid()]),
  price: z.tuple([z.literal("price"), z.int32(), z.guid()]),
  distance: z.tuple([z.literal("distance"), z.number().nonnegative(), z.guid()]),
};

/** `chord` is the straight line between two points of the unit sphere. */
function toMeters(chord: number): number {
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(chord / 2, 1)));
}

export async function searchOffices(
  db: Database,
  { viewerId, query, now, origin }: SearchRequest,
): Promise<SearchPage> {
  const sort = query.sort ?? (typeof query.lat === "number" ? "distance" : "rating");
  const key = decodeCursor(query.cursor, KEY_SCHEMAS[sort]);

  const cities = query.city ? findCitiesByName(query.city, query.uf ?? null) : null;
  const isCityUnknown = cities?.length === 0;
  const scope = isCityUnknown ? null : resolveSearchScope(query, cities, now);
  if (!scope) return { items: [], nextCursor: null, isCityUnknown };

  const { rows } = await buildSearchQuery({
    viewerId,
    now,
    ...query,
    ...scope,
    sort,
    lastKey: key && [key[1], key[2]],
    rowCount: query.limit + 1,
  }).execute(db);
  const cards = rows.map((row) => toCard(row, origin, row.chord && toMeters(row.chord)));
  return {
    isCityUnknown,
    ...toPage(cards, query.limit, (card) => [sort, card.sortValue, card.id]),
  };
}
