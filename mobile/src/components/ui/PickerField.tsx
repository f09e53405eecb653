import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/constants/icons";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";

import { FIELD_BOX_CLASSES, FieldFrame, type FieldProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  onPress(): void;
  placeholder?: string;
  icon?: IconName;
}

/** Looks like a text field, and opens a sheet or a screen in which the value is picked. */
export function PickerField({
  valueText,
  onPress,
  placeholder,
  icon,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t("actions.select");

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        accessibilityHint={fieldProps.error}
        onPress={() => onPress()}
        className={mergeClassNames(
          FIELD_BOX_CLASSES,
          "gap-2 px-3 py-2",
          fieldProps.error && "border-danger",
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={valueText ? "foreground" : "muted"} numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <Icon name="chevronDown" size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
