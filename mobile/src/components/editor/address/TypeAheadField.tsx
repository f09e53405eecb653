import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { IconButton, PickerField, Sheet, TextField } from "@/components/ui";

/** Lets the sheet finish opening before the keyboard moves it. */
const FOCUS_DELAY_MS = 400;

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
  const { t } = useTranslation("editor");
  const [text, setText] = useState(initialText);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <TextField
        ref={inputRef}
        label={label}
        value={text}
        onChangeText={setText}
        icon="search"
        autoCapitalize="words"
        autoCorrect={false}
        trailing={
          text !== "" && (
            <IconButton
              icon="close"
              label={t("address.clearQuery")}
              color="muted"
              onPress={() => setText("")}
            />
          )
        }
      />
      {children(text)}
    </>
  );
}
