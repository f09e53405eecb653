import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  /** `button` for a chip that opens or removes something. */
  role?: "checkbox" | "radio" | "button";
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** Its touch target provides the row gap, so the parent needs only `flex-row flex-wrap gap-x-2`. */
export function Chip({
  label,
  onPress,
  role = "checkbox",
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? "brand-text" : "foreground";
  const leadingIcon = isSelected && role !== "button" ? "check" : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={onPress}
      className="max-w-full py-1"
    >
      <View
        className={mergeClassNames(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1",
          isSelected ? "border-brand bg-brand-tint" : "border-divider bg-card",
        )}
      >
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant="label" color={color} className="shrink font-medium">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
