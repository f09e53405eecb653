import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { COLORS } from "@/tokens/colors";
import { TYPE_SCALE } from "@/tokens/metrics";

import type { MapMarker } from "../types";

interface MarkerLabelProps {
  marker: MapMarker;
  isDark: boolean;
  onLayout?: () => void;
}

export function MarkerLabel({ marker, isDark, onLayout }: MarkerLabelProps): ReactNode {
  const colors = COLORS[isDark ? "dark" : "light"];
  const backgroundColor = marker.isSelected ? colors["brand-fill"] : colors.card;
  const borderColor = marker.isSelected ? colors["on-fill"] : colors.outline;
  const color = marker.isSelected ? colors["on-fill"] : colors.foreground;

  return (
    // Android sizes the marker's bitmap from this view, so it must not be flattened.
    <View collapsable={false} style={styles.touchTarget} onLayout={onLayout}>
      <View style={[styles.pill, { backgroundColor, borderColor }]}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.text, { color }]}>
          {marker.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: 44, justifyContent: "center" },
  pill: { borderRadius: 16, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 4 },
  text: { ...TYPE_SCALE.label, fontWeight: "600" },
});
