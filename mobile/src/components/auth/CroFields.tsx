import type { ReactNode } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSelectField, FormTextField } from "@/components/ui";
import { UF_OPTIONS } from "@/constants/ufOptions";

interface CroInput {
  cro?: string | null;
  croUf?: string | null;
}

interface CroFieldsProps<Input extends CroInput, Output> {
  control: Control<Input, unknown, Output>;
}

export function CroFields<Input extends CroInput, Output>({
  control,
}: CroFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <>
      {/* `croUf` comes first: a picker takes no focus, so the keyboard could hide its error. */}
      <FormSelectField
        control={control}
        name={"croUf" as FieldPath<Input>}
        label={t("fields.croUf")}
        icon="map"
        options={UF_OPTIONS}
      />
      <FormTextField
        control={control}
        name={"cro" as FieldPath<Input>}
        label={t("fields.cro")}
        icon="identity"
        keyboardType="number-pad"
        autoComplete="off"
      />
    </>
  );
}
