import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import type { Option } from "./OptionList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      className={mergeClassNames("flex-row rounded-card bg-neutral-tint px-0.5", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            className="shrink grow px-0.5 py-1"
          >
            <View
              className={mergeClassNames(
                "grow flex-row items-center justify-center rounded-control border px-1.5",
                isSelected ? "border-brand bg-card" : "border-transparent",
              )}
            >
              <Text
                variant="label"
                color={isSelected ? "brand-text" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className="shrink text-center font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
