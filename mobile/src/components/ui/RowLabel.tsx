import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/constants/icons";

import { Icon } from "./Icon";
import { Text } from "./Text";

export const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 px-4 py-3";

export interface RowLabelProps {
  label: string;
  description?: string;
  /** The current setting. It moves under the label when both do not fit on one line. */
  valueText?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export function RowLabel({
  label,
  description,
  valueText,
  icon,
  isDestructive,
}: RowLabelProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger-text" : "muted"} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={isDestructive ? "danger-text" : "foreground"} className="shrink font-medium">
            {label}
          </Text>
          {valueText !== undefined && (
            <Text variant="label" color="brand-text" className="shrink font-medium">
              {valueText}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="label" color="muted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}
