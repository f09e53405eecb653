import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-brand-fill px-1">
      <Text variant="caption" color="on-fill" maxFontSizeMultiplier={1.3} className="font-semibold">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
