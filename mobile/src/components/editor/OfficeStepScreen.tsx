import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { EditorStep } from "@/helpers/editor/steps";
import type { StepProps } from "@/hooks/editor/useStepForm";

import { AddressStep } from "./address/AddressStep";
import { MediaStep } from "./media/MediaStep";
import { OwnOfficeLoader } from "./OwnOfficeLoader";
import { BasicsStep } from "./steps/BasicsStep";
import { EquipmentStep } from "./steps/EquipmentStep";
import { PricesStep } from "./steps/PricesStep";
import { RulesStep } from "./steps/RulesStep";

const STEP_COMPONENTS: Record<EditorStep, ComponentType<StepProps>> = {
  basics: BasicsStep,
  address: AddressStep,
  equipment: EquipmentStep,
  rules: RulesStep,
  media: MediaStep,
  prices: PricesStep,
};

interface OfficeStepScreenProps extends Omit<StepProps, "office"> {
  officeId: string;
}

export function OfficeStepScreen({ officeId, step, isWizard }: OfficeStepScreenProps): ReactNode {
  const { t } = useTranslation("editor");
  const Step = STEP_COMPONENTS[step];
  return (
    <OwnOfficeLoader officeId={officeId} title={t(`steps.${step}.name`)}>
      {(office) => <Step office={office} step={step} isWizard={isWizard} />}
    </OwnOfficeLoader>
  );
}
