import type { ReactNode } from "react";
import type { FieldPath, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui";

import { EmailField } from "./EmailField";

interface ContactInput {
  fullName: string;
  email: string;
  phone: string;
}

interface ContactFieldsProps<Input extends ContactInput, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** The field that the return key of the last field leads to. */
  nextFieldName: FieldPath<Input>;
}

export function ContactFields<Input extends ContactInput, Output>({
  form: { control, setFocus },
  nextFieldName,
}: ContactFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation("auth");
  const emailName = "email" as FieldPath<Input>;
  const phoneName = "phone" as FieldPath<Input>;

  return (
    <>
      <FormTextField
        control={control}
        name={"fullName" as FieldPath<Input>}
        label={t("fields.fullName")}
        icon="person"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        onNext={() => setFocus(emailName)}
      />
      <EmailField control={control} name={emailName} onNext={() => setFocus(phoneName)} />
      <FormTextField
        control={control}
        name={phoneName}
        label={t("fields.phone")}
        placeholder="(11) 98765-4321"
        icon="phone"
        keyboardType="phone-pad"
        autoComplete="tel"
        onNext={() => setFocus(nextFieldName)}
      />
    </>
  );
}
