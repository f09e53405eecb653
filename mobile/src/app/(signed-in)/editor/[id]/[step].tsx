import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OfficeStepScreen } from "@/components/editor/OfficeStepScreen";
import { isEditorStep } from "@/helpers/editor/steps";

export default function OfficeStepRoute(): ReactNode {
  const { id, step, mode } = useLocalSearchParams<{ id: string; step: string; mode?: string }>();
  if (!isEditorStep(step)) return <Redirect href={`/editor/${id}`} />;
  return <OfficeStepScreen key={id} officeId={id} step={step} isWizard={mode === "wizard"} />;
}
