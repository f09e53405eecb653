import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, Button, SettingsGroup, Sheet, Text } from "@/components/ui";
import type { EditorStep } from "@/helpers/editor/steps";

interface UnsavedEditsSheetProps {
  officeId: string;
  unsavedSteps: EditorStep[];
  isOpen: boolean;
  onPublish(): void;
  onClose(): void;
}

/** Asks before publishing the saved values of steps that have unsaved edits. */
export function UnsavedEditsSheet({
  officeId,
  unsavedSteps,
  isOpen,
  onPublish,
  onClose,
}: UnsavedEditsSheetProps): ReactNode {
  const { t } = useTranslation("editor");

  function handleStepPress(step: EditorStep): void {
    onClose();
    router.navigate(`/editor/${officeId}/${step}`);
  }

  return (
    <Sheet title={t("publish.unsaved.title")} isOpen={isOpen} onClose={onClose}>
      <Text color="muted">{t("publish.unsaved.message")}</Text>
      <SettingsGroup>
        {unsavedSteps.map((step) => (
          <ActionRow
            key={step}
            icon="edit"
            label={t("publish.unsaved.review", { step: t(`steps.${step}.name`) })}
            onPress={() => handleStepPress(step)}
          />
        ))}
      </SettingsGroup>
      <Button
        label={t("publish.unsaved.confirm")}
        variant="outline"
        requiresNetwork
        onPress={onPublish}
      />
    </Sheet>
  );
}
