// Suggestions come only from the street table, because office addresses are private.
import { parseCep, type AddressQuery, type AddressSuggestion } from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { createValidationError } from "../../http/problem";
import { findCityByCode, resolveCity } from "./cities";
import { listCandidateNames } from "./streetNames";
import { findStreetsByCep, findStreetsByName, type StreetRow } from "./streets";

const INCOMPLETE_CEP = /^(?:cep:?)?[\d .-]*$/i;

async function findStreets(
  db: Database,
  { q, city, uf, limit }: AddressQuery,
): Promise<StreetRow[]> {
  const cep = parseCep(q);
  if (cep.success) return findStreetsByCep(db, cep.value, limit);

  if (city === null) {
    if (INCOMPLETE_CEP.test(q)) return [];
    throw createValidationError([{ field: "city", code: "required" }]);
  }

  const { ibgeCode } = resolveCity(city, uf);
  const rowsById = new Map<number, StreetRow>();
  for (const streetName of listCandidateNames(q)) {
    const rows = await findStreetsByName(db, ibgeCode, streetName, limit);
    for (const row of rows) rowsById.set(row.id, row);
    if (rowsById.size >= limit) break;
  }
  return [...rowsById.values()].slice(0, limit);
}

export async function suggestAddresses(
  db: Database,
  query: AddressQuery,
): Promise<AddressSuggestion[]> {
  const rows = await findStreets(db, query);
  return rows.map(({ cityCode, name, neighbourhood, cep, lat, lng }) => {
    const city = findCityByCode(cityCode);
    if (!city) throw new Error(`streets.city_code ${cityCode} is not in the city table`);
    return { street: name, neighbourhood, cep, city: city.name, uf: city.uf, lat, lng };
  });
}
