import type { Office } from "@meumocho/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

export function useOffice(officeId: string): UseQueryResult<Office> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.detail(officeId),
    queryFn: ({ signal }) => api.getOffice({ params: { id: officeId }, signal }),
  });
}
