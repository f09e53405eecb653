import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/ui/useTheme";

/** Sets the variables behind the colour classes. It is the root view of the app and of each Modal. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="flex-1" style={vars(colors)}>
      {children}
    </View>
  );
}
