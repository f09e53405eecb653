import { reviewInputSchema, type Booking } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { updateCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";

export function useReviewForm(booking: Booking): FormOf<typeof reviewInputSchema> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useValidatedForm({
    schema: reviewInputSchema,
    defaultValues: { stars: 0, text: "" },
    async onSubmit(body) {
      const { stars, text } = await api.createReview({ params: { id: booking.id }, body });
      playSuccessHaptic();
      updateCachedBookings(queryClient, [{ ...booking, review: { stars, text } }]);
      void queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all });
    },
  });
}
