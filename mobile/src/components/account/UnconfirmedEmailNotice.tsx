import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";

import { EmailConfirmationSheet } from "./EmailConfirmationSheet";

/** Shows nothing once the address is confirmed. */
export function UnconfirmedEmailNotice(): ReactNode {
  const { t } = useTranslation("account");
  const { isEmailConfirmed } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {!isEmailConfirmed && (
        <Notice
          tone="warning"
          icon="email"
          message={t("emailConfirmation.notice")}
          action={{ label: t("emailConfirmation.open"), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <EmailConfirmationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
