import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { TONES, type Tone } from "@/tokens/tones";

import { Touchable } from "./Touchable";

interface CardProps {
  /** Draws a status rail. Repeat the status in words, with a StatusBadge. */
  railTone?: Tone;
  /** Makes the card one button, so screen readers do not reach a control inside it. */
  onPress?: () => unknown;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  railTone,
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactNode {
  const cardClassName = mergeClassNames(
    "overflow-hidden rounded-card border border-divider bg-card p-4",
    railTone && "pl-7",
    className,
  );
  const rail = railTone && (
    <View
      className={`absolute bottom-4 left-3 top-4 w-1 rounded-full ${TONES[railTone].baseClassName}`}
    />
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} className={cardClassName}>
      {rail}
      {children}
    </Touchable>
  ) : (
    <View className={cardClassName}>
      {rail}
      {children}
    </View>
  );
}
