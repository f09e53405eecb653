// react-native-web ignores the phone's text size setting and the props that limit it. This module
// applies both to the rendered elements, for the screenshots.
import type { TextProps } from "react-native";

/** react-native-web sets `dir` on every Text and TextInput, and renders a nested Text as a span. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";

interface ReactFiber {
  type: { displayName?: string } | null;
  memoizedProps: TextProps;
  return: ReactFiber | null;
}

const originalStyles = new Map<HTMLElement, { fontSize: string; lineHeight: string }>();

/** Returns the props of the Text or TextInput that rendered `element`. The DOM does not have them. */
function getTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
  let fiber: ReactFiber | null = fiberEntry?.[1] ?? null;
  while (fiber && !["Text", "TextInput"].includes(fiber.type?.displayName ?? "")) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function getMultiplier(element: HTMLElement, fontScale: number): number {
  const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
  const isIcon = element.style.fontFamily.includes("MaterialSymbols");
  return allowFontScaling && !isIcon ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
}

/** Returns the font size at which the single line of `element` fits its width. */
function getFittedFontSize(element: HTMLElement): number {
  const range = document.createRange();
  range.selectNodeContents(element);
  const widthRatio = element.getBoundingClientRect().width / range.getBoundingClientRect().width;
  const fontSize = parseFloat(element.style.fontSize);
  return widthRatio < 1 ? Math.floor(fontSize * widthRatio) : fontSize;
}

export function resetFontScale(): void {
  for (const [element, style] of originalStyles) Object.assign(element.style, style);
  originalStyles.clear();
}

/** Scales the text that is mounted now. Call `resetFontScale` before the app renders again. */
export function applyFontScale(fontScale: number): void {
  resetFontScale();
  // Every size is read before the first is written, because a nested Text inherits its size.
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const { element, fontSize, lineHeight } of texts) {
    const { style } = element;
    const multiplier = getMultiplier(element, fontScale);
    originalStyles.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
    style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    if (lineHeight !== "normal") style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }

  const fittedTexts = texts
    .filter(({ element }) => getTextProps(element).adjustsFontSizeToFit)
    .map(({ element }) => ({ element, fontSize: getFittedFontSize(element) }));
  for (const { element, fontSize } of fittedTexts) element.style.fontSize = `${fontSize}px`;
}
