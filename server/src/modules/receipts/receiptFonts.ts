import { createRequire } from "node:module";

import { openSync, type Font } from "fontkit";

// PDF's standard fonts cover Latin-1 only, and garble any other letter of a name.
const { resolve } = createRequire(import.meta.url);
export const REGULAR_FONT = resolve("dejavu-fonts-ttf/ttf/DejaVuSans.ttf");
export const BOLD_FONT = resolve("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf");

const regularFont = openSync(REGULAR_FONT) as Font;

/** An emoji, or a joiner or modifier in one. The font has some, but would draw a sequence in parts. */
const EMOJI_PATTERN =
  /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f|\u200d|\ufe0f|\u20e3/gu;

function hasGlyph(character: string): boolean {
  return regularFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function toPrintableCharacter(character: string): string {
  if (character === "\n" || hasGlyph(character)) return character;

  // NFKC maps decorative letters to plain ones. On the whole text, it would also turn º into o.
  const plainText = character.normalize("NFKC");
  if ([...plainText].every(hasGlyph)) return plainText;
  return /\p{L}/u.test(character) ? "?" : "";
}

/** Removes emoji, and replaces each character for which `REGULAR_FONT` would draw a box. */
export function toPrintableText(text: string): string {
  return Array.from(text.replace(EMOJI_PATTERN, ""), toPrintableCharacter)
    .join("")
    .split("\n")
    .map((line) => line.replace(/ +/g, " ").trim())
    .join("\n");
}
