import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmailCodeField } from "@/components/auth/EmailCodeField";
import { ErrorNotice, SubmitButton, Text } from "@/components/ui";
import { useEmailConfirmationForm } from "@/hooks/account/useEmailConfirmationForm";
import { useApi } from "@/providers/ApiContext";

/** On mount, requests a new code if the last one has expired. The text states whether it is new. */
function CodeInstruction({ email }: { email: string }): ReactNode {
  const { t } = useTranslation("auth");
  const api = useApi();
  const {
    mutate: ensureCode,
    data,
    error,
  } = useMutation({ mutationFn: () => api.ensureEmailConfirmationCode() });

  useEffect(() => ensureCode(), [ensureCode]);

  if (error) return <ErrorNotice error={error} onRetry={ensureCode} />;
  if (!data) return <Text color="muted">{t("code.preparing", { email })}</Text>;
  return (
    <Text color="muted">{t(data.isNewCode ? "code.replaced" : "code.sentTo", { email })}</Text>
  );
}

export function EmailConfirmationForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const form = useEmailConfirmationForm();

  return (
    <>
      <CodeInstruction email={email} />
      <EmailCodeField
        control={form.control}
        name="code"
        requestNewCode={() => api.requestEmailConfirmationCode()}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t("actions.confirm")} form={form} />
    </>
  );
}
