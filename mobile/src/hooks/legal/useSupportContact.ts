import type { SupportContact } from "@meumocho/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { HIGH_PRIORITY_PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** SignedInNavigator calls it too, so that the contact is cached before the phone goes offline. */
export function useSupportContact(): UseQueryResult<SupportContact> {
  const api = useApi();
  return useQuery({
    ...HIGH_PRIORITY_PERSISTED_QUERY,
    queryKey: queryKeys.supportContact,
    queryFn: ({ signal }) => api.getSupportContact({ signal }),
    staleTime: STALE_TIME_MS,
  });
}
