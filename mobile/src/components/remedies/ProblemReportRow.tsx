import {
  BOOKING_REPORT_REASONS_BY_ROLE,
  MAX_REPORT_LENGTH,
  type Booking,
} from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  ActionRow,
  Button,
  ErrorNotice,
  FormTextField,
  OptionRow,
  Sheet,
  Text,
} from "@/components/ui";
import { useProblemReportForm } from "@/hooks/remedies/useProblemReportForm";

export function ProblemReportRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("remedies");
  const [isOpen, setIsOpen] = useState(false);
  const form = useProblemReportForm(booking.id, () => setIsOpen(false));
  const { field: reasonField } = useController({ control: form.control, name: "reason" });

  const footer = (
    <>
      <ErrorNotice error={form.submitError} onRetry={form.submit} />
      <Button
        label={t("report.submit")}
        isDisabled={!reasonField.value}
        isLoading={form.isSubmitting}
        requiresNetwork
        onPress={form.submit}
      />
    </>
  );
  return (
    <>
      <ActionRow icon="report" label={t("report.action")} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t("report.action")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={footer}
      >
        <View role="radiogroup">
          <Text color="muted">{t("report.question")}</Text>
          {BOOKING_REPORT_REASONS_BY_ROLE[booking.viewerRole].map((reason) => (
            <OptionRow
              key={reason}
              role="radio"
              label={t(`report.reasons.${reason}`)}
              isChecked={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </View>
        <FormTextField
          control={form.control}
          name="text"
          label={t("report.details")}
          hint={t("report.detailsHint")}
          characterLimit={MAX_REPORT_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
