import { endpoints } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ignoreNotFound } from "@/api/ApiError";
import { useApi, useFileTransfer } from "@/providers/ApiContext";
import { removeUpload, setUploadAttempt, type Upload } from "@/stores/uploadsStore";

import { useCreateVideoThumbnail } from "./useCreateVideoThumbnail";
import { useMediaCache } from "./useMediaCache";

export function useReorderMedia(officeId: string): UseMutationResult<unknown, Error, string[]> {
  const api = useApi();
  const { updateMedia, invalidateOffices } = useMediaCache(officeId);
  return useMutation({
    mutationFn: (mediaIds: string[]) =>
      api.reorderMedia({ params: { id: officeId }, body: { mediaIds } }),
    onSuccess: ({ media }) => updateMedia(() => media),
    onSettled: invalidateOffices,
  });
}

export function useDeleteMedia(officeId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { updateMedia, invalidateOffices } = useMediaCache(officeId);
  return useMutation({
    mutationFn: (mediaId) =>
      api.deleteMedia({ params: { id: officeId, mediaId } }).catch(ignoreNotFound),
    onSuccess: (_, mediaId) => updateMedia((media) => media.filter(({ id }) => id !== mediaId)),
    onSettled: invalidateOffices,
  });
}

/** The returned function starts an attempt, which continues after the screen has unmounted. */
export function useStartUpload(officeId: string): (upload: Upload) => void {
  const fileTransfer = useFileTransfer();
  const { updateMedia, invalidateOffices } = useMediaCache(officeId);
  const createVideoThumbnail = useCreateVideoThumbnail(officeId);

  const { mutate } = useMutation({
    // The server appends each file on arrival, so uploading in series keeps the picked order.
    scope: { id: `uploads:${officeId}` },
    mutationFn({ id, file, abortController }: Upload & { abortController: AbortController }) {
      const setProgress = (fraction: number): void =>
        setUploadAttempt(id, { status: "active", fraction, abortController });
      setProgress(0);
      return fileTransfer.uploadFile(endpoints.uploadMedia, {
        params: { id: officeId },
        headers: { "idempotency-key": id },
        fileUri: file.uri,
        mimeType: file.mimeType,
        signal: abortController.signal,
        onProgress: setProgress,
      });
    },
    onSuccess(item, upload) {
      // A refetch can have added `item` already.
      updateMedia((media) => (media.some(({ id }) => id === item.id) ? media : [...media, item]));
      removeUpload(upload.id);
      invalidateOffices();
      createVideoThumbnail(item.id);
    },
    onError(error, upload) {
      setUploadAttempt(upload.id, { status: "failed", error });
      // The server keeps a file whose response was lost, or that was cancelled after its last byte.
      invalidateOffices();
    },
  });

  return (upload) => {
    const abortController = new AbortController();
    setUploadAttempt(upload.id, { status: "active", fraction: null, abortController });
    mutate({ ...upload, abortController });
  };
}
