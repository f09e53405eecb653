import { endpoints } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";

import { useFileTransfer } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";

import { useMediaCache } from "./useMediaCache";

/**
 * The returned function uploads the first frame of the item `mediaId`, if it has no thumbnail. The
 * frame comes from the served video, so it is never one that the owner trimmed away. A failure is
 * not shown: the gallery falls back to the cover, and the media step tries again when it opens.
 */
export function useCreateVideoThumbnail(officeId: string): (mediaId: string) => void {
  const { extractVideoFrame } = useServices();
  const fileTransfer = useFileTransfer();
  const { findMedia, updateMedia } = useMediaCache(officeId);

  const { mutate } = useMutation({
    // Serial, so that a second call for one item finds the thumbnail of the first.
    scope: { id: `videoThumbnails:${officeId}` },
    async mutationFn(mediaId: string) {
      const item = findMedia(mediaId);
      if (!item || item.thumbnailUrl !== null) return;
      const video = await fileTransfer.uploadFile(endpoints.uploadVideoThumbnail, {
        params: { id: officeId, mediaId },
        fileUri: await extractVideoFrame(item.url),
        mimeType: "image/jpeg",
      });
      updateMedia((media) => media.map((other) => (other.id === mediaId ? video : other)));
    },
  });
  return mutate;
}
