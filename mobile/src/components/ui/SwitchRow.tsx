import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { useTheme } from "@/hooks/ui/useTheme";

import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Pick<RowLabelProps, "label" | "description" | "icon"> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the control. The native Switch only displays `value`. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          thumbColor={colors["on-fill"]}
          trackColor={{ false: colors.outline, true: colors["brand-fill"] }}
        />
      </View>
    </Touchable>
  );
}
