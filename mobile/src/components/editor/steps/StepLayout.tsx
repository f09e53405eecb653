import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormScreen, Text } from "@/components/ui";
import type { EditorStep } from "@/helpers/editor/steps";

import { StepHeader } from "./StepHeader";

interface StepLayoutProps {
  step: EditorStep;
  isWizard: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, isWizard, footer, children }: StepLayoutProps): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <FormScreen header={<StepHeader step={step} isWizard={isWizard} />} footer={footer}>
      <View className="gap-1">
        {isWizard && (
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {t(`steps.${step}.title`)}
          </Text>
        )}
        <Text color="muted">{t(`steps.${step}.message`)}</Text>
      </View>
      {children}
    </FormScreen>
  );
}
