import type { BookingSeries } from "@meumocho/contracts";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { listCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { getListPollInterval } from "@/helpers/bookings/polling";
import { useApi } from "@/providers/ApiContext";

/** `initialData` has the bookings of the cached lists, which may be fewer than `bookingCount`. */
export function useBookingSeries(id: string): UseQueryResult<BookingSeries> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery<BookingSeries>({
    queryKey: queryKeys.bookings.series(id),
    queryFn: ({ signal }) => api.getBookingSeries({ params: { id }, signal }),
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
