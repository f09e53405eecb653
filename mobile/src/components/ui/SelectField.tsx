import { useState, type ReactNode } from "react";

import type { SelectionProps } from "./OptionList";
import { OptionSheet } from "./OptionSheet";
import { PickerField, type PickerFieldProps } from "./PickerField";

export type SelectFieldProps<Value extends string> = SelectionProps<Value> &
  Omit<PickerFieldProps, "valueText" | "onPress">;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
