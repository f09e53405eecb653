import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, StackHeader } from "@/components/ui";
import { EDITOR_STEPS, type EditorStep } from "@/helpers/editor/steps";
import { useHomeRoute } from "@/hooks/navigation/useHomeRoute";

interface StepHeaderProps {
  step: EditorStep;
  isWizard: boolean;
  onBack?: () => void;
}

export function StepHeader({ step, isWizard, onBack }: StepHeaderProps): ReactNode {
  const { t } = useTranslation("editor");
  const homeRoute = useHomeRoute();
  const title = t(`steps.${step}.name`);
  const stepIndex = EDITOR_STEPS.indexOf(step);

  if (!isWizard) return <StackHeader title={title} onBack={onBack} />;
  return (
    <>
      <StackHeader title={title} onBack={onBack}>
        <IconButton
          icon="close"
          label={t("wizard.exit")}
          color="muted"
          onPress={() => router.dismissTo(homeRoute)}
        />
      </StackHeader>
      <View
        accessible
        role="progressbar"
        aria-label={t("wizard.progress", { number: stepIndex + 1, total: EDITOR_STEPS.length })}
        className="flex-row gap-1 px-4 pb-2"
      >
        {EDITOR_STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-1 flex-1 rounded-full ${index <= stepIndex ? "bg-brand" : "bg-divider"}`}
          />
        ))}
      </View>
    </>
  );
}
