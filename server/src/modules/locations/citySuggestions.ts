import type { CityQuery, Uf } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import { CITIES, findCitiesByName, toCityKey, type City } from "./cities";
import { expandTitle, splitNameWords } from "./nameWords";

// Shorter input matches only the start of a name: "d" would otherwise match every "de" and "do".
const MIN_INNER_MATCH_LENGTH = 3;

const INCOMPLETE_UF_SUFFIX = /(?:[/,(]| -) ?[a-z]$/i;

/** In alphabetical order. `innerKeys` holds the name from each later word on, each after a space. */
const searchEntries = CITIES.map((city) => {
  const words = splitNameWords(city.name).map(expandTitle);
  const innerKeys = words.slice(1).map((_, index) => ` ${words.slice(index + 1).join("")}`);
  return { city, key: words.join(""), innerKeys: innerKeys.join("") };
}).sort((left, right) => left.city.name.localeCompare(right.city.name, "pt-BR"));

/** The entries that have a word with a given first letter. */
const entriesByInitial = new Map(
  [..."abcdefghijklmnopqrstuvwxyz"].map((initial) => [
    initial,
    searchEntries.filter(({ key, innerKeys }) => ` ${key}${innerKeys}`.includes(` ${initial}`)),
  ]),
);

/** Names that start with `text`, then names in which a later word does. */
function listPartialMatches(text: string, uf: Uf | null): City[] {
  const name = text.replace(INCOMPLETE_UF_SUFFIX, "");
  const words = splitNameWords(name);
  if (words.length === 0 && text !== "") return [];

  // The last word is an abbreviation or is incomplete: "cap" starts Capitão Poço and Capanema.
  const expandedKey = toCityKey(name);
  const incompleteKey = [...words.slice(0, -1).map(expandTitle), ...words.slice(-1)].join("");
  const innerKey = incompleteKey.length >= MIN_INNER_MATCH_LENGTH ? ` ${incompleteKey}` : null;

  const candidates = entriesByInitial.get(incompleteKey.charAt(0)) ?? searchEntries;
  const entries = uf ? candidates.filter(({ city }) => city.uf === uf) : candidates;
  return [
    ...entries.filter(({ key }) => key.startsWith(incompleteKey) || key.startsWith(expandedKey)),
    ...(innerKey ? entries.filter(({ innerKeys }) => innerKeys.includes(innerKey)) : []),
  ].map(({ city }) => city);
}

/** The first `limit` of `cityCodes` that have a published office. */
async function findCityCodesWithOffices(
  db: Database,
  cityCodes: number[],
  limit: number,
): Promise<Set<number>> {
  const rows = await db
    .selectFrom(sql<{ code: number }>`unnest(${cityCodes}::integer[])`.as("code"))
    // One probe a city. The order selects the B-tree on city_code: the GiST index, which has that
    // column too, is 100 times slower.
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

/** Ranks exact matches first, then capitals, then cities that have a published office. */
export async function suggestCities(db: Database, { q, uf, limit }: CityQuery): Promise<City[]> {
  const exactMatches = findCitiesByName(q, uf);
  const partialMatches = listPartialMatches(q, uf);
  const leadingMatches = new Set([
    ...exactMatches,
    ...partialMatches.filter((city) => city.isCapital),
  ]);
  // For an empty q the capitals fill the page, which saves ranking the whole table.
  const matches = [
    ...(leadingMatches.size >= limit
      ? leadingMatches
      : new Set([...leadingMatches, ...partialMatches])),
  ];

  const cityCodes = matches.map((city) => city.ibgeCode);
  const codesWithOffices = await findCityCodesWithOffices(db, cityCodes, limit);
  const getScore = (city: City): number =>
    (exactMatches.includes(city) ? 4 : 0) +
    (city.isCapital ? 2 : 0) +
    (codesWithOffices.has(city.ibgeCode) ? 1 : 0);
  return matches.sort((left, right) => getScore(right) - getScore(left)).slice(0, limit);
}
