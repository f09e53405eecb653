import { MAX_MEDIA_PER_OFFICE, type Office } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";

import { validateSelection, type RejectionReason } from "@/helpers/editor/media";
import { useServices } from "@/providers/ServicesContext";
import type { MediaPicker, MediaPickResult } from "@/services/types";
import { consumeInterruptedPick, setOpenPick } from "@/stores/mediaPickStore";
import { addUpload, useUploads } from "@/stores/uploadsStore";

import { useStartUpload } from "./useMediaMutations";

/** `photo` and `video` open the camera. `interrupted` is the pick of a launch that was killed. */
type MediaSource = "library" | "photo" | "video" | "interrupted";

export interface MediaAddition {
  addMedia(source: MediaSource): void;
  /** Saved media and unfinished uploads. */
  itemCount: number;
  /** True while the picker is open, and while it compresses the selection. */
  isPicking: boolean;
  // The outcome of the last `addMedia` call.
  rejections: [reason: RejectionReason, fileCount: number][];
  isPermissionDenied: boolean;
  hasPickerFailed: boolean;
}

function pickMedia(
  mediaPicker: MediaPicker,
  source: MediaSource,
  freeCount: number,
): Promise<MediaPickResult> {
  if (source === "library") return mediaPicker.pickFromLibrary(freeCount);
  if (source === "interrupted") return mediaPicker.takeInterruptedResult();
  return mediaPicker.captureWithCamera(source);
}

export function useAddMedia(office: Office): MediaAddition {
  const { mediaPicker } = useServices();
  const startUpload = useStartUpload(office.id);
  const itemCount = office.media.length + useUploads(office.id).length;

  const { mutate, data, isPending, isError } = useMutation({
    async mutationFn(source: MediaSource) {
      const freeCount = MAX_MEDIA_PER_OFFICE - itemCount;
      setOpenPick(office.id);
      const result = await pickMedia(mediaPicker, source, freeCount);
      const files = result.status === "picked" ? result.items : [];

      const { acceptedFiles, rejectionCounts } = validateSelection(files, freeCount);
      for (const file of acceptedFiles) {
        const upload = { id: randomUUID(), officeId: office.id, file };
        addUpload(upload);
        startUpload(upload);
      }
      return { status: result.status, rejections: [...rejectionCounts] };
    },
    onSettled: () => setOpenPick(null),
  });

  useEffect(() => {
    if (consumeInterruptedPick(office.id)) mutate("interrupted");
  }, [mutate, office.id]);

  return {
    addMedia: mutate,
    itemCount,
    isPicking: isPending,
    rejections: data?.rejections ?? [],
    isPermissionDenied: data?.status === "permission_denied",
    hasPickerFailed: isError,
  };
}
