import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmailCodeField } from "@/components/auth/EmailCodeField";
import { EmptyState, Sheet, SubmitButton, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useEmailConfirmationForm } from "@/hooks/account/useEmailConfirmationForm";
import { useApi } from "@/providers/ApiContext";

function EmailConfirmationForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const api = useApi();
  const form = useEmailConfirmationForm();

  return (
    <>
      <Text color="muted">{t("code.sentTo", { email })}</Text>
      <EmailCodeField
        control={form.control}
        name="code"
        requestNewCode={() => api.requestEmailConfirmationCode()}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t("common:actions.confirm")} form={form} />
    </>
  );
}

interface EmailConfirmationSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function EmailConfirmationSheet({
  isOpen,
  onClose,
}: EmailConfirmationSheetProps): ReactNode {
  const { t } = useTranslation("account");
  const { email, isEmailConfirmed } = useCurrentUser();

  return (
    <Sheet title={t("emailConfirmation.title")} isOpen={isOpen} onClose={onClose}>
      {isEmailConfirmed ? (
        <EmptyState
          icon="success"
          tone="success"
          title={t("emailConfirmation.confirmedTitle")}
          message={t("emailConfirmation.confirmedMessage", { email })}
          action={{ label: t("done"), onPress: onClose }}
        />
      ) : (
        <EmailConfirmationForm email={email} />
      )}
    </Sheet>
  );
}
