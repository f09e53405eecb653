import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, DetailSection } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function AmountsSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { subtotalCents, feeCents, totalCents, payoutCents, payoutStatus, method } = booking;

  if (booking.viewerRole === "dentist") {
    return (
      <DetailSection title={t(booking.series ? "amounts.dateTitle" : "amounts.title")}>
        <DetailRow label={t("amounts.method")} value={t(`amounts.methods.${method}`)} />
        <DetailRow label={t("amounts.subtotal")} value={formatMoney(subtotalCents)} />
        <DetailRow label={t("amounts.fee")} value={formatMoney(feeCents)} />
        <DetailRow label={t("amounts.total")} value={formatMoney(totalCents)} isEmphasized />
      </DetailSection>
    );
  }

  if (payoutStatus === null || payoutCents === null) return null;
  return (
    <DetailSection title={t("payout.title")}>
      <DetailRow label={t("payout.status")} value={t(`payout.statuses.${payoutStatus}`)} />
      <DetailRow label={t("payout.dentistTotal")} value={formatMoney(totalCents)} />
      <DetailRow label={t("amounts.fee")} value={formatMoney(-feeCents)} />
      {payoutCents < subtotalCents && (
        <DetailRow label={t("payout.reversal")} value={formatMoney(payoutCents - subtotalCents)} />
      )}
      <DetailRow label={t("payout.amount")} value={formatMoney(payoutCents)} isEmphasized />
    </DetailSection>
  );
}
