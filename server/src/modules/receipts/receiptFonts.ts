import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { create as parseFont, type Font } from "fontkit";

// PDF's standard fonts cover Latin-1 only, and garble any other letter of a name.
const { resolve } = createRequire(import.meta.url);
export const REGULAR_FONT = resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf");
export const BOLD_FONT = resolve("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf");

const regularFont = parseFont(readFileSync(REGULAR_FONT)) as Font;

/** An emoji, or a joiner or modifier in one. The font has some, but would draw a sequence in parts. */
const EMOJI_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f|\u200d|\ufe0f|\u20e3/gu;

/** Styled letters and digits, such as 𝐒 and ℯ. The font has only some of each style. */
const STYLED_LETTER_PATTERN = /(?=\p{Math})[\p{L}\p{Nd}]/u;

function hasGlyph(character: string): boolean {
  return regularFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function toPrintableCharacter(character: string): string {
  if (hasGlyph(character) && !STYLED_LETTER_PATTERN.test(character)) return character;

  // NFKC maps decorative letters to plain ones. On the whole text, it would also turn º into o.
  const plainText = character.normalize("NFKC");
  if ([...plainText].every(hasGlyph)) return plainText;
  return /\p{L}/u.test(character) ? "?" : "";
}

/** Removes emoji, and replaces each character for which `REGULAR_FONT` would draw a box. */
export function toPrintableText(text: string): string {
  return text
    .replace(EMOJI_PATTERN, "")
    .split("\n")
    .map((line) => Array.from(line, toPrintableCharacter).join("").replace(/ +/g, " ").trim())
    .join("\n");
}
