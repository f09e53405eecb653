import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { TONES, type Tone } from "@/tokens/tones";

import { Icon } from "./Icon";

const SIZES = {
  small: { className: "size-10", iconSize: 20 },
  medium: { className: "size-12", iconSize: 24 },
  large: { className: "size-[72px]", iconSize: 32 },
};

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconCircle({ icon, tone = "brand", size = "medium" }: IconCircleProps): ReactNode {
  const { tintClassName, textColor } = TONES[tone];
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center rounded-full ${className} ${tintClassName}`}>
      <Icon name={icon} size={iconSize} color={textColor} />
    </View>
  );
}
