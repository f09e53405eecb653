import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ErrorNotice, SettingsGroup } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useReceiptSharing } from "@/hooks/bookings/useReceiptSharing";

import { CalendarExportRow } from "../CalendarExportRow";

export function ExportGroup({ booking }: { booking: Booking }): ReactNode {
  const isConfirmed = booking.status === "confirmed";
  const hasReceipt = booking.viewerRole === "dentist" && booking.paidAt !== null;
  if (!isConfirmed && !hasReceipt) return null;

  return (
    <SettingsGroup>
      {isConfirmed && <CalendarExportRow bookings={[booking]} />}
      {hasReceipt && <ReceiptRow booking={booking} />}
    </SettingsGroup>
  );
}

function ReceiptRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const isOnline = useIsOnline();
  const { mutate: shareReceipt, isPending, error } = useReceiptSharing(booking);

  return (
    <>
      <ActionRow
        icon="receipt"
        label={t("receipt.action")}
        description={t("receipt.description")}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={shareReceipt}
      />
      <ErrorNotice error={error} onRetry={shareReceipt} className="mx-4 mb-3" />
    </>
  );
}
