import type { Role } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog } from "@/components/ui";
import { useUserMutation } from "@/hooks/account/useUpdateUser";
import { useApi } from "@/providers/ApiContext";

export function RemoveRoleRow({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation("profile");
  const { mutate: removeRole, reset, isPending, error } = useUserMutation(useApi().removeRole);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleOpen(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ActionRow icon="remove" label={t(`role.removal.${role}.action`)} onPress={handleOpen} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`role.removal.${role}.title`)}
        message={t(`role.removal.${role}.message`)}
        confirmLabel={t("role.removal.confirm")}
        isLoading={isPending}
        error={error}
        requiresNetwork
        onConfirm={() => removeRole({ params: { role } })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
