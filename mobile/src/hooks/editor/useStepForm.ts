import type { Office, OfficeChanges } from "@meumocho/contracts";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";

import type { EditorStep } from "@/helpers/editor/steps";

import { useFinishStep } from "./useFinishStep";
import { useUpdateOffice } from "./useOfficeMutations";
import { usePersistedForm, type PersistedForm } from "./usePersistedForm";

export interface StepProps {
  office: Office;
  step: EditorStep;
  /** True while a new office goes through the steps in order. */
  isWizard: boolean;
}

/** Submitting saves the step's fields on the server, then leaves the step. */
export function useStepForm<Input extends FieldValues, Output extends OfficeChanges>(
  { office, step, isWizard }: StepProps,
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input & DefaultValues<Input>>,
): PersistedForm<Input, Output> {
  const updateOffice = useUpdateOffice(office.id);
  const finishStep = useFinishStep(step, isWizard);

  return usePersistedForm({
    officeId: office.id,
    step,
    schema,
    savedValues,
    async onSubmit(changes) {
      await updateOffice.mutateAsync(changes);
      finishStep(office.id);
    },
  });
}
