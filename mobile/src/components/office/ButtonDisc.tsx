import type { ReactNode } from "react";
import { View } from "react-native";

/** Keeps an icon legible over a photo. */
export function ButtonDisc({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <View className="absolute inset-1 rounded-full bg-card" />
      {children}
    </View>
  );
}
