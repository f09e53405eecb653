import type { ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import { useSinglePress } from "@/hooks/ui/useSinglePress";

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
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className="flex-1 items-center gap-1.5"
    >
      <IconCircle icon={icon} />
      <Text variant="caption" className="text-center font-medium">
        {label}
      </Text>
    </Touchable>
  );
}
