import type { FavouriteCard, OfficeCard, Page } from "@meumocho/contracts";
import { useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useMemo } from "react";

import { queryKeys } from "@/api/queryKeys";

type Card = OfficeCard | FavouriteCard;

/** The office's card in a cached search or in the favourites, as it was when the screen opened. */
export function useCachedOfficeCard(officeId: string): Card | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      [queryKeys.offices.searches, queryKeys.offices.favourites]
        .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<Card>>>({ queryKey }))
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap((page) => page.items)
        .find((card) => card.id === officeId),
    [officeId, queryClient],
  );
}
