import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Sheet, Text } from "@/components/ui";
import { useCroForm } from "@/hooks/account/useCroForm";

import { CroFields } from "./CroFields";

interface CroSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function CroSheet({ isOpen, onClose }: CroSheetProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { control, submit, isSubmitting, submitError } = useCroForm();

  return (
    <Sheet
      title={t("cro.title")}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={t("common:actions.continue")}
          isLoading={isSubmitting}
          requiresNetwork
          onPress={submit}
        />
      }
    >
      <Text color="muted">{t("cro.message")}</Text>
      <CroFields control={control} />
      <ErrorNotice error={submitError} onRetry={submit} />
    </Sheet>
  );
}
