import type { ReactNode } from "react";

import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";

import { BasicsFields, basicsSchema } from "./BasicsFields";
import { StepForm } from "./StepForm";

export function BasicsStep(props: StepProps): ReactNode {
  const { title, description, nickname } = props.office;
  const form = useStepForm(props, basicsSchema, {
    title,
    description: description ?? "",
    nickname: nickname ?? "",
  });
  return (
    <StepForm {...props} form={form}>
      <BasicsFields form={form} />
    </StepForm>
  );
}
