// Builds tsvector and tsquery literals. Search words are ASCII letters and digits, so none needs quoting.
import { isConnective } from "./nameWords";
import { expandStreetType, toCanonicalWords, type StreetName } from "./streetNames";

// A prefix scans every matching index entry of the city, so the number of prefixes bounds the cost.
const MAX_PREFIX_COUNT = 4;

function toWordLexeme(cityCode: number, word: string): string {
  return `${cityCode}_${word}`;
}

/** Types have their own prefix, so that "Rua R" does not match every Rua. */
function toTypeLexeme(cityCode: number, streetType: string): string {
  return `${cityCode}#${streetType}`;
}

/** Holds each word both as written and in its canonical spelling. */
export function toTsVector(cityCode: number, { streetType, words }: StreetName): string {
  const spellings = [...new Set([...words, ...words.flatMap(toCanonicalWords)])];
  const wordLexemes = spellings.map((word) => toWordLexeme(cityCode, word));
  return [toTypeLexeme(cityCode, streetType), ...wordLexemes].join(" ");
}

/** Matches names that have every typed word in some spelling. The last words can be prefixes. */
export function toTsQuery(cityCode: number, { streetType, words }: StreetName): string {
  const isLoneWord = streetType === "" && words.length === 1;
  const requiredWords = words.every(isConnective)
    ? words
    : words.filter((word) => !isConnective(word));
  const conditions = requiredWords.map((word, index) => {
    const canonicalLexemes = toCanonicalWords(word).map((part) => toWordLexeme(cityCode, part));
    const alternatives = [canonicalLexemes.join(" & ")];
    const isPrefix = index >= requiredWords.length - MAX_PREFIX_COUNT;
    if (isPrefix) alternatives.push(`${toWordLexeme(cityCode, word)}:*`);
    if (isLoneWord) alternatives.push(`${toTypeLexeme(cityCode, expandStreetType(word))}:*`);
    return `(${alternatives.join(" | ")})`;
  });
  return conditions.join(" & ");
}
