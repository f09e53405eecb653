import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { storeChangedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { createRefundFormSchema, type RefundFormSchema } from "@/helpers/remedies/ownerRefund";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";
import { showSnackbar } from "@/stores/snackbarStore";

/** `payoutCents` is the share that the owner saw when the form opened. */
export function useRefundForm(
  bookingId: string,
  payoutCents: number,
  onRefunded: () => void,
): FormOf<RefundFormSchema> {
  const { t } = useTranslation("remedies");
  const { formatMoney } = useFormatter();
  const api = useApi();
  const queryClient = useQueryClient();

  /** The refund may exist despite `error`, and the screen must then show it. */
  function refetchAndRethrow(error: unknown): never {
    void queryClient.invalidateQueries({ queryKey: queryKeys.bookings.detail(bookingId) });
    throw error;
  }

  return useValidatedForm({
    schema: createRefundFormSchema(payoutCents),
    defaultValues: { amount: "" },
    async onSubmit({ amount: amountCents }) {
      // Each refund lowers `payoutCents`, so an equal key is a repeat, also after a restart or on
      // a second phone.
      const headers = { "idempotency-key": `${bookingId}:${payoutCents}:${amountCents}` };
      const booking = await api
        .refundBooking({ params: { id: bookingId }, headers, body: { amountCents } })
        .catch(refetchAndRethrow);
      storeChangedBookings(queryClient, [booking]);
      playSuccessHaptic();
      showSnackbar(t("refund.done", { amount: formatMoney(amountCents) }));
      onRefunded();
    },
  });
}
