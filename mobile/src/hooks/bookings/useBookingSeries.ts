import type { BookingSeries } from "@meumocho/contracts";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { listCachedBookings, updateCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { getListPollInterval } from "@/helpers/bookings/polling";
import { useApi } from "@/providers/ApiContext";

/** Starts from the dates that the cached lists hold, which may be fewer than all. */
export function useBookingSeries(id: string): UseQueryResult<BookingSeries> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery<BookingSeries>({
    queryKey: queryKeys.bookings.series(id),
    async queryFn({ signal }) {
      const series = await api.getBookingSeries({ params: { id }, signal });
      updateCachedBookings(queryClient, series.bookings);
      return series;
    },
    initialData() {
      const bookings = listCachedBookings(queryClient)
        .filter((booking) => booking.series?.id === id)
        .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
      return bookings.length > 0 ? { id, bookings } : undefined;
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => state.data && getListPollInterval(state.data.bookings),
  });
}
