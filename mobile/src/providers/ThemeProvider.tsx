import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { usePreferencesStore } from "@/stores/preferencesStore";
import { COLORS } from "@/tokens/colors";

import { ColorSchemeContext } from "./ColorSchemeContext";
import { ThemeScope } from "./ThemeScope";

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = usePreferencesStore((state) => state.theme);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = preference === "system" ? systemColorScheme : preference;

  // Makes the keyboard, the share sheet and other native views follow the preference.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].page);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
