import type { Session } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ResetCodeStep } from "@/components/auth/ResetCodeStep";
import { EmptyState, FormScreen, StackHeader, SubmitButton } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useResetEmailForm, type ResetCodeRequest } from "@/hooks/auth/usePasswordResetForms";
import { useSessionManager } from "@/providers/ApiContext";

import { PasswordSavedScreen } from "./PasswordSavedScreen";

/**
 * A password reset for a user who cannot reauthenticate. It keeps the session, because after a
 * sign-out an undelivered code would leave the user without access.
 */
export function AccountRecoveryScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { email } = useCurrentUser();
  const { startSession } = useSessionManager();
  const queryClient = useQueryClient();
  const [codeRequest, setCodeRequest] = useState<ResetCodeRequest | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const form = useResetEmailForm(email, setCodeRequest);

  async function handleReset(session: Session): Promise<void> {
    await startSession(session);
    void queryClient.invalidateQueries();
    setIsSaved(true);
  }

  if (isSaved) return <PasswordSavedScreen message={t("recovery.savedMessage")} />;
  if (codeRequest !== null) {
    return (
      <ResetCodeStep
        {...codeRequest}
        message={t("auth:code.sentTo", { email })}
        onReset={handleReset}
        onBack={() => setCodeRequest(null)}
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
