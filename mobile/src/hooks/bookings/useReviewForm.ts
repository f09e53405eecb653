import { reviewInputSchema, type Booking } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { storeChangedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

export function useReviewForm(booking: Booking): FormOf<typeof reviewInputSchema> {
  const api = useApi();
  const queryClient = useQueryClient();

  /** The review may exist despite `error`. The refetched booking then replaces the form with it. */
  async function refetchAndRethrow(error: unknown): Promise<never> {
    await queryClient.invalidateQueries({ queryKey: queryKeys.bookings.detail(booking.id) });
    throw error;
  }

  function refetchOffice(): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.offices.detail(booking.officeId) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.offices.reviews(booking.officeId) });
  }

  return useValidatedForm({
    schema: reviewInputSchema,
    defaultValues: { stars: 0, text: "" },
    async onSubmit(body) {
      const { stars, text } = await api
        .createReview({ params: { id: booking.id }, body })
        .finally(refetchOffice)
        .catch(refetchAndRethrow);
      playSuccessHaptic();
      storeChangedBookings(queryClient, [
        { ...booking, version: booking.version + 1, review: { stars, text } },
      ]);
    },
  });
}
