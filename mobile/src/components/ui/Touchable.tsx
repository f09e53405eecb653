import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

/** The base of every control: a 44-point target that dims when it is pressed or disabled. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={mergeClassNames(
        "min-h-11 min-w-11 active:opacity-60",
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    />
  );
}
