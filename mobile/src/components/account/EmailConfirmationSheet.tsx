import { getUnconfirmedEmail } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ErrorNotice, Notice, Sheet } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useUserMutation } from "@/hooks/account/useUpdateUser";
import { useApi } from "@/providers/ApiContext";

import { EmailConfirmationForm } from "./EmailConfirmationForm";

function EmailChangeCancellation({ currentEmail }: { currentEmail: string }): ReactNode {
  const { t } = useTranslation("account");
  const api = useApi();
  const { mutate: cancelChange, isPending, error } = useUserMutation(() => api.cancelEmailChange());

  return (
    <>
      <Notice tone="neutral" message={t("emailChange.stillInUse", { email: currentEmail })} />
      <ErrorNotice error={error} onRetry={cancelChange} />
      <Button
        label={t("emailChange.cancel")}
        variant="ghost"
        isLoading={isPending}
        requiresNetwork
        onPress={cancelChange}
      />
    </>
  );
}

function EmailConfirmationContent({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const user = useCurrentUser();
  const [requestedEmail] = useState(user.pendingEmail ?? user.email);
  const { email } = user;
  const unconfirmedEmail = getUnconfirmedEmail(user);
  const closeAction = { label: t("common:actions.done"), onPress: onClose };

  if (user.pendingEmail === null && email !== requestedEmail) {
    return (
      <EmptyState
        icon="email"
        title={t("emailChange.cancelledTitle")}
        message={t("emailChange.cancelledMessage", { email })}
        action={closeAction}
      />
    );
  }
  if (unconfirmedEmail === null) {
    return (
      <EmptyState
        icon="success"
        tone="success"
        title={t("emailConfirmation.confirmedTitle")}
        message={t("emailConfirmation.confirmedMessage", { email })}
        action={closeAction}
      />
    );
  }
  return (
    <>
      <EmailConfirmationForm email={unconfirmedEmail} />
      {user.pendingEmail !== null && <EmailChangeCancellation currentEmail={email} />}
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
  return (
    <Sheet title={t("emailConfirmation.title")} isOpen={isOpen} onClose={onClose}>
      <EmailConfirmationContent onClose={onClose} />
    </Sheet>
  );
}
