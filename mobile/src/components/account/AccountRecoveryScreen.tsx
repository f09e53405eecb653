import type { Session } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ResetCodeStep } from "@/components/auth/ResetCodeStep";
import { EmptyState, FormScreen, StackHeader, SubmitButton } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useResetEmailForm } from "@/hooks/auth/usePasswordResetForms";
import { useSessionManager } from "@/providers/ApiContext";

import { PasswordSavedScreen } from "./PasswordSavedScreen";

/**
 * A password reset for a user who cannot reauthenticate. It keeps the user signed in, because a
 * sign-out would lock the account if the code never arrived.
 */
export function AccountRecoveryScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth"]);
  const { email } = useCurrentUser();
  const { startSession } = useSessionManager();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<"request" | "code" | "saved">("request");
  const form = useResetEmailForm(email, () => setStep("code"));

  async function handleReset(session: Session): Promise<void> {
    await startSession(session);
    // Also registers the phone for push again, because its registration ended with the old session.
    void queryClient.invalidateQueries();
    setStep("saved");
  }

  if (step === "saved") return <PasswordSavedScreen message={t("recovery.savedMessage")} />;
  if (step === "code") {
    return (
      <ResetCodeStep
        email={email}
        message={t("auth:code.sentTo", { email })}
        onReset={handleReset}
        onBack={() => setStep("request")}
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
