import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui";
import { useFinishStep } from "@/hooks/editor/useFinishStep";
import type { StepProps } from "@/hooks/editor/useStepForm";
import { useUploads } from "@/stores/uploadsStore";

import { StepLayout } from "../steps/StepLayout";
import { MediaActionsSheet } from "./MediaActionsSheet";
import { MediaSources } from "./MediaSources";
import { MediaTile } from "./MediaTile";
import { UploadTile } from "./UploadTile";

const CELL_CLASSES = "w-1/2 p-1.5";

export function MediaStep({ office, step, isWizard }: StepProps): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const uploads = useUploads(office.id);
  const finishStep = useFinishStep(step, isWizard);
  // `selectedId` outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedItem = office.media.find((item) => item.id === selectedId);

  function handleSelect(mediaId: string): void {
    setSelectedId(mediaId);
    setIsSheetOpen(true);
  }

  return (
    <StepLayout
      step={step}
      isWizard={isWizard}
      footer={
        <Button
          label={isWizard ? t("common:actions.continue") : t("common:actions.done")}
          onPress={() => finishStep(office.id)}
        />
      }
    >
      <MediaSources office={office} />
      <View className="-m-1.5 flex-row flex-wrap">
        {office.media.map((item) => (
          <View key={item.id} className={CELL_CLASSES}>
            <MediaTile media={office.media} item={item} onPress={() => handleSelect(item.id)} />
          </View>
        ))}
        {uploads.map((upload) => (
          <View key={upload.id} className={CELL_CLASSES}>
            <UploadTile upload={upload} />
          </View>
        ))}
      </View>
      {selectedItem && (
        <MediaActionsSheet
          office={office}
          item={selectedItem}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StepLayout>
  );
}
