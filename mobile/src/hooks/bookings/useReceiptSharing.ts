import { endpoints, type Booking } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listPaidSlots } from "@/helpers/bookings/reschedule";
import { useFileTransfer } from "@/providers/ApiContext";

export function useReceiptSharing(booking: Booking): UseMutationResult<void, Error, void> {
  const { t } = useTranslation("bookings");
  const fileTransfer = useFileTransfer();
  const fileName = t("receipt.fileName", { date: listPaidSlots(booking)[0]?.date });

  return useMutation({
    mutationFn: () =>
      fileTransfer.shareFile(endpoints.getBookingReceipt, { params: { id: booking.id }, fileName }),
  });
}
