import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { countCharacters } from "@meumocho/contracts";
import { use, useState, type ComponentType, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useTheme } from "@/hooks/ui/useTheme";
import { TYPE_SCALE } from "@/tokens/metrics";

import { FIELD_BOX_CLASSES, FieldFrame, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { IsInsideSheetContext } from "./Sheet";
import { Text } from "./Text";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends FieldProps, Omit<InputProps, "style"> {
  value: string;
  icon?: IconName;
  /** Fixed text before the value, such as `R$`. */
  prefix?: string;
  /** An IconButton after the value. */
  trailing?: ReactNode;
  /** Shows a counter of code points. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  /** Makes the return key "next", which calls this and keeps the keyboard open. */
  onNext?: () => void;
}

export function TextField({
  label,
  hint,
  error,
  className,
  icon,
  prefix,
  trailing,
  characterLimit,
  onNext,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = (
    use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  const counter = characterLimit
    ? { count: countCharacters(inputProps.value), limit: characterLimit }
    : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter} className={className}>
      <View
        className={mergeClassNames(
          FIELD_BOX_CLASSES,
          "gap-2 pl-3",
          !trailing && "pr-3",
          isFocused && "border-brand",
          error && "border-danger",
        )}
      >
        {icon && <Icon name={icon} color={isFocused ? "brand-text" : "muted"} />}
        {prefix !== undefined && <Text color="muted">{prefix}</Text>}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.foreground },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(onNext && {
            returnKeyType: "next",
            // A number pad has no return key on iOS, and React Native adds one in English.
            inputAccessoryViewButtonLabel: t("actions.next"),
            submitBehavior: "submit",
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

// BottomSheetTextInput takes no class name. A line height would misalign the text on iOS.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  multiline: { minHeight: 120, maxHeight: 240, textAlignVertical: "top" },
});
