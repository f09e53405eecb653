import { sql, type Insertable, type RawBuilder, type Selectable } from "kysely";

import type { Database } from "../../db/database";
import type { Streets } from "../../db/schema";
import { toTsQuery, toTsVector } from "./streetLexemes";
import { parseStreetName, toNameKey, type StreetName } from "./streetNames";

const PROMINENT_STREET_COUNT = 1000;
const INSERT_BATCH_SIZE = 500;

const RESULT_COLUMNS = ["id", "cityCode", "name", "neighbourhood", "cep", "lat", "lng"] as const;

export type StreetRow = Pick<Selectable<Streets>, (typeof RESULT_COLUMNS)[number]>;

export interface NewStreet {
  ibgeCode: number;
  street: string;
  neighbourhood: string;
  cep: string | null;
  lat: number;
  lng: number;
  /** Ranks the street among other matches. The default is 1. */
  addressCount?: number;
}

function toInsertableRow(newStreet: NewStreet, index: number): Insertable<Streets> {
  const { ibgeCode, street, neighbourhood, cep, lat, lng, addressCount = 1 } = newStreet;
  const streetName = parseStreetName(street);
  return {
    cityCode: ibgeCode,
    name: street,
    neighbourhood,
    cep,
    lat,
    lng,
    addressCount,
    isProminent: index < PROMINENT_STREET_COUNT,
    streetType: streetName.streetType,
    nameKey: toNameKey(streetName),
    lexemes: toTsVector(ibgeCode, streetName),
  };
}

/** Pass `streets` in descending order of `addressCount`. Rows that already exist are skipped. */
export async function insertStreets(db: Database, streets: NewStreet[]): Promise<void> {
  for (let offset = 0; offset < streets.length; offset += INSERT_BATCH_SIZE) {
    const batch = streets.slice(offset, offset + INSERT_BATCH_SIZE);
    await db
      .insertInto("streets")
      .values(batch.map((street, index) => toInsertableRow(street, offset + index)))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export function findStreetsByCep(db: Database, cep: string, limit: number): Promise<StreetRow[]> {
  return db
    .selectFrom("streets")
    .select(RESULT_COLUMNS)
    .where("cep", "=", cep)
    .orderBy("addressCount", "desc")
    .orderBy("id")
    .limit(limit)
    .execute();
}

/**
 * Returns exact matches, then prominent ones, then the rest. PostgreSQL skips the later branches
 * once it has `limit` rows. `streetType` only ranks partial matches, because it is often mistyped.
 */
export async function findStreetsByName(
  db: Database,
  cityCode: number,
  streetName: StreetName,
  limit: number,
): Promise<StreetRow[]> {
  const hasType = sql`${streetName.streetType} in ('', street_type)`;
  const isExact = sql`name_key = ${toNameKey(streetName)} and ${hasType}`;
  const isPartial = sql`lexemes @@ ${toTsQuery(cityCode, streetName)}::tsquery and not (${isExact})`;
  const selectBestRows = (condition: RawBuilder<unknown>): RawBuilder<StreetRow> => sql`(
    select id, city_code, name, neighbourhood, cep, lat, lng from streets
    where ${condition}
    order by ${hasType} desc, address_count desc, id
    limit ${limit})`;

  const { rows } = await sql<StreetRow>`
    ${selectBestRows(sql`city_code = ${cityCode} and ${isExact}`)}
    union all ${selectBestRows(sql`is_prominent and ${isPartial}`)}
    union all ${selectBestRows(sql`not is_prominent and ${isPartial}`)}
    limit ${limit}`.execute(db);
  return rows;
}
