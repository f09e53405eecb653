import { MAX_REPORT_LENGTH, REPORT_REASONS } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  FormTextField,
  OptionList,
  Sheet,
  SubmitButton,
  Text,
} from "@/components/ui";
import { useReportForm, type ReportTarget } from "@/hooks/moderation/useReportForm";

interface ReportSheetProps {
  content: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

export function ReportSheet({ content, isOpen, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation(["moderation", "common"]);
  const [isSent, setIsSent] = useState(false);
  const form = useReportForm(content, () => setIsSent(true));
  const { field: reasonField } = useController({ control: form.control, name: "reason" });
  const sheetProps = { title: t(`${content.kind}.report`), isOpen, onClose };

  if (isSent) {
    return (
      <Sheet {...sheetProps} footer={<Button label={t("common:actions.done")} onPress={onClose} />}>
        <EmptyState
          icon="success"
          tone="success"
          title={t("report.sentTitle")}
          message={t("report.sentMessage")}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <SubmitButton label={t("report.submit")} form={form} isDisabled={!reasonField.value} />
      }
    >
      <View>
        <Text color="muted">{t("report.question")}</Text>
        <OptionList
          options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={reasonField.value}
          onChange={reasonField.onChange}
        />
      </View>
      <FormTextField
        control={form.control}
        name="text"
        label={t("report.details")}
        characterLimit={MAX_REPORT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
