// react-native-web ignores the phone's text size setting and the props that limit it. This module
// applies both to the rendered elements, for the screenshots.
import type { TextProps } from "react-native";

/** react-native-web sets `dir` on every Text and TextInput, and renders a nested Text as a span. */
const TEXT_SELECTOR = "[dir=auto], [dir=auto] span";
const MIN_FITTED_FONT_SIZE = 4;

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

function shrinkFontToFit(element: HTMLElement): void {
  let fontSize = parseFloat(element.style.fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 0.5;
    element.style.fontSize = `${fontSize}px`;
  }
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
  for (const { element } of texts) {
    if (getTextProps(element).adjustsFontSizeToFit) shrinkFontToFit(element);
  }
}
