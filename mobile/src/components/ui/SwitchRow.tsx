import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { useTheme } from "@/hooks/ui/useTheme";

import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";

interface SwitchRowProps extends Pick<RowLabelProps, "label" | "description" | "icon"> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={ROW_CLASSES}>
      <RowLabel {...labelProps} />
      <Switch
        accessibilityLabel={labelProps.label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors["on-fill"]}
        trackColor={{ false: colors.outline, true: colors["brand-fill"] }}
      />
    </View>
  );
}
