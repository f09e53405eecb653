import type { BookingDetail, CheckoutRequest } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";
import { clearCheckout } from "@/stores/checkoutStore";

/** Holds the slots and starts their payment. For a series, the result is its first booking. */
export function useCreateBooking(
  isSeries: boolean,
): UseMutationResult<BookingDetail, Error, CheckoutRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const keysByBodyRef = useRef(new Map<string, string>());

  /** The same body gets the same key, so a retry after a lost response finds its booking. */
  function getIdempotencyKey(body: CheckoutRequest): string {
    const bodyJson = JSON.stringify(body);
    const key = keysByBodyRef.current.get(bodyJson) ?? randomUUID();
    keysByBodyRef.current.set(bodyJson, key);
    return key;
  }

  async function createBooking(body: CheckoutRequest): Promise<BookingDetail> {
    const request = { body, headers: { "idempotency-key": getIdempotencyKey(body) } };
    if (!isSeries) return api.createBooking(request);

    const { id, bookings } = await api.createBookingSeries(request);
    if (!bookings[0]) throw new Error(`Series ${id} has no bookings`);
    return { ...bookings[0], events: [] };
  }

  return useMutation({
    mutationFn: createBooking,
    onSuccess(booking) {
      queryClient.setQueryData(queryKeys.bookings.detail(booking.id), booking);
      clearCheckout(booking.officeId);
    },
    // Also after a failure: somebody else took a slot, or only the response was lost.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  });
}
