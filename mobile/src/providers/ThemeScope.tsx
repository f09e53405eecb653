import { vars } from "nativewind";
import { use, type ReactNode } from "react";
import { View } from "react-native";

import { COLORS } from "@/tokens/colors";

import { ColorSchemeContext } from "./ColorSchemeContext";

/** Sets the variables behind the colour classes. It is the root view of the app and of each Modal. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = use(ColorSchemeContext);
  return (
    <View className="flex-1" style={vars(COLORS[colorScheme])}>
      {children}
    </View>
  );
}
