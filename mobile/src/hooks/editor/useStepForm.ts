import type { Office, OfficeChanges } from "@meumocho/contracts";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";

import { getSavedFields } from "@/helpers/editor/savedFields";
import type { EditorStep } from "@/helpers/editor/steps";
import { pickChangedFields } from "@/helpers/forms/pickChangedFields";

import { useFinishStep } from "./useFinishStep";
import { useUpdateOffice } from "./useOfficeMutations";
import { usePersistedForm, type PersistedForm } from "./usePersistedForm";

export interface StepProps {
  office: Office;
  step: EditorStep;
  /** True while a new office goes through the steps in order. */
  isWizard: boolean;
}

/** Submitting sends `toOfficeChanges` of the fields that differ from `office`, and leaves the step. */
export function useStepForm<Input extends FieldValues, Output extends FieldValues>(
  { office, step, isWizard }: StepProps,
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input & DefaultValues<Input>>,
  toOfficeChanges: (changedFields: Partial<Output>, values: Output) => OfficeChanges = (
    changedFields,
  ) => changedFields,
): PersistedForm<Input, Output> {
  const updateOffice = useUpdateOffice(office.id);
  const finishStep = useFinishStep(step, isWizard);

  return usePersistedForm({
    officeId: office.id,
    step,
    schema,
    savedValues,
    async onSubmit(values) {
      const changedFields = pickChangedFields(values, getSavedFields(office));
      await updateOffice.mutateAsync(toOfficeChanges(changedFields, values));
      finishStep(office.id);
    },
  });
}
