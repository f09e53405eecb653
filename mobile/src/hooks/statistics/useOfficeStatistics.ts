import type { Office, OfficeOccupancy, OwnerStatistics, PeriodPrice } from "@meumocho/contracts";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

/** Refetches on focus. Offline, `earnings` can be those of an earlier month. */
export function useOwnerStatistics(): OwnerStatistics | undefined {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.bookings.ownerStatistics,
    queryFn: ({ signal }) => api.getOwnerStatistics({ signal, storageKey: "ownerStatistics" }),
    enabled: useIsFocused(),
  }).data;
}

/** Returns a lookup by office id. It finds nothing for a draft, or before the first response. */
export function useOccupancyLookup(): (officeId: string) => OfficeOccupancy | undefined {
  const occupancies = useOwnerStatistics()?.occupancies;
  return (officeId) => occupancies?.find((occupancy) => occupancy.officeId === officeId);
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
