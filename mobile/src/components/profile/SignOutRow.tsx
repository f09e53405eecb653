import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog } from "@/components/ui";
import { useSessionManager } from "@/providers/ApiContext";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation("auth");
  const { signOut } = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ActionRow
        icon="signOut"
        label={t("signOut.action")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.confirm")}
        tone="danger"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
