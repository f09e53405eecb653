import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import type { EditorStep } from "@/helpers/editor/steps";
import type { PersistedForm } from "@/hooks/editor/usePersistedForm";

import { SaveErrorNotice } from "../SaveErrorNotice";
import { StepLayout } from "./StepLayout";

interface StepFormProps<Input extends FieldValues, Output> {
  step: EditorStep;
  isWizard: boolean;
  form: PersistedForm<Input, Output>;
  /** Replaces the footer's default action, which submits `form`. */
  action?: { label: string; onPress(): unknown };
  children: ReactNode;
}

export function StepForm<Input extends FieldValues, Output>({
  step,
  isWizard,
  form,
  action,
  children,
}: StepFormProps<Input, Output>): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const submitLabel = isWizard ? t("wizard.submit") : t("common:actions.save");

  return (
    <StepLayout
      step={step}
      isWizard={isWizard}
      footer={
        <>
          <SaveErrorNotice error={form.submitError} onRetry={action?.onPress ?? form.submit} />
          <Button
            label={action?.label ?? submitLabel}
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={action?.onPress ?? form.submit}
          />
        </>
      }
    >
      {children}
      {!isWizard && form.hasUnsavedChanges && (
        <Button
          label={t("unsaved.discard")}
          variant="ghost"
          tone="danger"
          isDisabled={form.isSubmitting}
          onPress={form.discardChanges}
        />
      )}
    </StepLayout>
  );
}
