import type { ReactNode } from "react";
import { View } from "react-native";

import { SeparatedRows } from "./SeparatedRows";
import { Text } from "./Text";

// iOS dashes a border only when all four sides have one, so this shows the top edge of a box.
const DASHED_DIVIDER = (
  <View className="h-px overflow-hidden">
    <View className="h-1 border border-dashed border-divider" />
  </View>
);

interface DetailSectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled block of a detail screen, with a dashed divider between its children. */
export function DetailSection({ title, children }: DetailSectionProps): ReactNode {
  return (
    <View>
      {title !== undefined && (
        <Text role="heading" variant="heading" className="pb-1">
          {title}
        </Text>
      )}
      <SeparatedRows separator={DASHED_DIVIDER}>{children}</SeparatedRows>
    </View>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  /** For a total. */
  isEmphasized?: boolean;
}

export function DetailRow({ label, value, isEmphasized = false }: DetailRowProps): ReactNode {
  const variant = isEmphasized ? "heading" : "body";
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap justify-between gap-x-4 py-3"
    >
      <Text variant={variant} color={isEmphasized ? "foreground" : "muted"}>
        {label}
      </Text>
      <Text variant={variant} className="shrink font-semibold">
        {value}
      </Text>
    </View>
  );
}
