import type { Office } from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, QuickAction, Sheet } from "@/components/ui";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useDeleteDraft, useUpdateOffice } from "@/hooks/editor/useOfficeMutations";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { showSnackbar } from "@/stores/snackbarStore";

import { DuplicateForm } from "./DuplicateForm";

export function OfficeActions({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation(["editor", "calendar"]);
  return (
    <View className="flex-row">
      <QuickAction
        icon="show"
        label={t("overview.preview")}
        onPress={() => router.navigate(`/offices/${office.id}`)}
      />
      <QuickAction
        icon="calendar"
        label={t("calendar:schedule.shortTitle")}
        onPress={() => router.navigate(`/schedule/${office.id}`)}
      />
      {!office.isSuspended && <DuplicateAction office={office} />}
      {office.status === "published" && <PauseAction officeId={office.id} />}
      {office.status === "draft" && <DeleteAction officeId={office.id} />}
    </View>
  );
}

function DuplicateAction({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("editor");
  const [isOpen, setIsOpen] = useState(false);

  function handleDuplicated(draftId: string): void {
    playSuccessHaptic();
    setIsOpen(false);
    router.replace(`/editor/${draftId}`);
    showSnackbar(t("duplicate.result"));
  }

  return (
    <>
      <QuickAction icon="copy" label={t("duplicate.action")} onPress={() => setIsOpen(true)} />
      <Sheet title={t("duplicate.title")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DuplicateForm office={office} onDuplicated={handleDuplicated} />
      </Sheet>
    </>
  );
}

function PauseAction({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const updateOffice = useUpdateOffice(officeId);
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(): void {
    setIsOpen(false);
    updateOffice.reset();
  }

  return (
    <>
      <QuickAction icon="pause" label={t("pause.action")} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        title={t("pause.title")}
        message={t("pause.message")}
        confirmLabel={t("pause.confirm")}
        isLoading={updateOffice.isPending}
        error={updateOffice.error}
        requiresNetwork
        onConfirm={() => updateOffice.mutate({ status: "paused" }, { onSuccess: handleClose })}
        onCancel={handleClose}
      />
    </>
  );
}

function DeleteAction({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation("editor");
  const goBack = useGoBack();
  const deleteDraft = useDeleteDraft(officeId);
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(): void {
    setIsOpen(false);
    deleteDraft.reset();
  }

  return (
    <>
      <QuickAction icon="delete" label={t("deletion.action")} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen && !deleteDraft.isSuccess}
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmLabel={t("deletion.confirm")}
        tone="danger"
        isLoading={deleteDraft.isPending}
        error={deleteDraft.error}
        requiresNetwork
        onConfirm={() => deleteDraft.mutate(undefined, { onSuccess: goBack })}
        onCancel={handleClose}
      />
    </>
  );
}
