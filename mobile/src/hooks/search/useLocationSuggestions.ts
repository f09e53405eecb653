import type { LocationSuggestion, Uf } from "@meumocho/contracts";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import { useApi } from "@/providers/ApiContext";

import { DEBOUNCE_DELAY_MS, SUGGESTION_COUNT } from "./useCitySuggestions";

/** Lists the locations in `uf` first, and reserves a row for the best match of another state. */
export function useLocationSuggestions(
  text: string,
  uf: Uf | null,
): UseQueryResult<LocationSuggestion[]> {
  const api = useApi();
  const q = useDebouncedValue(text, DEBOUNCE_DELAY_MS);

  return useQuery({
    queryKey: queryKeys.locationSuggestions({ q, uf }),
    async queryFn({ signal }) {
      const query = { q, limit: SUGGESTION_COUNT };
      const [nationalPage, statePage] = await Promise.all([
        api.listLocations({ query, signal }),
        uf ? api.listLocations({ query: { ...query, uf }, signal }) : { items: [] },
      ]);
      const otherLocations = nationalPage.items.filter((location) => location.uf !== uf);
      const stateRowCount = SUGGESTION_COUNT - Math.min(otherLocations.length, 1);
      return [...statePage.items.slice(0, stateRowCount), ...otherLocations].slice(
        0,
        SUGGESTION_COUNT,
      );
    },
    placeholderData: keepPreviousData,
  });
}
