import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";

export function OfficeSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="mx-4 gap-3 border-t border-divider py-6">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
