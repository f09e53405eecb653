import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen, StackHeader, SubmitButton, Text } from "@/components/ui";
import { useResetEmailForm, type ResetCodeRequest } from "@/hooks/auth/usePasswordResetForms";
import { useSessionManager } from "@/providers/ApiContext";

import { EmailField } from "./EmailField";
import { ResetCodeStep } from "./ResetCodeStep";

export function PasswordResetScreen({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation("auth");
  const { startSession } = useSessionManager();
  const [codeRequest, setCodeRequest] = useState<ResetCodeRequest | null>(null);
  const form = useResetEmailForm(initialEmail, setCodeRequest);

  if (codeRequest !== null) {
    return (
      <ResetCodeStep
        {...codeRequest}
        message={t("reset.codeSent", { email: codeRequest.email })}
        onReset={startSession}
        onBack={() => setCodeRequest(null)}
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
