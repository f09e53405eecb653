import { getUnconfirmedEmail } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";

import { EmailConfirmationSheet } from "./EmailConfirmationSheet";

/** Shows nothing unless an address is pending or unconfirmed. */
export function UnconfirmedEmailNotice(): ReactNode {
  const { t } = useTranslation("account");
  const user = useCurrentUser();
  const { pendingEmail } = user;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {getUnconfirmedEmail(user) !== null && (
        <Notice
          tone="warning"
          icon="email"
          message={
            pendingEmail === null
              ? t("emailConfirmation.notice")
              : t("emailChange.notice", { pendingEmail })
          }
          action={{ label: t("emailConfirmation.open"), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <EmailConfirmationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
