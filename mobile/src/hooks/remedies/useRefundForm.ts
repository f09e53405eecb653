import type { Booking } from "@meumocho/contracts";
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

/** The booking is the one that the owner saw when the form opened. */
export function useRefundForm(
  { id: bookingId, payoutCents, refunds }: Booking,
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
    schema: createRefundFormSchema(payoutCents ?? 0),
    defaultValues: { amount: "" },
    async onSubmit({ amount: amountCents }) {
      // One key per state of the booking, also after a restart or on a second phone. With a used key,
      // the same `amountCents` is a repeat and another is refused. A reversal restores `payoutCents`.
      const headers = { "idempotency-key": `${bookingId}:${payoutCents}:${refunds.length}` };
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
