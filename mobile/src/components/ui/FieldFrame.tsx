import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { Text } from "./Text";

export const FIELD_BOX_CLASSES =
  "min-h-12 flex-row items-center rounded-control border border-outline bg-card";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  counter?: { count: number; limit: number };
  children: ReactNode;
}

/** The label above a form control, and the hint, error and counter below it. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: FieldFrameProps): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  const message = error ?? hint;

  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      {/* The control has the same label, so a screen reader would read it twice. */}
      <Text aria-hidden variant="label" className="font-medium">
        {label}
      </Text>
      {children}
      {(message !== undefined || counter) && (
        <View className="flex-row gap-3">
          <Text variant="label" color={error ? "danger-text" : "muted"} className="flex-1">
            {message}
          </Text>
          {counter && (
            <Text variant="label" color={counter.count > counter.limit ? "danger-text" : "muted"}>
              {counter.count}/{counter.limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
