import type { ReactNode } from "react";
import { View } from "react-native";

import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface OptionSheetProps<Value extends string> extends SelectionProps<Value> {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

/** A single choice, which closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  isOpen,
  onClose,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
