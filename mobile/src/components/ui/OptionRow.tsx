import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionRowProps {
  role: "radio" | "checkbox";
  label: string;
  description?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function OptionRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      hasHaptic
      onPress={onPress}
      className="flex-row items-center gap-3 py-3"
    >
      <Icon
        name={isChecked ? `${role}On` : `${role}Off`}
        size={22}
        color={isChecked ? "brand-text" : "outline"}
      />
      <View className="flex-1">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="label" color="muted">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
