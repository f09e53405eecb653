import type { ReactNode } from "react";

import { OptionList, type SelectionProps } from "./OptionList";
import { Sheet } from "./Sheet";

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
  function handleChange(newValue: Value): void {
    onChange(newValue);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <OptionList options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
}
