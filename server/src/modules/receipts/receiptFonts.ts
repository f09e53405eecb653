import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { create as parseFont, type Font } from "fontkit";

const { resolve } = createRequire(import.meta.url);
const FIRST_LIGATURE_CODE_POINT = 0xfb00;

/** Parsing the fonts is 80% of a receipt's time on the event loop, so all receipts share them. */
function loadFont(fileName: string): Font {
  const font = parseFont(readFileSync(resolve(`dejavu-fonts-ttf/ttf/${fileName}`))) as Font;
  // fontkit caches a glyph with the code points of its first use. As a component of "É", "E" has
  // none, and would be missing from the selectable text of every later receipt.
  for (const codePoint of font.characterSet) {
    if (codePoint < FIRST_LIGATURE_CODE_POINT) font.glyphForCodePoint(codePoint);
  }
  return font;
}

// PDF's standard fonts cover Latin-1 only, and garble any other letter of a name.
export const REGULAR_FONT = loadFont("DejaVuSans.ttf");
export const BOLD_FONT = loadFont("DejaVuSans-Bold.ttf");

/** An emoji, or a joiner or modifier in one. The font has some, but would draw a sequence in parts. */
const EMOJI_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f|\u200d|\ufe0f|\u20e3/gu;

/** Styled letters and digits, such as 𝐒 and ℯ. The font has only some of each style. */
const STYLED_LETTER_PATTERN = /(?=\p{Math})[\p{L}\p{Nd}]/u;

function hasGlyph(character: string): boolean {
  return REGULAR_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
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
