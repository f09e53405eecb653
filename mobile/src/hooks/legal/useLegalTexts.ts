import type { LegalTexts } from "@meumocho/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";
import { useLanguage } from "@/providers/useLanguage";

export function useLegalTexts(): UseQueryResult<LegalTexts> {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.legalTexts(language),
    queryFn: ({ signal }) => api.getLegalTexts({ query: { language }, signal }),
  });
}
