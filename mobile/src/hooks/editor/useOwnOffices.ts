import { MAX_PAGE_SIZE, type OwnOffice } from "@meumocho/contracts";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

export function useOwnOffices(): PagedQuery<OwnOffice> {
  const api = useApi();
  const query = usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.ownPages,
    queryFn: ({ pageParam, signal }) =>
      api.listOwnOffices({
        query: { cursor: pageParam, limit: MAX_PAGE_SIZE },
        signal,
        storageKey: pageParam ? undefined : "ownOffices",
      }),
  });
  const { refetch } = query;

  // Refetches on focus: the tab stays mounted while a restriction or a suspension hides an office.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return query;
}
