import type { Session } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ResetCodeStep } from "@/components/auth/ResetCodeStep";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { EmptyState, FormScreen, StackHeader } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useResetEmailForm } from "@/hooks/auth/usePasswordResetForms";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useSessionManager } from "@/providers/ApiContext";

/**
 * A password reset for a user who cannot reauthenticate. It keeps the user signed in, because a
 * sign-out would lock the account if the code never arrived.
 */
export function AccountRecoveryScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { email } = useCurrentUser();
  const { startSession } = useSessionManager();
  const queryClient = useQueryClient();
  const goBack = useGoBack();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useResetEmailForm(email, () => setIsCodeSent(true));

  async function handleReset(session: Session): Promise<void> {
    await startSession(session);
    void queryClient.invalidateQueries();
    goBack();
  }

  if (isCodeSent) {
    return (
      <ResetCodeStep
        email={email}
        message={t("auth:code.sentTo", { email })}
        onReset={handleReset}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <FormScreen
      header={<StackHeader title={t("recovery.title")} />}
      footer={<SubmitButton label={t("auth:code.send")} form={form} />}
    >
      <EmptyState
        icon="email"
        title={t("recovery.heading")}
        message={t("recovery.message", { email })}
      />
    </FormScreen>
  );
}
