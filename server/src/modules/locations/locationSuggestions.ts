import type { CityQuery, LocationSuggestion } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { suggestCities } from "./citySuggestions";
import { findNeighbourhoods } from "./neighbourhoods";

/** An exact name ranks first, then a location that has offices or is a capital. */
function getScore(isExact = false, isProminent = false): number {
  return (isExact ? 2 : 0) + (isProminent ? 1 : 0);
}

/** Cities and neighbourhoods. At an equal score, cities come first. */
export async function suggestLocations(
  db: Database,
  query: CityQuery,
): Promise<LocationSuggestion[]> {
  const [cities, neighbourhoods] = await Promise.all([
    suggestCities(db, query),
    findNeighbourhoods(db, query.q, query.uf, query.limit),
  ]);
  const suggestions = [
    ...cities.map(({ name, uf, isExact, isCapital, hasOffices }) => ({
      city: name,
      uf,
      neighbourhood: null,
      score: getScore(isExact, isCapital || hasOffices),
    })),
    ...neighbourhoods.map((match) => ({ ...match, score: getScore(match.isExact, true) })),
  ];
  return suggestions.sort((left, right) => right.score - left.score).slice(0, query.limit);
}
