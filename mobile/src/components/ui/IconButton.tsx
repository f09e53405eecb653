import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import type { ColorName } from "@/tokens/colors";

import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. Include the meaning of `badgeCount`. */
  label: string;
  onPress(): void;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  isDisabled,
  isRepeatable,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={mergeClassNames("size-11 items-center justify-center rounded-full", className)}
    >
      <Icon name={icon} size={22} color={color} />
      <View className="absolute right-0 top-0">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
