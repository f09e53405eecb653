import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/tokens/metrics";

/** Page padding for scrolling content, whose end stays clear of the home indicator. */
export function useScrollContentStyle(gap: number, bottomOffset = 0): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.item,
    paddingBottom: SPACING.section + insets.bottom + bottomOffset,
  };
}
