import type { Uf } from "@meumocho/contracts";
import { distance } from "fastest-levenshtein";

import { CITIES, findCityByCode, splitUfSuffix, toCityKey, type City } from "./cities";
import { BRASILIA_CODE, CITY_NICKNAMES, FEDERAL_DISTRICT_REGIONS } from "./cityAliases";
import { expandTitle, isConnective, splitNameWords } from "./nameWords";

// Shorter input matches only the start of a name: "d" would otherwise match every "de" and "do".
const MIN_INNER_MATCH_LENGTH = 3;
const MIN_INEXACT_MATCH_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const INCOMPLETE_UF_SUFFIX = /(?:[/,(]| -) ?[a-z]$/i;

/** The key without connectives, which are often omitted or confused: `saojoseriopreto`. */
function toShortKey(name: string): string {
  return splitNameWords(name)
    .filter((word) => !isConnective(word))
    .map(expandTitle)
    .join("");
}

/** In alphabetical order. `innerKeys` holds the name from each later word on, each after a space. */
const searchEntries = CITIES.map((city) => {
  const words = splitNameWords(city.name).map(expandTitle);
  const innerKeys = words.slice(1).map((_, index) => ` ${words.slice(index + 1).join("")}`);
  return {
    city,
    key: words.join(""),
    innerKeys: innerKeys.join(""),
    shortKey: toShortKey(city.name),
  };
}).sort((left, right) => left.city.name.localeCompare(right.city.name, "pt-BR"));

/** The entries that have a word with a given first letter. */
const entriesByInitial = new Map(
  [..."abcdefghijklmnopqrstuvwxyz"].map((initial) => [
    initial,
    searchEntries.filter(({ key, innerKeys }) => ` ${key}${innerKeys}`.includes(` ${initial}`)),
  ]),
);

const aliasEntries = [
  ...Object.entries(CITY_NICKNAMES),
  ...FEDERAL_DISTRICT_REGIONS.map((name) => [name, BRASILIA_CODE] as const),
].map(([name, ibgeCode]) => ({ shortKey: toShortKey(name), ibgeCode }));

/** Names that start with `text`, then names in which a later word does. */
export function listPartialMatches(text: string, uf: Uf | null): City[] {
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

/** Cities with a nickname or a region that equals `text`, or starts with it. */
export function listAliasMatches(text: string, uf: Uf | null): City[] {
  const typedKey = toShortKey(text);
  const isPrefixAllowed = typedKey.length >= MIN_INEXACT_MATCH_LENGTH;
  return aliasEntries
    .filter(({ shortKey }) =>
      isPrefixAllowed ? shortKey.startsWith(typedKey) : shortKey === typedKey,
    )
    .flatMap(({ ibgeCode }) => findCityByCode(ibgeCode) ?? [])
    .filter((city) => uf === null || city.uf === uf);
}

/** Names that differ from `text` in their connectives or by one or two edits, fewest edits first. */
export function listNearMatches(text: string, selectedUf: Uf | null): City[] {
  const suffixed = splitUfSuffix(text);
  const isSuffixUsed = suffixed !== null && selectedUf === null;
  const { name, uf } = isSuffixUsed ? suffixed : { name: text, uf: selectedUf };
  const typedKey = toShortKey(name);
  if (typedKey.length < MIN_INEXACT_MATCH_LENGTH) return [];

  const maxEditCount = typedKey.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  function countEdits({ shortKey }: { shortKey: string }): number {
    if (shortKey.startsWith(typedKey)) return 0;
    // The difference in length is a lower bound, and excludes most of the table.
    const lengthDifference = Math.abs(shortKey.length - typedKey.length);
    return lengthDifference > maxEditCount ? Infinity : distance(shortKey, typedKey);
  }
  return searchEntries
    .filter((entry) => (uf === null || entry.city.uf === uf) && countEdits(entry) <= maxEditCount)
    .sort((left, right) => countEdits(left) - countEdits(right))
    .map(({ city }) => city);
}
