import { use } from "react";

import { ColorSchemeContext } from "@/providers/ColorSchemeContext";
import { COLORS, type Palette } from "@/tokens/colors";

/** Colour values, for the props that take no class name. */
export function useTheme(): { colors: Palette; isDark: boolean } {
  const colorScheme = use(ColorSchemeContext);
  return { colors: COLORS[colorScheme], isDark: colorScheme === "dark" };
}
