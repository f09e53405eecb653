import { readFileSync } from "node:fs";

import { parseUf, toSearchText, UF_NAMES, UFS, ufSchema, type Uf } from "@meumocho/contracts";
import { parse } from "csv-parse/sync";
import { z } from "zod";

import { groupBy } from "../../groupBy";
import { createValidationError } from "../../http/problem";
import { BRASILIA_CODE, FEDERAL_DISTRICT_REGIONS } from "./cityAliases";
import { expandTitle, splitNameWords } from "./nameWords";

const cityRowSchema = z.object({
  ibgeCode: z.coerce.number(),
  name: z.string(),
  uf: ufSchema,
  timeZone: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  /** `lat` and `lng` are the middle of the state, because the city's own centre is unknown. */
  isStateCentre: z.stringbool(),
  isCapital: z.stringbool(),
});

export type City = z.output<typeof cityRowSchema>;

const CITY_TABLE_URL = new URL("../../../data/cities.csv", import.meta.url);

export const CITIES: readonly City[] = z
  .array(cityRowSchema)
  .parse(parse(readFileSync(CITY_TABLE_URL), { columns: true }));

/** Equal for the spellings of one name: `Sta. Bárbara do Oeste` and `Santa Barbara dOeste`. */
export function toCityKey(name: string): string {
  return splitNameWords(name).map(expandTitle).join("").replace("dooeste", "doeste");
}

const citiesByCode = new Map(CITIES.map((city) => [city.ibgeCode, city]));
const citiesByKey = groupBy(CITIES, (city) => toCityKey(city.name));
const federalDistrictRegionKeys = new Set(FEDERAL_DISTRICT_REGIONS.map(toCityKey));

const UF_PATTERN = [...UFS, ...Object.values(UF_NAMES)].map(toSearchText).join("|");
const UF_SUFFIX_PATTERN = new RegExp(`^(.+?) (${UF_PATTERN})(?: bra[sz]il)?$`);

/** Reads `Campinas/SP` or `Campinas, São Paulo, Brasil`. Null if `cityText` does not end in a UF. */
export function splitUfSuffix(cityText: string): { name: string; uf: Uf } | null {
  const [, name = "", ufText = ""] = UF_SUFFIX_PATTERN.exec(toSearchText(cityText)) ?? [];
  const uf = parseUf(ufText);
  return uf.success ? { name, uf: uf.value } : null;
}

function listHomonyms(name: string, uf: Uf | null): City[] {
  const key = toCityKey(name);
  // Only with the UF: Taguatinga, Guará and other regions are also municipalities elsewhere.
  if (uf === "DF" && federalDistrictRegionKeys.has(key)) {
    return CITIES.filter((city) => city.ibgeCode === BRASILIA_CODE);
  }
  return (citiesByKey.get(key) ?? []).filter((city) => uf === null || city.uf === uf);
}

/** Cities whose whole name is `cityText`. A UF at the end of `cityText` must agree with `uf`. */
export function findCitiesByName(cityText: string, uf: Uf | null): City[] {
  const suffixed = splitUfSuffix(cityText);
  const isSuffixAllowed = suffixed !== null && (uf === null || uf === suffixed.uf);
  const cities = isSuffixAllowed ? listHomonyms(suffixed.name, suffixed.uf) : [];
  // A state's name can also be part of the city's, as in Conceição do Pará, MG.
  return cities.length > 0 ? cities : listHomonyms(cityText, uf);
}

export function findCityByCode(ibgeCode: number): City | undefined {
  return citiesByCode.get(ibgeCode);
}

/** Throws a validation error on the field `city` unless exactly one city matches. */
export function resolveCity(cityText: string, uf: Uf | null): City {
  const [city, ...otherCities] = findCitiesByName(cityText, uf);
  if (city && otherCities.length === 0) return city;
  throw createValidationError([{ field: "city", code: city ? "city_ambiguous" : "city_unknown" }]);
}
