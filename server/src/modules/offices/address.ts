import type { OfficeChanges } from "@meumocho/contracts";

import type { OfficeRow } from "../../db/locks";
import { createValidationError } from "../../http/problem";
import { findCitiesByName, resolveCity } from "../locations/cities";
import { isInBrazil, snapToPrivacyGrid } from "./geography";

const STREET_COLUMNS = ["street", "number", "complement", "neighbourhood", "cep"] as const;
const CITY_COLUMNS = ["cityCode", "city", "uf", "timeZone"] as const;
const PIN_COLUMNS = ["lat", "lng", "approximateLat", "approximateLng"] as const;
const ADDRESS_COLUMNS = [...STREET_COLUMNS, ...CITY_COLUMNS, ...PIN_COLUMNS];

type CityColumns = Pick<OfficeRow, (typeof CITY_COLUMNS)[number]>;
type PinColumns = Pick<OfficeRow, (typeof PIN_COLUMNS)[number]>;
export type Address = Pick<OfficeRow, (typeof ADDRESS_COLUMNS)[number]>;

const EMPTY_CITY: CityColumns = { cityCode: null, city: null, uf: null, timeZone: null };
const EMPTY_PIN: PinColumns = { lat: null, lng: null, approximateLat: null, approximateLng: null };

export const EMPTY_ADDRESS: Address = {
  street: null,
  number: null,
  complement: null,
  neighbourhood: null,
  cep: null,
  ...EMPTY_CITY,
  ...EMPTY_PIN,
};

function applyCityChanges(current: CityColumns, changes: OfficeChanges): CityColumns {
  const { city: cityText = current.city, uf = current.uf } = changes;
  if (cityText === null) return { ...EMPTY_CITY, uf };

  // The stored `uf` selects among cities of the same name, and is ignored if it has no such city.
  const isInStoredUf = findCitiesByName(cityText, current.uf).length > 0;
  const city = resolveCity(cityText, changes.uf ?? (isInStoredUf ? current.uf : null));
  return { cityCode: city.ibgeCode, city: city.name, uf: city.uf, timeZone: city.timeZone };
}

function toPinColumns({ lat = null, lng = null }: OfficeChanges): PinColumns {
  if (lat === null || lng === null) return EMPTY_PIN;
  return {
    lat,
    lng,
    approximateLat: snapToPrivacyGrid(lat),
    approximateLng: snapToPrivacyGrid(lng),
  };
}

function assertPinInBrazil({ lat = null, lng = null }: OfficeChanges): void {
  if (lat === null || lng === null || isInBrazil({ lat, lng })) return;
  throw createValidationError([{ field: "lat", code: "pin_outside_brazil" }]);
}

function isReplaced<Value>(oldValue: Value | null, newValue: Value | null): boolean {
  return oldValue !== null && newValue !== oldValue;
}

/**
 * A new street, number or city clears the pin, and a replaced street or city clears the CEP,
 * unless `changes` has the new value.
 */
export function applyAddressChanges(current: Address, changes: OfficeChanges): Address {
  assertPinInBrazil(changes);
  const { street, number, complement, neighbourhood } = { ...current, ...changes };
  const city = applyCityChanges(current, changes);
  const isCepStale =
    isReplaced(current.street, street) || isReplaced(current.cityCode, city.cityCode);
  const { cep = isCepStale ? null : current.cep } = changes;
  const hasMoved =
    street !== current.street || number !== current.number || city.cityCode !== current.cityCode;
  const pin = toPinColumns(hasMoved || changes.lat !== undefined ? changes : current);
  return { street, number, complement, neighbourhood, cep, ...city, ...pin };
}

export function isSameAddress(first: Address, second: Address): boolean {
  return ADDRESS_COLUMNS.every((column) => first[column] === second[column]);
}
