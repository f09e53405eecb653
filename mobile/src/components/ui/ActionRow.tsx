import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/hooks/ui/useTheme";

import { Icon } from "./Icon";
import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";
import { Touchable } from "./Touchable";

interface ActionRowProps extends RowLabelProps {
  onPress(): unknown;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({
  onPress,
  isLoading = false,
  isDisabled = false,
  ...labelProps
}: ActionRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={labelProps.label}
      aria-valuetext={labelProps.valueText}
      aria-busy={isLoading}
      accessibilityHint={labelProps.description}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      {isLoading && <ActivityIndicator color={colors.brand} />}
      {!isLoading && !labelProps.isDestructive && (
        <Icon name="chevronRight" size={16} color="muted" />
      )}
    </Touchable>
  );
}
