import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";
import { PixelRatio, Platform, View } from "react-native";

import { ICONS, type IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/ui/useTheme";
import type { ColorName } from "@/tokens/colors";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or the control around it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { sf, material } = ICONS[name];
  // Android draws a symbol as text, which a large font setting would push out of its box.
  const glyphSize = Platform.OS === "android" ? size / PixelRatio.getFontScale() : size;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sf, android: material, web: material }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
