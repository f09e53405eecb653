// Pasting from a contact card or a chat brings direction marks and zero-width spaces along.
const FORMAT_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Composes accents, drops invisible format characters, converts CRLF to LF and trims. */
export function normalizeText(text: string): string {
  return text.normalize("NFC").replace(FORMAT_CHARACTERS, "").replace(/\r\n?/g, "\n").trim();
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

/** True for control characters other than tab and line feed, and for lone surrogates. */
export function hasInvalidCharacters(text: string): boolean {
  return Array.from(text).some((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const isControl = codePoint < 0x20 && character !== "\n" && character !== "\t";
    return isControl || (codePoint >= 0xd800 && codePoint <= 0xdfff);
  });
}
