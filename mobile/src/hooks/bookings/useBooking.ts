import type { BookingDetail } from "@meumocho/contracts";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { listCachedBookings, updateCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { getDetailPollInterval } from "@/helpers/bookings/polling";
import { useApi } from "@/providers/ApiContext";
import { getServerTime } from "@/services/serverClock";

/** Starts from a list's copy, which lacks only the timeline, and polls while its screen is in front. */
export function useBooking(id: string): UseQueryResult<BookingDetail> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery<BookingDetail>({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.bookings.detail(id),
    async queryFn({ signal }) {
      const booking = await api.getBooking({ params: { id }, signal });
      updateCachedBookings(queryClient, [booking]);
      return booking;
    },
    initialData() {
      const booking = listCachedBookings(queryClient).find((copy) => copy.id === id);
      return booking && { ...booking, events: [] };
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data && getDetailPollInterval(state.data, getServerTime()),
  });
}
