import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { TONES, type Tone } from "@/tokens/tones";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FigureCardProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  variant?: "heading" | "display";
  onPress?: () => void;
}

/** Two fit side by side in a `flex-row flex-wrap` parent. */
export function FigureCard({
  label,
  value,
  icon,
  tone = "neutral",
  variant = "heading",
  onPress,
}: FigureCardProps): ReactNode {
  const { tintClassName, textColor } = TONES[tone];
  const frameProps = {
    "aria-label": `${label}: ${value}`,
    className: `min-w-[45%] grow gap-1 rounded-card p-3 ${tintClassName}`,
  };
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={textColor} />
        <Text variant="label" color={textColor} className="shrink font-medium">
          {label}
        </Text>
      </View>
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...frameProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...frameProps}>
      {content}
    </View>
  );
}
