import { MAX_OFFICE_TEXT_LENGTHS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/ui";

export function NicknameField<Input extends FieldValues, Output>(
  props: Pick<FormTextFieldProps<Input, Output>, "control" | "name" | "onNext">,
): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <FormTextField
      {...props}
      label={t("basics.nickname")}
      placeholder={t("basics.nicknamePlaceholder")}
      hint={t("basics.nicknameHint")}
      characterLimit={MAX_OFFICE_TEXT_LENGTHS.nickname}
    />
  );
}
