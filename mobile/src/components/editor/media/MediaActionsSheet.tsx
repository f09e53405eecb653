import type { Media, Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MediaViewer } from "@/components/office/MediaViewer";
import { ConfirmDialog, ErrorNotice, Notice, QuickAction, Sheet } from "@/components/ui";
import { canDeleteMedia, reorderMediaIds } from "@/helpers/editor/media";
import { findCover } from "@/helpers/office/cover";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useMediaLabel } from "@/hooks/editor/useMediaLabel";
import { useDeleteMedia, useReorderMedia } from "@/hooks/editor/useMediaMutations";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

interface MediaActionsSheetProps {
  office: Office;
  item: Media;
  isOpen: boolean;
  onClose(): void;
}

/** Stays open after a move, so that an item can move several positions in a row. */
export function MediaActionsSheet({
  office,
  item,
  isOpen,
  onClose,
}: MediaActionsSheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const isOnline = useIsOnline();
  const reorderMedia = useReorderMedia(office.id);
  const deleteMedia = useDeleteMedia(office.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const label = useMediaLabel(office.media, item);
  useAnnouncement(isOpen ? label : undefined);

  const index = office.media.indexOf(item);
  const isDisabled = !isOnline || reorderMedia.isPending;
  const canDelete = canDeleteMedia(office, item);

  function moveItem(targetIndex: number, onSuccess?: () => void): void {
    reorderMedia.mutate(reorderMediaIds(office.media, item.id, targetIndex), { onSuccess });
  }

  function handleClose(): void {
    reorderMedia.reset();
    onClose();
  }

  function handlePlayPress(): void {
    handleClose();
    setIsPlaying(true);
  }

  function handleDeletePress(): void {
    handleClose();
    deleteMedia.reset();
    setIsConfirmingDeletion(true);
  }

  return (
    <>
      <Sheet title={label} isOpen={isOpen} onClose={handleClose}>
        <ErrorNotice error={reorderMedia.error} />
        <View className="flex-row gap-1">
          {item.kind === "video" ? (
            <QuickAction icon="play" label={t("media.play")} onPress={handlePlayPress} />
          ) : (
            <QuickAction
              icon="star"
              label={t("media.makeCover")}
              isDisabled={isDisabled || item === findCover(office.media)}
              onPress={() => moveItem(0, onClose)}
            />
          )}
          <QuickAction
            icon="chevronLeft"
            label={t("media.moveEarlier")}
            isDisabled={isDisabled || index === 0}
            onPress={() => moveItem(index - 1)}
          />
          <QuickAction
            icon="chevronRight"
            label={t("media.moveLater")}
            isDisabled={isDisabled || index === office.media.length - 1}
            onPress={() => moveItem(index + 1)}
          />
          <QuickAction
            icon="delete"
            label={t("media.delete")}
            isDisabled={isDisabled || !canDelete}
            onPress={handleDeletePress}
          />
        </View>
        {!canDelete && <Notice tone="neutral" message={t("media.photoMinimum")} />}
      </Sheet>
      {isPlaying && (
        <MediaViewer
          media={office.media}
          initialIndex={index}
          onClose={() => setIsPlaying(false)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        title={t(`media.deleteTitle.${item.kind}`)}
        message={t("media.deleteMessage")}
        confirmLabel={t("media.delete")}
        tone="danger"
        isLoading={deleteMedia.isPending}
        error={deleteMedia.error}
        requiresNetwork
        onConfirm={() => deleteMedia.mutate(item.id)}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
