import { readFileSync } from "node:fs";

import { capitalize } from "@brazilian-utils/brazilian-utils/capitalize";
import { toSearchText, UFS } from "@meumocho/contracts";

// CNEFE has no accents. A word gets those of its entry in the word list, or else of its suffix.
const WORD_LIST_URL = new URL("../../../../data/accented-words.txt", import.meta.url);
const ACCENTED_SUFFIXES =
  "ção ções ão ões ópolis lândia ência êncio ância âncio ário ários ório ônio";

function indexBySearchText(words: string): Map<string, string> {
  return new Map(words.match(/\S+/g)?.map((word) => [toSearchText(word), word]));
}

const accentedWords = indexBySearchText(readFileSync(WORD_LIST_URL, "utf8"));
const accentedSuffixes = indexBySearchText(ACCENTED_SUFFIXES);
const SUFFIX_PATTERN = new RegExp(`\\B(?:${[...accentedSuffixes.keys()].join("|")})$`);

const UPPER_CASE_PATTERNS = [
  new RegExp(`\\b(?:BR|${UFS.join("|")})(?=[ -]?\\d)`, "gi"), // BR 101, MG 341
  /(?<=^| )(?!dr|jr|sr\b)[b-df-hj-np-tv-xz]{2,5}(?= |$)/gi, // Acronyms without a vowel: JK, SQN
  /\b(?:q[ei]|e?qn[a-z]|shi[ns]|shigs)(?= |$)/gi, // Other sectors of Brasília: QI, QNO, SHIS
  /(?<=(?:Rua|Avenida|Quadra|Conjunto|Bloco|Setor) )[aeo](?= )/g, // Quadra A 2
  /(?<= )Vi(?= |$)/g, // The one Roman numeral that `capitalize` reads as a word
  /\b\d+[a-z]\b/gi, // 12A
];

function restoreAccents(word: string): string {
  return (
    accentedWords.get(word) ??
    word.replace(SUFFIX_PATTERN, (suffix) => accentedSuffixes.get(suffix) ?? suffix)
  );
}

/** `PRACA SAO JOAO XXIII` is `Praça São João XXIII`. */
export function toProperCase(name: string): string {
  const accentedName = capitalize(name.toLowerCase().replace(/\p{L}+/gu, restoreAccents))
    // "Marco" and "Se" are also valid without accents, so these depend on the preceding word.
    .replace(/ de Marco$/, " de Março")
    .replace(/(?<=^| da )Se$/i, "Sé");
  return UPPER_CASE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, (match) => match.toUpperCase()),
    accentedName,
  );
}
