import type { Booking, Problem } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { hasErrorCode } from "@/api/ApiError";
import { queryKeys } from "@/api/queryKeys";

/** The bookings that `deletionError` lists, without those that the user has cancelled since. */
export function useBlockingBookings(deletionError: unknown): NonNullable<Problem["bookings"]> {
  const queryClient = useQueryClient();
  const [cancelledIds, setCancelledIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      const details = queryClient.getQueriesData<Booking>({
        queryKey: queryKeys.bookings.allDetails,
      });
      setCancelledIds(
        details.flatMap(([, booking]) => (booking?.status === "cancelled" ? booking.id : [])),
      );
    }, [queryClient]),
  );

  if (!hasErrorCode(deletionError, "has_confirmed_bookings")) return [];
  return deletionError.problem?.bookings?.filter(({ id }) => !cancelledIds.includes(id)) ?? [];
}
