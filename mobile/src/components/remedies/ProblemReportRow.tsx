import {
  BOOKING_REPORT_REASONS_BY_ROLE,
  MAX_REPORT_LENGTH,
  type Booking,
} from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionRow, FormTextField, OptionList, Sheet, SubmitButton, Text } from "@/components/ui";
import { useProblemReportForm } from "@/hooks/remedies/useProblemReportForm";

export function ProblemReportRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("remedies");
  const [isOpen, setIsOpen] = useState(false);
  const form = useProblemReportForm(booking.id, () => setIsOpen(false));
  const { field: reasonField } = useController({ control: form.control, name: "reason" });

  return (
    <>
      <ActionRow icon="report" label={t("report.action")} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t("report.action")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <SubmitButton label={t("report.submit")} form={form} isDisabled={!reasonField.value} />
        }
      >
        <View>
          <Text color="muted">{t("report.question")}</Text>
          <OptionList
            options={BOOKING_REPORT_REASONS_BY_ROLE[booking.viewerRole].map((value) => ({
              value,
              label: t(`report.reasons.${value}`),
            }))}
            value={reasonField.value}
            onChange={reasonField.onChange}
          />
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
