import { useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ContactFields } from "@/components/auth/ContactFields";
import { CroFields } from "@/components/auth/CroFields";
import { FormSectionHeading } from "@/components/auth/FormSectionHeading";
import { FormScreen, StackHeader, SubmitButton, UnsavedChangesGuard } from "@/components/ui";
import { usePersonalDataForm } from "@/hooks/account/usePersonalDataForm";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { EmailConfirmationSheet } from "./EmailConfirmationSheet";
import { TaxIdField } from "./TaxIdField";

export function PersonalDataScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth", "common"]);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const form = usePersonalDataForm((hasNewEmail) =>
    hasNewEmail ? setIsConfirmingEmail(true) : goBack(),
  );

  function handleConfirmationClose(): void {
    setIsConfirmingEmail(false);
    if (navigation.isFocused()) goBack();
  }

  return (
    <FormScreen
      header={<StackHeader title={t("personalData.title")} />}
      footer={<SubmitButton label={t("common:actions.save")} form={form} />}
    >
      <ContactFields form={form} nextFieldName="taxId" />
      <TaxIdField
        control={form.control}
        name="taxId"
        hint={t("personalData.taxIdHint")}
        onNext={() => form.setFocus("cro")}
      />
      <FormSectionHeading title={t("auth:cro.title")} message={t("auth:signUp.croMessage")} />
      <CroFields control={form.control} />
      <UnsavedChangesGuard isEnabled={form.hasUnsavedChanges} />
      <EmailConfirmationSheet isOpen={isConfirmingEmail} onClose={handleConfirmationClose} />
    </FormScreen>
  );
}
