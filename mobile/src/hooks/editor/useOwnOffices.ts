import { MAX_PAGE_SIZE, type OwnOffice } from "@meumocho/contracts";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { HIGH_PRIORITY_PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

export function useOwnOfficesQuery({ enabled }: { enabled: boolean }): PagedQuery<OwnOffice> {
  const api = useApi();
  return usePagedQuery({
    // My offices shows today and tomorrow only once it has this list.
    ...HIGH_PRIORITY_PERSISTED_QUERY,
    queryKey: queryKeys.offices.ownPages,
    queryFn: ({ pageParam, signal }) =>
      api.listOwnOffices({
        query: { cursor: pageParam, limit: MAX_PAGE_SIZE },
        signal,
        // `MAX_OFFICES_PER_OWNER` is two pages.
        storageKey: pageParam ? "ownOffices:2" : "ownOffices:1",
      }),
    enabled,
  });
}

/** Loads every page, so that a search covers all offices. */
export function useOwnOffices(): PagedQuery<OwnOffice> {
  const query = useOwnOfficesQuery({ enabled: true });
  const { refetch, hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = query;

  // Refetches on focus: the tab stays mounted while a restriction or a suspension hides an office.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt]);

  return query;
}
