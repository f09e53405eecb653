import { endpoints, type Media, type Office } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/ApiError";
import { queryKeys } from "@/api/queryKeys";
import { useApi, useFileTransfer } from "@/providers/ApiContext";
import { removeUpload, setUploadAttempt, type Upload } from "@/stores/uploadsStore";

interface MediaCache {
  updateMedia(update: (media: Media[]) => Media[]): void;
  invalidateOffices(): void;
}

function useMediaCache(officeId: string): MediaCache {
  const queryClient = useQueryClient();
  return {
    updateMedia(update) {
      queryClient.setQueryData<Office>(
        queryKeys.offices.detail(officeId),
        (office) => office && { ...office, media: update(office.media) },
      );
    },
    invalidateOffices() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  };
}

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
    mutationFn: (mediaId) => api.deleteMedia({ params: { id: officeId, mediaId } }),
    onSuccess: (_, mediaId) => updateMedia((media) => media.filter(({ id }) => id !== mediaId)),
    onSettled: invalidateOffices,
  });
}

/** The returned function starts an attempt, which continues after the screen has unmounted. */
export function useStartUpload(officeId: string): (upload: Upload) => void {
  const fileTransfer = useFileTransfer();
  const { updateMedia, invalidateOffices } = useMediaCache(officeId);

  const { mutate } = useMutation({
    // The server appends each file on arrival, so uploading in series keeps the picked order.
    scope: { id: `uploads:${officeId}` },
    mutationFn: ({ id, file, abortController }: Upload & { abortController: AbortController }) =>
      fileTransfer.uploadFile(endpoints.uploadMedia, {
        params: { id: officeId },
        headers: { "idempotency-key": id },
        fileUri: file.uri,
        mimeType: file.mimeType,
        signal: abortController.signal,
        onProgress: (fraction) =>
          setUploadAttempt(id, { status: "active", fraction, abortController }),
      }),
    onSuccess(item, upload) {
      // After a lost response, a refetch has already added `item`.
      updateMedia((media) => (media.some(({ id }) => id === item.id) ? media : [...media, item]));
      removeUpload(upload.id);
      invalidateOffices();
    },
    onError(error, upload) {
      setUploadAttempt(upload.id, { status: "failed", error });
      // The server keeps a file that was cancelled after its last byte, so the owner must see it.
      if (hasErrorCode(error, "cancelled")) invalidateOffices();
    },
  });

  return (upload) => {
    const abortController = new AbortController();
    setUploadAttempt(upload.id, { status: "active", fraction: 0, abortController });
    mutate({ ...upload, abortController });
  };
}
