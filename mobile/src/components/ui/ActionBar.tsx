import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

/** The fixed footer of a stack screen or a sheet, clear of the home indicator. */
export function ActionBar({ className, children, ...props }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
      {...props}
    >
      <View className={mergeClassNames("gap-3 px-4 py-3", className)}>{children}</View>
    </View>
  );
}
