import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DialogFrame, FormPasswordField, SubmitButton } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { usePasskeyCeremonies } from "@/hooks/auth/usePasskeyCeremonies";
import { useReauthenticationForm } from "@/hooks/auth/useReauthenticationForm";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { finishReauthentication } from "@/stores/reauthenticationStore";

import { PasskeyButton } from "./PasskeyButton";

function cancelReauthentication(): void {
  finishReauthentication(false);
}

function openRecovery(): void {
  cancelReauthentication();
  router.navigate("/account/recovery");
}

function PasswordForm(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const form = useReauthenticationForm();
  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("fields.password")}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t("reset.open")}
        variant="ghost"
        size="compact"
        onPress={openRecovery}
        className="-mb-1 -mt-2 self-end px-0"
      />
      <SubmitButton label={t("common:actions.confirm")} form={form} />
    </>
  );
}

/**
 * Shown while an API call waits for a password or passkey check. It is not a Modal, because iOS
 * cannot present one while a ConfirmDialog is closing.
 */
export function ReauthenticationDialog(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { hasPassword, hasPasskey } = useCurrentUser();
  const { isPasskeySupported, reauthenticateWithPasskey } = usePasskeyCeremonies();
  const canUsePasskey = hasPasskey && isPasskeySupported;
  const passwordlessMethod = canUsePasskey ? "passkey" : "recovery";
  const mainMethod = hasPassword ? "password" : passwordlessMethod;
  useHardwareBack(true, cancelReauthentication);

  return (
    <DialogFrame
      title={t("reauthentication.title")}
      message={t(`reauthentication.message.${mainMethod}`)}
      onDismiss={cancelReauthentication}
    >
      <View className="gap-2">
        {hasPassword && <PasswordForm />}
        {canUsePasskey && (
          <PasskeyButton
            label={t("usePasskey")}
            variant={mainMethod === "passkey" ? "solid" : "outline"}
            runCeremony={reauthenticateWithPasskey}
          />
        )}
        {!hasPassword && (
          <Button
            label={t("reauthentication.recover")}
            variant={mainMethod === "recovery" ? "solid" : "outline"}
            onPress={openRecovery}
          />
        )}
        <Button
          label={t("common:actions.cancel")}
          variant="ghost"
          onPress={cancelReauthentication}
        />
      </View>
    </DialogFrame>
  );
}
