import { MAX_REPORT_LENGTH, REPORT_REASONS } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  ErrorNotice,
  FormTextField,
  OptionRow,
  Sheet,
  Text,
} from "@/components/ui";
import { useReportForm, type ReportTarget } from "@/hooks/moderation/useReportForm";

interface ReportSheetProps {
  content: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

export function ReportSheet({ content, isOpen, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation("moderation");
  const [isSent, setIsSent] = useState(false);
  const { control, submit, isSubmitting, submitError } = useReportForm(content, () =>
    setIsSent(true),
  );
  const { value: chosenReason, onChange: setReason } = useController({
    control,
    name: "reason",
  }).field;
  const sheetProps = { title: t(`${content.kind}.report`), isOpen, onClose };

  if (isSent) {
    return (
      <Sheet {...sheetProps} footer={<Button label={t("report.done")} onPress={onClose} />}>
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
        <>
          <ErrorNotice error={submitError} onRetry={submit} />
          <Button
            label={t("report.submit")}
            isDisabled={!chosenReason}
            isLoading={isSubmitting}
            requiresNetwork
            onPress={submit}
          />
        </>
      }
    >
      <View role="radiogroup">
        <Text color="muted">{t("report.question")}</Text>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            role="radio"
            label={t(`report.reasons.${reason}`)}
            isChecked={reason === chosenReason}
            onPress={() => setReason(reason)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="text"
        label={t("report.details")}
        characterLimit={MAX_REPORT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
