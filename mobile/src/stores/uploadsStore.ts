import type { Media } from "@meumocho/contracts";

import type { PickedMedia } from "@/services/types";
import { createAccountStore, createMemoryStore } from "@/storage/persistedStore";

/** A picked file that the server has not confirmed yet. */
export interface Upload {
  /** Also the Idempotency-Key of every attempt, so a lost response creates no duplicate. */
  id: string;
  officeId: string;
  file: PickedMedia;
}

/** `fraction` is null while the attempt is queued behind another one. */
type UploadAttempt =
  | { status: "active"; fraction: number | null; abortController: AbortController }
  | { status: "failed"; error: unknown };

const useUploadsStore = createAccountStore<{ uploads: Upload[] }>("uploads", { uploads: [] });

// Attempts end with the process, so an upload without one was interrupted by a restart.
const useAttemptsStore = createMemoryStore<Record<string, UploadAttempt | undefined>>({});

export function addUpload(upload: Upload): void {
  useUploadsStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function setUploadAttempt(uploadId: string, attempt: UploadAttempt): void {
  useAttemptsStore.setState({ [uploadId]: attempt });
}

export function removeUpload(uploadId: string): void {
  useUploadsStore.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.id !== uploadId),
  }));
}

/** Removes the uploads that `media` contains, which is the case after a lost response. */
export function removeSavedUploads(media: Media[]): void {
  for (const { id } of useUploadsStore.getState().uploads) {
    if (media.some((item) => item.idempotencyKey === id)) removeUpload(id);
  }
}

export function cancelUpload(uploadId: string): void {
  const attempt = useAttemptsStore.getState()[uploadId];
  if (attempt?.status === "active") attempt.abortController.abort();
  removeUpload(uploadId);
}

export function cancelOfficeUploads(officeId: string): void {
  for (const upload of useUploadsStore.getState().uploads) {
    if (upload.officeId === officeId) cancelUpload(upload.id);
  }
}

export function useUploads(officeId: string): Upload[] {
  const uploads = useUploadsStore((state) => state.uploads);
  return uploads.filter((upload) => upload.officeId === officeId);
}

export function useUploadAttempt(uploadId: string): UploadAttempt | undefined {
  return useAttemptsStore((attempts) => attempts[uploadId]);
}

export function useUploadCounts(officeId: string): { activeCount: number; failedCount: number } {
  const uploads = useUploads(officeId);
  const activeCount = useAttemptsStore(
    (attempts) => uploads.filter((upload) => attempts[upload.id]?.status === "active").length,
  );
  return { activeCount, failedCount: uploads.length - activeCount };
}
