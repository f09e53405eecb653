import { useState, type ReactNode } from "react";

import { useFinishStep } from "@/hooks/editor/useFinishStep";
import { useCreateOffice } from "@/hooks/editor/useOfficeMutations";
import { usePersistedForm } from "@/hooks/editor/usePersistedForm";

import { OfficeStepScreen } from "./OfficeStepScreen";
import { BasicsFields, basicsSchema } from "./steps/BasicsFields";
import { StepForm } from "./steps/StepForm";

/** The wizard's first step. Once it has created the draft, going back to it edits that draft. */
export function NewOfficeScreen(): ReactNode {
  const [draftId, setDraftId] = useState<string | null>(null);
  const createOffice = useCreateOffice();
  const finishStep = useFinishStep("basics", true);
  const form = usePersistedForm({
    officeId: null,
    step: "basics",
    schema: basicsSchema,
    savedValues: { title: "", description: "", nickname: "" },
    async onSubmit(basics) {
      const draft = await createOffice.mutateAsync(basics);
      setDraftId(draft.id);
      finishStep(draft.id);
    },
  });

  if (draftId !== null) return <OfficeStepScreen officeId={draftId} step="basics" isWizard />;
  return (
    <StepForm step="basics" isWizard form={form}>
      <BasicsFields form={form} />
    </StepForm>
  );
}
