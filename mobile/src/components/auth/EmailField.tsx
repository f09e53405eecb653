import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/ui";

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Input, Output>, "label">,
): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      label={t("fields.email")}
      placeholder={t("fields.emailPlaceholder")}
      icon="email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field of this content type.
      textContentType="username"
      {...props}
    />
  );
}
