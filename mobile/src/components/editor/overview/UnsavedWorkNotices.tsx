import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { EditorStep } from "@/helpers/editor/steps";
import { useUnsavedSteps } from "@/stores/unsavedEditsStore";
import { useUploadCounts } from "@/stores/uploadsStore";

/** Links to each step with unsaved edits or failed uploads. */
export function UnsavedWorkNotices({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const unsavedSteps = useUnsavedSteps(officeId);
  const { failedCount } = useUploadCounts(officeId);

  function renderNotice(step: EditorStep, message: string): ReactNode {
    const onPress = (): void => router.navigate(`/editor/${officeId}/${step}`);
    const action = { label: t("unsaved.review"), onPress };
    return <Notice key={step} tone="warning" message={message} action={action} />;
  }

  return (
    <>
      {unsavedSteps.map((step) =>
        renderNotice(step, t("unsaved.message", { step: t(`steps.${step}.name`) })),
      )}
      {failedCount > 0 && renderNotice("media", t("unsaved.failedUploads", { count: failedCount }))}
    </>
  );
}
