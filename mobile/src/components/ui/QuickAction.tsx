import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";

import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  isDisabled?: boolean;
}

/** Up to four of these share the width of a `flex-row`. */
export function QuickAction({ icon, label, onPress, isDisabled }: QuickActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 items-center gap-1.5"
    >
      <IconCircle icon={icon} />
      <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-center font-medium">
        {label}
      </Text>
    </Touchable>
  );
}
