import { convertNumberToWords } from "@brazilian-utils/brazilian-utils/convert-number-to-words";
import { toSearchText } from "@meumocho/contracts";

import { expandTitle, isConnective, splitNameWords } from "./nameWords";

const STREET_TYPE_ABBREVIATIONS = {
  alameda: ["al"],
  avenida: ["av", "ave", "avda"],
  beco: ["bc"],
  estrada: ["est", "estr"],
  ladeira: ["ld", "lad"],
  largo: ["lg", "lgo"],
  passagem: ["psg", "pass"],
  praca: ["pc", "pca", "pr"],
  quadra: ["q", "qd"],
  rodovia: ["rod"],
  rua: ["r"],
  servidao: ["serv", "srv"],
  travessa: ["tv", "tr", "trav"],
  viaduto: ["vd"],
  viela: [],
  vila: ["vl"],
};

const STREET_TYPES = new Map(
  Object.entries(STREET_TYPE_ABBREVIATIONS).flatMap(([streetType, abbreviations]) =>
    [streetType, ...abbreviations].map((word) => [word, streetType] as const),
  ),
);

// Streets named after a date are written "25 de Março", "Vinte e Cinco de Março" or "XV de Novembro".
const DAY_SPELLINGS = Array.from({ length: 31 }, (_, index): [string, string] => {
  const words = splitNameWords(convertNumberToWords(index + 1));
  return [String(index + 1), words.filter((word) => !isConnective(word)).join(" ")];
});

const CANONICAL_SPELLINGS = new Map([
  ...DAY_SPELLINGS,
  ...Object.entries({
    "1o": "um",
    primeiro: "um",
    ii: "dois",
    xv: "quinze",
    catorze: "quatorze",
    luiz: "luis",
    manoel: "manuel",
    moraes: "morais",
    ruy: "rui",
    souza: "sousa",
  }),
]);

export interface StreetName {
  /** Spelled out, such as `avenida`. Empty if the name does not start with a known type. */
  streetType: string;
  /** The search words after the type. */
  words: string[];
}

export function expandStreetType(word: string): string {
  return STREET_TYPES.get(word) ?? word;
}

/** A single word is never parsed as `streetType`: "al" may be a prefix of Alvorada. */
export function parseStreetName(text: string): StreetName {
  // "BR040" and "BR-40" have the same words.
  const words = splitNameWords(toSearchText(text).replace(/(?<=[a-z])(?=\d)/g, " ")).map((word) =>
    word.replace(/^0+(?=\d)/, ""),
  );
  const streetType = STREET_TYPES.get(words[0] ?? "");
  return streetType && words.length > 1
    ? { streetType, words: words.slice(1) }
    : { streetType: "", words };
}

/** `dr` is `doutor`, `souza` is `sousa`, and `25` is `vinte`, `cinco`. */
export function toCanonicalWords(word: string): string[] {
  return (CANONICAL_SPELLINGS.get(word) ?? expandTitle(word)).split(" ");
}

/** Equal for the spellings of one name. A last word is never a connective: Rua D, Bloco E. */
export function toNameKey({ words }: StreetName): string {
  return words
    .filter((word, index) => !isConnective(word) || index === words.length - 1)
    .flatMap(toCanonicalWords)
    .join(" ");
}

const ADDRESS_TAIL = /(?:,| [-–] | s\/?n[º°o]?(?!\p{L})).*/iu;
const NUMBER_LABEL = / (?:n[º°o]?|n\.º|n[uú]m|n[uú]mero|km)\.? ?(?=\d)/gi;

/**
 * The street names that a typed address may mean, longest first. A number after the first word is
 * part of the name in "SQN 405 Bloco H", and starts the house number in "Av. Paulista 1000 sala 5".
 */
export function listCandidateNames(addressText: string): StreetName[] {
  const { streetType, words } = parseStreetName(
    addressText.replace(ADDRESS_TAIL, "").replace(NUMBER_LABEL, " "),
  );
  if (words.length === 0) return [];

  const numberIndexes = words.flatMap((word, index) =>
    index > 0 && /^\d/.test(word) ? index : [],
  );
  const wordCounts = [words.length, ...numberIndexes.slice(0, 3).reverse()];
  return wordCounts.map((wordCount) => ({ streetType, words: words.slice(0, wordCount) }));
}
