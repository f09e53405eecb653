import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";

/** For an owner, appends to `hint` that dentists see the tax id. Both roles share one. */
export function TaxIdField<Input extends FieldValues, Output>({
  hint,
  ...props
}: Omit<FormTextFieldProps<Input, Output>, "label"> & { hint: string }): ReactNode {
  const { t } = useTranslation("account");
  const isOwner = useCurrentUser().roles.includes("advertiser");

  return (
    <FormTextField
      label={t("personalData.taxId")}
      hint={isOwner ? `${hint} ${t("personalData.ownerTaxIdNote")}` : hint}
      icon="receipt"
      // A CNPJ can contain letters, so the keyboard is not numeric.
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
