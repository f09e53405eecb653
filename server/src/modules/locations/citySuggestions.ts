import type { CityQuery } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import { findCitiesByName, type City } from "./cities";
import { listAliasMatches, listNearMatches, listPartialMatches } from "./cityMatches";

export interface CityMatch extends City {
  isExact?: boolean;
  /** Not read for an alias or a similar name. */
  hasOffices?: boolean;
}

/** The first `limit` of `cityCodes` that have a published office. */
async function findCityCodesWithOffices(
  db: Database,
  cityCodes: number[],
  limit: number,
): Promise<Set<number>> {
  const rows = await db
    .selectFrom(sql<{ code: number }>`unnest(${cityCodes}::integer[])`.as("code"))
    // One index probe per city. `order by` selects the B-tree on city_code: the GiST index, which
    // has that column too, is 100 times slower.
    .crossJoinLateral(
      sql`(
        select from offices where city_code = code and status = 'published'
        order by rating_score limit 1
      )`.as("office"),
    )
    .select("code")
    .limit(limit)
    .execute();
  return new Set(rows.map(({ code }) => code));
}

function getScore({ isExact, isCapital, hasOffices }: CityMatch): number {
  return (isExact ? 4 : 0) + (isCapital ? 2 : 0) + (hasOffices ? 1 : 0);
}

/** Ranks exact matches first, then capitals, then cities that have a published office. */
async function rankNameMatches(db: Database, { q, uf, limit }: CityQuery): Promise<CityMatch[]> {
  const exactMatches = findCitiesByName(q, uf);
  const partialMatches = listPartialMatches(q, uf);
  const leadingCities = new Set([
    ...exactMatches,
    ...partialMatches.filter((city) => city.isCapital),
  ]);
  // For an empty q the capitals fill the page, which saves ranking the whole table.
  const cities = [
    ...(leadingCities.size >= limit
      ? leadingCities
      : new Set([...leadingCities, ...partialMatches])),
  ];

  const cityCodes = cities.map((city) => city.ibgeCode);
  const codesWithOffices = await findCityCodesWithOffices(db, cityCodes, limit);
  return cities
    .map((city) => ({
      isExact: exactMatches.includes(city),
      hasOffices: codesWithOffices.has(city.ibgeCode),
      ...city,
    }))
    .sort((left, right) => getScore(right) - getScore(left))
    .slice(0, limit);
}

/** Cities whose name contains `q`, then those with such an alias, then those with a similar name. */
export async function suggestCities(db: Database, query: CityQuery): Promise<CityMatch[]> {
  const { q, uf, limit } = query;
  const matches = await rankNameMatches(db, query);
  if (matches.length === limit) return matches;

  const nearMatches = matches[0]?.isExact ? [] : listNearMatches(q, uf);
  const otherCities = [...new Set([...listAliasMatches(q, uf), ...nearMatches])].filter(
    (city) => !matches.some((match) => match.ibgeCode === city.ibgeCode),
  );
  return [...matches, ...otherCities].slice(0, limit);
}
