import type { OfficeReview } from "@meumocho/contracts";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

const FIRST_PAGE_SIZE = 3;

export function useOfficeReviews(officeId: string): PagedQuery<OfficeReview> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.reviews(officeId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listOfficeReviews({
        params: { id: officeId },
        query: cursor ? { cursor } : { limit: FIRST_PAGE_SIZE },
        signal,
      }),
  });
}
