import { MAX_OFFICE_TEXT_LENGTHS, officeFields } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "@/components/ui";
import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";

import { StepForm } from "./StepForm";

const rulesSchema = z.object(officeFields).pick({ rules: true, arrivalInstructions: true });

export function RulesStep(props: StepProps): ReactNode {
  const { t } = useTranslation("editor");
  const form = useStepForm(props, rulesSchema, {
    rules: props.office.rules ?? "",
    arrivalInstructions: props.office.arrivalInstructions ?? "",
  });

  return (
    <StepForm {...props} form={form}>
      <FormTextField
        control={form.control}
        name="rules"
        label={t("rules.houseRules")}
        placeholder={t("rules.houseRulesPlaceholder")}
        hint={t("rules.houseRulesHint")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.rules}
        multiline
      />
      <FormTextField
        control={form.control}
        name="arrivalInstructions"
        label={t("rules.arrival")}
        placeholder={t("rules.arrivalPlaceholder")}
        hint={t("rules.arrivalHint")}
        characterLimit={MAX_OFFICE_TEXT_LENGTHS.arrivalInstructions}
        multiline
      />
    </StepForm>
  );
}
