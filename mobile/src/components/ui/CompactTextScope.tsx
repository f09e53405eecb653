import { createContext, type ReactNode } from "react";

/** The default `maxFontSizeMultiplier` of Text. */
export const MaxFontScaleContext = createContext(2);

/** Limits the font scale in a region that does not scroll, so that it leaves room for the content. */
export function CompactTextScope({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={1.3}>{children}</MaxFontScaleContext>;
}
