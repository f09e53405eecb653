import type { ReactNode } from "react";
import { View } from "react-native";

import { OptionRow } from "./OptionRow";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface OptionListProps<Value extends string> extends SelectionProps<Value> {
  isDisabled?: boolean;
}

/** A single choice, as radio rows. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
  isDisabled,
}: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <OptionRow
          key={option.value}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
