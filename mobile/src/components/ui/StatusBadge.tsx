import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { TONES, type Tone } from "@/tokens/tones";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function StatusBadge({
  label,
  tone = "neutral",
  icon,
  className,
}: StatusBadgeProps): ReactNode {
  const { tintClassName, textColor } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        "max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1",
        tintClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={textColor} />}
      <Text variant="caption" color={textColor} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
