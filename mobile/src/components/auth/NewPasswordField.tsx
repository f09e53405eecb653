import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormPasswordField, type FormTextFieldProps } from "@/components/ui";

export function NewPasswordField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <FormPasswordField hint={t("fields.passwordHint")} autoComplete="new-password" {...props} />
  );
}
