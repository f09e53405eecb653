import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui";

export type DayMark = "selected" | "ownBooking" | "otherOfficeBooking" | "partlyBooked";

// Each mark has its own shape, so that it does not depend on colour.
const SHAPES: Record<DayMark, ReactNode> = {
  selected: <View className="size-1.5 rounded-full bg-brand" />,
  ownBooking: <Icon name="person" size={12} color="success-text" />,
  otherOfficeBooking: <Icon name="office" size={12} color="muted" />,
  partlyBooked: (
    <View className="size-2.5 overflow-hidden rounded-full border border-warning-text">
      <View className="h-full w-1/2 bg-warning-text" />
    </View>
  ),
};

/** Decorative: the text or the control around it names `marks` for screen readers. */
export function DayMarker({ marks }: { marks: DayMark[] }): ReactNode {
  return (
    <View className="h-3 flex-row items-center gap-0.5">
      {marks.map((mark) => (
        <View key={mark}>{SHAPES[mark]}</View>
      ))}
    </View>
  );
}
