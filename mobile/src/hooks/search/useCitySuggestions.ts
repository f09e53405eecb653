import type { CitySuggestion, Page, Uf } from "@meumocho/contracts";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import { useApi } from "@/providers/ApiContext";

export const DEBOUNCE_DELAY_MS = 250;
/** The number of rows that fit above the keyboard. */
export const SUGGESTION_COUNT = 5;

/** Each text has its own query, so a late response to an earlier text is never shown. */
export function useCitySuggestions(
  text: string,
  uf: Uf | null,
): UseQueryResult<Page<CitySuggestion>> {
  const api = useApi();
  const query = { q: useDebouncedValue(text, DEBOUNCE_DELAY_MS), uf, limit: SUGGESTION_COUNT };

  return useQuery({
    queryKey: queryKeys.citySuggestions(query),
    queryFn: ({ signal }) => api.listCities({ query, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
