import { useState, type ReactNode } from "react";

import type { IconName } from "@/constants/icons";

import { ActionRow } from "./ActionRow";
import type { SelectionProps } from "./OptionList";
import { OptionSheet } from "./OptionSheet";

interface SelectRowProps<Value extends string> extends SelectionProps<Value> {
  label: string;
  icon?: IconName;
}

export function SelectRow<Value extends string>({
  label,
  icon,
  ...selection
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <ActionRow
        label={label}
        icon={icon}
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
