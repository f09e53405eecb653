import { bookingReportInputSchema } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { storeChangedBookings } from "@/api/bookingCache";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useValidatedForm, type FormOf } from "@/hooks/ui/useValidatedForm";
import { useApi } from "@/providers/ApiContext";
import { showSnackbar } from "@/stores/snackbarStore";

export function useProblemReportForm(
  bookingId: string,
  onSent: () => void,
): FormOf<typeof bookingReportInputSchema> {
  const { t } = useTranslation("remedies");
  const api = useApi();
  const queryClient = useQueryClient();

  return useValidatedForm({
    schema: bookingReportInputSchema,
    defaultValues: { text: "" },
    async onSubmit(body) {
      const booking = await api.reportBooking({ params: { id: bookingId }, body });
      storeChangedBookings(queryClient, [booking]);
      playSuccessHaptic();
      showSnackbar(t("report.done"));
      onSent();
    },
  });
}
