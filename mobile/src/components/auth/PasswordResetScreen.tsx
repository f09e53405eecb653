import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen, StackHeader, SubmitButton, Text } from "@/components/ui";
import { useResetEmailForm } from "@/hooks/auth/usePasswordResetForms";
import { useSessionManager } from "@/providers/ApiContext";

import { EmailField } from "./EmailField";
import { ResetCodeStep } from "./ResetCodeStep";

export function PasswordResetScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation("auth");
  const { startSession } = useSessionManager();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useResetEmailForm(initialEmail, setRecipient);

  if (recipient !== null) {
    return (
      <ResetCodeStep
        email={recipient}
        message={t("reset.codeSent", { email: recipient })}
        onReset={startSession}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <FormScreen
      header={<StackHeader title={t("reset.title")} />}
      footer={<SubmitButton label={t("code.send")} form={form} />}
    >
      <Text color="muted">{t("reset.message")}</Text>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
