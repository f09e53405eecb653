import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DialogFrame, ErrorNotice, FormPasswordField } from "@/components/ui";
import { useReauthenticationForm } from "@/hooks/auth/useReauthenticationForm";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { finishReauthentication } from "@/stores/reauthenticationStore";

function cancelReauthentication(): void {
  finishReauthentication(false);
}

/**
 * Shown while an API call waits for a password check. It is not a Modal, because iOS cannot present
 * one while a ConfirmDialog is closing.
 */
export function ReauthenticationDialog(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { control, submit, isSubmitting, submitError } = useReauthenticationForm();
  useHardwareBack(true, cancelReauthentication);

  return (
    <DialogFrame
      title={t("reauthentication.title")}
      message={t("reauthentication.message")}
      onDismiss={cancelReauthentication}
    >
      <FormPasswordField
        control={control}
        name="password"
        label={t("fields.password")}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={submitError} />
      <View className="gap-2 pt-1">
        <Button label={t("common:actions.confirm")} isLoading={isSubmitting} onPress={submit} />
        <Button
          label={t("common:actions.cancel")}
          variant="ghost"
          onPress={cancelReauthentication}
        />
      </View>
    </DialogFrame>
  );
}
