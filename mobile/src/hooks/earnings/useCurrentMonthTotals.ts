import type { MonthTotals } from "@meumocho/contracts";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

/** Offline, the result can be that of an earlier `month`. */
export function useCurrentMonthTotals(): MonthTotals | undefined {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.bookings.currentMonthTotals,
    // The totals cover every page, so the request uses the minimum `limit`.
    queryFn: ({ signal }) => api.getEarnings({ query: { limit: 1 }, signal }),
    enabled: useIsFocused(),
  }).data;
}
