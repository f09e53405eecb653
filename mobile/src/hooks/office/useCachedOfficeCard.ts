import type { FavouriteCard, OfficeCard } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { listItems, type PagedData } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";

type Card = OfficeCard | FavouriteCard;

/** The office's card in a cached search or in the favourites, as it was when the screen opened. */
export function useCachedOfficeCard(officeId: string): Card | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      [queryKeys.offices.searches, queryKeys.offices.favourites]
        .flatMap((queryKey) => queryClient.getQueriesData<PagedData<Card>>({ queryKey }))
        .flatMap(([, data]) => (data ? listItems(data) : []))
        .find((card) => card.id === officeId),
    [officeId, queryClient],
  );
}
