import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { playSelectionHaptic } from "@/helpers/ui/haptics";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useSinglePress } from "@/hooks/ui/useSinglePress";

export interface TouchableProps extends PressableProps {
  /** Return the promise of a request, so that presses are ignored until it settles. */
  onPress(): unknown;
  /** For a stepper, where each tap of a quick sequence counts. */
  isRepeatable?: boolean;
  /** For a control that changes a selection. */
  hasHaptic?: boolean;
}

/** The base of every control: a 44-point target that dims when pressed, and acts once per double tap. */
export function Touchable({
  className,
  onPress,
  isRepeatable,
  hasHaptic,
  ...props
}: TouchableProps): ReactNode {
  const handlePress = useSinglePress(() => {
    if (hasHaptic) playSelectionHaptic();
    return onPress();
  }, isRepeatable);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={mergeClassNames(
        "min-h-11 min-w-11 active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    />
  );
}
