import type { Language } from "@meumocho/contracts";
import type { Page, ViewportSize } from "playwright-core";

export const ANIMATION_DURATION_MS = 600;
/** Scenes act in this viewport, with unscaled text. A variant applies only during a screenshot. */
export const SCENE_VIEWPORT = { width: 390, height: 844 };

export interface Variant {
  theme: "light" | "dark";
  viewport: ViewportSize;
  fontScale: number;
}

export function formatVariant({ theme, viewport, fontScale }: Variant, language: Language): string {
  const fontScaleSuffix = fontScale === 1 ? "" : `.x${fontScale}`;
  return `${theme}.${language}.${viewport.width}${fontScaleSuffix}`;
}

// dev/preview/fontScale.ts defines both functions. The server's own pages do not have them.
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.theme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate(`globalThis.applyFontScale?.(${variant.fontScale})`);
  // An open sheet animates to its new height.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function resetVariant(page: Page): Promise<void> {
  await page.setViewportSize(SCENE_VIEWPORT);
  await page.evaluate("globalThis.resetFontScale?.()");
}
