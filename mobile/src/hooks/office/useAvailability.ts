import type { Availability } from "@meumocho/contracts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

/** The whole booking window in one request, so that changing month or planning a series is instant. */
export function useAvailability(officeId: string): UseQueryResult<Availability> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.offices.availability(officeId),
    queryFn: ({ signal }) => api.getAvailability({ params: { id: officeId }, query: {}, signal }),
    // Reads again on each return to the screen: a hold may have begun or ended meanwhile.
    enabled: useIsFocused(),
  });
}
