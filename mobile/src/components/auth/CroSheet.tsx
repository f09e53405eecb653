import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, SubmitButton, Text } from "@/components/ui";
import { useCroForm } from "@/hooks/account/useCroForm";

import { CroFields } from "./CroFields";

interface CroSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function CroSheet({ isOpen, onClose }: CroSheetProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const form = useCroForm();

  return (
    <Sheet
      title={t("cro.title")}
      isOpen={isOpen}
      onClose={onClose}
      footer={<SubmitButton label={t("common:actions.continue")} form={form} />}
    >
      <Text color="muted">{t("cro.message")}</Text>
      <CroFields control={form.control} />
    </Sheet>
  );
}
