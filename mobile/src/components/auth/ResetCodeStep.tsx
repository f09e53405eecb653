import type { Session } from "@meumocho/contracts";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen, Notice, StackHeader, SubmitButton, Text } from "@/components/ui";
import { useResetCodeForm, type ResetCodeRequest } from "@/hooks/auth/usePasswordResetForms";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useApi } from "@/providers/ApiContext";

import { EmailCodeField } from "./EmailCodeField";
import { NewPasswordField } from "./NewPasswordField";

interface ResetCodeStepProps extends ResetCodeRequest {
  /** The instruction that names the code's recipient. */
  message: string;
  /** Receives the new session. The server has revoked every earlier one. */
  onReset(session: Session): Promise<void>;
  onBack(): void;
}

export function ResetCodeStep({
  email,
  isAtLimit,
  message,
  onReset,
  onBack,
}: ResetCodeStepProps): ReactNode {
  const { t } = useTranslation("auth");
  const api = useApi();
  const form = useResetCodeForm(email, onReset);
  useHardwareBack(useIsFocused(), onBack);

  return (
    <FormScreen
      header={<StackHeader title={t("reset.codeTitle")} onBack={onBack} />}
      footer={<SubmitButton label={t("reset.submit")} form={form} />}
    >
      {isAtLimit ? (
        <Notice tone="warning" message={t("reset.atLimit", { email })} />
      ) : (
        <Text color="muted">{message}</Text>
      )}
      <EmailCodeField
        control={form.control}
        name="code"
        requestNewCode={() => api.requestPasswordResetCode({ body: { email } })}
        onNext={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("fields.newPassword")}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Notice tone="neutral" message={t("reset.consequence")} />
    </FormScreen>
  );
}
