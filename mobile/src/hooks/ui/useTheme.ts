import { createContext, use } from "react";

import { COLORS, type ColorScheme, type Palette } from "@/tokens/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** Colour values, for the props that take no class name. */
export function useTheme(): { colors: Palette; isDark: boolean } {
  const colorScheme = use(ColorSchemeContext);
  return { colors: COLORS[colorScheme], isDark: colorScheme === "dark" };
}
