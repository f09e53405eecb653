import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The external refunds of the booking's payment that belong to no date yet. */
export function UnassignedRefundNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  if (booking.unassignedRefundCents === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="search"
      title={t("refund.unassigned.title", { amount: formatMoney(booking.unassignedRefundCents) })}
      message={t(`refund.unassigned.${booking.viewerRole}`)}
    />
  );
}
