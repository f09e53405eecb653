import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** IconButtons, shown at the right. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center pl-4 pr-1.5 pt-2">
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
