// Pasted text can hold direction marks, zero-width spaces and the placeholder of an inline image.
const FORMAT_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;

// Every Unicode line terminator. Slides and word processors paste a manual line break as U+000B.
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

// Word pastes its list bullets as private-use code points of the Symbol and Wingdings fonts.
const PRIVATE_USE_BULLETS = /[\uf0a7\uf0b7]/g;

// Unicode's stream-safe text format (UAX #15) allows 30 consecutive combining marks.
// The lookbehind keeps the match linear: it starts only at the first mark of a run.
const EXCESS_COMBINING_MARKS = /(?<!\p{M})\p{M}{31}/u;

/**
 * Converts to NFC, whose cost is quadratic in the number of consecutive combining marks. Text with
 * `EXCESS_COMBINING_MARKS` is therefore returned unchanged, and `hasInvalidCharacters` refuses it.
 */
export function composeAccents(text: string): string {
  return EXCESS_COMBINING_MARKS.test(text) ? text : text.normalize("NFC");
}

/** Drops invisible format characters, composes accents, converts line breaks to LF and trims. */
export function normalizeText(text: string): string {
  return composeAccents(text.replace(FORMAT_CHARACTERS, ""))
    .replace(LINE_BREAKS, "\n")
    .replace(PRIVATE_USE_BULLETS, "•")
    .trim();
}

/** `normalizeText`, with every run of whitespace collapsed to one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, " ");
}

/** Counts code points, as zod's `max` and PostgreSQL's `char_length` do. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Lower-case ASCII words separated by single spaces: `São João d'Aliança` is `sao joao d alianca`. */
export function toSearchText(text: string): string {
  return normalizeText(text)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** True for controls other than tab and line feed, lone surrogates and `EXCESS_COMBINING_MARKS`. */
export function hasInvalidCharacters(text: string): boolean {
  if (EXCESS_COMBINING_MARKS.test(text)) return true;
  return Array.from(text).some((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const isControl = codePoint < 0x20 && character !== "\n" && character !== "\t";
    return isControl || (codePoint >= 0xd800 && codePoint <= 0xdfff);
  });
}
