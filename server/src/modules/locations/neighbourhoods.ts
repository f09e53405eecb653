import { toSearchText, type Uf } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { findCitiesByName } from "./cities";
import { listPartialMatches } from "./cityMatches";

export interface NeighbourhoodMatch {
  neighbourhood: string;
  city: string;
  uf: Uf;
  isExact: boolean;
}

const MIN_NAME_LENGTH = 2;
// Bounds the cost of a common word such as `jardim`, whose ranking is then approximate.
const MAX_COUNTED_OFFICES = 5000;
// As in `Centro, Campinas` and `Centro - Campinas/SP`.
const CITY_SUFFIX = /(?:,| -)(.*)/;

/**
 * Of the names that up to 20 owners typed for the `matches` row, one in mixed case, with accents
 * and unabbreviated. It has no row if search hides all of those offices.
 */
const BEST_SPELLING = sql`
  select * from (
    select neighbourhood, city, uf
    from offices
    join users as owners on owners.id = offices.owner_id
    where (neighbourhood_key, city_code) = (matches.neighbourhood_key, matches.city_code)
      and ${IS_ACCEPTING_BOOKINGS}
    limit 20
  ) as spellings
  order by
    neighbourhood in (lower(neighbourhood), upper(neighbourhood)),
    octet_length(neighbourhood) desc,
    neighbourhood collate "C"
  limit 1`;

/** The neighbourhoods of published offices with a word that starts with `text`, largest first. */
export async function findNeighbourhoods(
  db: Database,
  text: string,
  uf: Uf | null,
  limit: number,
): Promise<NeighbourhoodMatch[]> {
  const [name = "", cityText = ""] = text.split(CITY_SUFFIX).map((part) => part.trim());
  if (toSearchText(name).length < MIN_NAME_LENGTH) return [];

  const cityCodes = cityText
    ? [...findCitiesByName(cityText, uf), ...listPartialMatches(cityText, uf)].map(
        (city) => city.ibgeCode,
      )
    : null;
  const key = sql`to_neighbourhood_key(${name})`;
  const publishedOffices = sql`
    select neighbourhood_key, city_code from offices
    where status = 'published'
      ${uf ? sql`and uf = ${uf}` : sql``}
      ${cityCodes ? sql`and city_code = any (${cityCodes})` : sql``}`;
  // A key has only letters, digits and spaces, so it needs no escaping in a pattern or a tsquery.
  const isPrefixMatch = sql`neighbourhood_key like ${key} || '%'`;
  const isLaterWordMatch = sql`to_later_words(neighbourhood_key)
    @@ to_tsquery('simple', replace(${key}, ' ', ' <-> ') || ':*')`;

  const { rows } = await sql<NeighbourhoodMatch>`
    select spelling.*, matches.is_exact
    from (
      select neighbourhood_key, city_code, neighbourhood_key = ${key} as is_exact, count(*) as office_count
      from (
        (${publishedOffices} and ${isPrefixMatch} order by neighbourhood_key limit ${MAX_COUNTED_OFFICES})
        union all
        (${publishedOffices} and ${isLaterWordMatch} and not ${isPrefixMatch} limit ${MAX_COUNTED_OFFICES})
      ) as offices
      group by neighbourhood_key, city_code
      order by is_exact desc, office_count desc, neighbourhood_key, city_code
      limit ${limit}
    ) as matches
    cross join lateral (${BEST_SPELLING}) as spelling
    order by is_exact desc, office_count desc, neighbourhood_key, city_code`.execute(db);
  return rows;
}
