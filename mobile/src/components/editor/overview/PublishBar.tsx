import type { Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { ActionBar, Button, ErrorNotice } from "@/components/ui";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useUpdateOffice } from "@/hooks/editor/useOfficeMutations";
import { useUnsavedSteps } from "@/stores/unsavedEditsStore";

import { PublishBlockedSheet } from "./PublishBlockedSheet";
import { PublishedSheet } from "./PublishedSheet";
import { UnsavedEditsSheet } from "./UnsavedEditsSheet";

/** Publishes a draft or resumes a paused office. Only the server runs the publish checks. */
export function PublishBar({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("editor");
  const { mutate: updateOffice, error, isPending } = useUpdateOffice(office.id);
  const [openSheet, setOpenSheet] = useState<"unsaved" | "blocked" | "published" | null>(null);
  const unsavedSteps = useUnsavedSteps(office.id);
  const isDraft = office.status === "draft";
  const isBlocked = hasErrorCode(error, "publish_blocked");

  function handlePublished(): void {
    playSuccessHaptic();
    if (isDraft) setOpenSheet("published");
  }

  function handleFailure(failure: Error): void {
    if (hasErrorCode(failure, "publish_blocked")) setOpenSheet("blocked");
  }

  function handlePublish(): void {
    setOpenSheet(null);
    updateOffice({ status: "published" }, { onSuccess: handlePublished, onError: handleFailure });
  }

  function handlePublishPress(): void {
    if (unsavedSteps.length > 0) setOpenSheet("unsaved");
    else handlePublish();
  }

  return (
    <>
      {office.status !== "published" && !office.isSuspended && (
        <ActionBar>
          {!isBlocked && <ErrorNotice error={error} onRetry={handlePublishPress} />}
          <Button
            label={isDraft ? t("publish.action") : t("publish.resume")}
            isLoading={isPending}
            requiresNetwork
            onPress={handlePublishPress}
          />
        </ActionBar>
      )}
      <UnsavedEditsSheet
        officeId={office.id}
        unsavedSteps={unsavedSteps}
        isOpen={openSheet === "unsaved"}
        onPublish={handlePublish}
        onClose={() => setOpenSheet(null)}
      />
      <PublishBlockedSheet
        officeId={office.id}
        fieldErrors={isBlocked ? error.fieldErrors : []}
        isOpen={openSheet === "blocked"}
        onClose={() => setOpenSheet(null)}
      />
      <PublishedSheet
        office={office}
        isOpen={openSheet === "published"}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
