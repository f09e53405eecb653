import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { FormScreen, StackHeader, SubmitButton, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { usePasswordForm } from "@/hooks/account/usePasswordForm";

import { PasswordSavedScreen } from "./PasswordSavedScreen";

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const mode = useCurrentUser().hasPassword ? "change" : "create";
  const [isSaved, setIsSaved] = useState(false);
  const form = usePasswordForm(() => setIsSaved(true));

  if (isSaved) return <PasswordSavedScreen message={t("password.savedMessage")} />;
  return (
    <FormScreen
      header={<StackHeader title={t(`password.${mode}.title`)} />}
      footer={<SubmitButton label={t("password.submit")} form={form} />}
    >
      <Text color="muted">{t(`password.${mode}.message`)}</Text>
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("auth:fields.newPassword")}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
