import { MAX_PAGE_SIZE, type OwnOffice } from "@meumocho/contracts";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

export function useOwnOffices(): PagedQuery<OwnOffice> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.ownPages,
    queryFn: ({ pageParam, signal }) =>
      api.listOwnOffices({ query: { cursor: pageParam, limit: MAX_PAGE_SIZE }, signal }),
  });
}
