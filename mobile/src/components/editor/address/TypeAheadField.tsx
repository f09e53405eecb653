import { useState, type ReactNode } from "react";

import { PickerField, Sheet, TextField } from "@/components/ui";

interface TypeAheadFieldProps {
  label: string;
  /** The label of the text field in the sheet. */
  queryLabel: string;
  value: string | null;
  placeholder?: string;
  error?: string;
  renderSuggestions(text: string, closeSheet: () => void): ReactNode;
}

/** Searches in a full-height sheet, where the keyboard and the footer cover no suggestion. */
export function TypeAheadField({
  queryLabel,
  value,
  renderSuggestions,
  ...fieldProps
}: TypeAheadFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <PickerField {...fieldProps} valueText={value || undefined} onPress={() => setIsOpen(true)} />
      <Sheet title={fieldProps.label} isOpen={isOpen} isFullHeight onClose={closeSheet}>
        <TypeAhead label={queryLabel} initialText={value ?? ""}>
          {(text) => renderSuggestions(text, closeSheet)}
        </TypeAhead>
      </Sheet>
    </>
  );
}

interface TypeAheadProps {
  label: string;
  initialText: string;
  children(text: string): ReactNode;
}

function TypeAhead({ label, initialText, children }: TypeAheadProps): ReactNode {
  const [text, setText] = useState(initialText);
  return (
    <>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        icon="search"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      {children(text)}
    </>
  );
}
