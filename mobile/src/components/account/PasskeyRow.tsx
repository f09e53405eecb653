import type { Passkey } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, ErrorNotice, IconButton, IconCircle, Text } from "@/components/ui";
import { useRemovePasskey } from "@/hooks/account/usePasskeys";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation("account");
  const { formatInstant } = useFormatter();
  const isOnline = useIsOnline();
  const { mutate: removePasskey, isPending, error } = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = passkey.deviceName ?? t("passkeys.unnamed");

  function handleConfirm(): void {
    // Reauthentication can lead to the recovery screen, which an open dialog would cover.
    setIsConfirming(false);
    removePasskey(passkey.id);
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="passkey" size="small" />
        <View accessible className="flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="label" color="muted">
            {t("passkeys.createdAt", { time: formatInstant(passkey.createdAt) })}
          </Text>
          {passkey.lastUsedAt !== null && (
            <Text variant="label" color="muted">
              {t("passkeys.lastUsedAt", { time: formatInstant(passkey.lastUsedAt) })}
            </Text>
          )}
        </View>
        <IconButton
          icon="delete"
          label={t("passkeys.remove", { name })}
          color="danger-text"
          isDisabled={isPending || !isOnline}
          onPress={() => setIsConfirming(true)}
          className="-mr-2"
        />
      </View>
      <ErrorNotice error={error} onRetry={() => removePasskey(passkey.id)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("passkeys.removeTitle")}
        message={t("passkeys.removeMessage")}
        confirmLabel={t("passkeys.removeConfirm")}
        tone="danger"
        requiresNetwork
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
