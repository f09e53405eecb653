import { use, useEffect, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { CompactTextScope } from "./CompactTextScope";
import { SetFooterHeightContext } from "./Screen";

/** The fixed footer of a stack screen or a sheet, clear of the home indicator. */
export function ActionBar({ className, children, onLayout, ...props }: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const setFooterHeight = use(SetFooterHeightContext);

  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);

  function handleLayout(event: LayoutChangeEvent): void {
    setFooterHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View
      className="border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
      onLayout={handleLayout}
      {...props}
    >
      <View className={mergeClassNames("gap-3 px-4 py-3", className)}>
        <CompactTextScope>{children}</CompactTextScope>
      </View>
    </View>
  );
}
