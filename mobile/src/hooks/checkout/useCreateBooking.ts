import type { BookingDetail, CheckoutRequest } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { storeChangedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { isActive } from "@/helpers/bookings/status";
import { useIdempotencyKeys } from "@/hooks/api/useIdempotencyKeys";
import { useApi } from "@/providers/ApiContext";
import { clearCheckout } from "@/stores/checkoutStore";

/** Holds the slots and starts their payment. For a series, the result is its first booking. */
export function useCreateBooking(
  isSeries: boolean,
): UseMutationResult<BookingDetail, Error, CheckoutRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const idempotencyKeys = useIdempotencyKeys();

  async function postCheckout(body: CheckoutRequest): Promise<BookingDetail> {
    const request = { body, headers: idempotencyKeys.getHeaders({ body, isSeries }) };
    if (!isSeries) return api.createBooking(request);

    const { id, bookings } = await api.createBookingSeries(request);
    if (!bookings[0]) throw new Error(`Series ${id} has no bookings`);
    return { ...bookings[0], events: [] };
  }

  async function createBooking(body: CheckoutRequest): Promise<BookingDetail> {
    const booking = await postCheckout(body);
    if (isActive(booking)) return booking;

    // An attempt whose response was lost created `booking`, and its hold has ended since.
    idempotencyKeys.discardKey({ body, isSeries });
    return postCheckout(body);
  }

  return useMutation({
    mutationFn: createBooking,
    onSuccess(booking) {
      storeChangedBookings(queryClient, [booking]);
      clearCheckout();
    },
    // The office or its availability has changed, or the booking exists and its response was lost.
    onError() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  });
}
