import type { BookingDetail } from "@meumocho/contracts";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { listCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { getDetailPollInterval } from "@/helpers/bookings/polling";
import { useApi } from "@/providers/ApiContext";
import { getServerTime } from "@/services/serverClock";

/** `initialData` is a list's copy, with empty `events`. Polls while the screen is focused. */
export function useBooking(id: string): UseQueryResult<BookingDetail> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery<BookingDetail>({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.bookings.detail(id),
    queryFn: ({ signal }) => api.getBooking({ params: { id }, signal }),
    initialData() {
      const booking = listCachedBookings(queryClient).find((copy) => copy.id === id);
      return booking && { ...booking, events: [] };
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data && getDetailPollInterval(state.data, getServerTime()),
  });
}
