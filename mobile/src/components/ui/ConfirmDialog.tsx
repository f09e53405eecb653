import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform } from "react-native";

import { useDismissOnBlur } from "@/hooks/ui/useDismissOnBlur";
import { ThemeScope } from "@/providers/ThemeScope";
import { useAppUpdateStore } from "@/stores/appUpdateStore";
import { useIsReauthenticating } from "@/stores/reauthenticationStore";

import { Button } from "./Button";
import { DialogFrame } from "./DialogFrame";
import { ErrorNotice } from "./ErrorNotice";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Describes the action's effect, including any amount that is charged or refunded. */
  message: string;
  /** Shown above the buttons, and stays visible while `message` and `children` scroll. */
  total?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: "brand" | "danger";
  /** While true, the dialog cannot be dismissed. */
  isLoading?: boolean;
  error?: unknown;
  requiresNetwork?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  total,
  confirmLabel,
  cancelLabel,
  tone,
  isLoading,
  error,
  requiresNetwork,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  // The confirmed action can open the password prompt or the update screen, which a Modal covers.
  const isReauthenticating = useIsReauthenticating();
  const isUpdateScreenOpen = useAppUpdateStore((state) => state.isScreenOpen);

  function handleDismiss(): void {
    if (!isLoading) onCancel();
  }

  useDismissOnBlur(isOpen, handleDismiss);

  const footer = (
    <>
      {total}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        tone={tone}
        isLoading={isLoading}
        requiresNetwork={requiresNetwork}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t("actions.cancel")}
        variant="ghost"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </>
  );

  return (
    <Modal
      visible={isOpen && !isReauthenticating && !isUpdateScreenOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present a Modal during another's fade-out, and a retry can reopen a dialog.
      animationType={Platform.OS === "ios" ? "none" : "fade"}
      onRequestClose={handleDismiss}
    >
      <ThemeScope>
        <DialogFrame title={title} message={message} onDismiss={handleDismiss} footer={footer}>
          {children}
        </DialogFrame>
      </ThemeScope>
    </Modal>
  );
}
