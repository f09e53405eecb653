import type { OfficeCard } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { mapItems, type PagedData } from "@/api/pagedData";
import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

/** The mutation's variable is the new `isFavourite`. */
export function useFavouriteToggle(officeId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  const request = { params: { id: officeId } };

  return useMutation({
    // Serialises the requests, so that quick toggles reach the server in order.
    scope: { id: `favourite:${officeId}` },
    mutationFn: (isFavourite) =>
      isFavourite ? api.addFavourite(request) : api.removeFavourite(request),
    async onSuccess(_response, isFavourite) {
      const { searches, favourites, detail } = queryKeys.offices;
      // Refetching a search would repeat the request of every loaded page.
      queryClient.setQueriesData<PagedData<OfficeCard>>(
        { queryKey: searches },
        (data) =>
          data &&
          mapItems(data, (card) => (card.id === officeId ? { ...card, isFavourite } : card)),
      );
      await Promise.all([
        // A fetch in flight would overwrite that update.
        queryClient.invalidateQueries({ queryKey: searches, fetchStatus: "fetching" }),
        queryClient.invalidateQueries({ queryKey: favourites }),
        queryClient.invalidateQueries({ queryKey: detail(officeId) }),
      ]);
    },
  });
}
