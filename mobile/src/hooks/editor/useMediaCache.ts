import type { Media, Office } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";

interface MediaCache {
  findMedia(mediaId: string): Media | undefined;
  updateMedia(update: (media: Media[]) => Media[]): void;
  invalidateOffices(): void;
}

export function useMediaCache(officeId: string): MediaCache {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.offices.detail(officeId);
  return {
    findMedia: (mediaId) =>
      queryClient.getQueryData<Office>(queryKey)?.media.find(({ id }) => id === mediaId),
    updateMedia(update) {
      queryClient.setQueryData<Office>(
        queryKey,
        (office) => office && { ...office, media: update(office.media) },
      );
    },
    invalidateOffices() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  };
}
