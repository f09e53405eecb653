import type { Office, OfficeOccupancy, PeriodPrice } from "@meumocho/contracts";
import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

/** Returns a lookup by office id. It finds nothing for a draft, or before the first response. */
export function useOccupancyLookup(): (officeId: string) => OfficeOccupancy | undefined {
  const api = useApi();
  const { data, refetch } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.offices.occupancies,
    queryFn: ({ signal }) => api.listOfficeOccupancies({ signal }),
  });

  // A tab stays mounted while other screens change bookings, blocks and schedules.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (officeId) => data?.items.find((occupancy) => occupancy.officeId === officeId);
}

/** Empty until loaded, and after a failure: the editor works without it. */
export function useMedianPrices({ id, city }: Office): PeriodPrice[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.offices.medianPrices(id, city),
    queryFn: ({ signal }) => api.listMedianPrices({ params: { id }, signal }),
  });
  return data?.items ?? [];
}
