import type { FavouriteCard } from "@meumocho/contracts";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

export function useFavourites(): PagedQuery<FavouriteCard> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.favourites,
    queryFn: ({ pageParam, signal }) =>
      api.listFavourites({ query: { cursor: pageParam }, signal }),
  });
}
