import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, DetailSection } from "@/components/ui";
import { getPayoutTextKey } from "@/helpers/bookings/refunds";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PriceSection } from "../PriceSection";

export function AmountsSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { subtotalCents, feeCents, totalCents, payoutCents, method } = booking;

  if (booking.viewerRole === "dentist") {
    const title = t(booking.series ? "amounts.dateTitle" : "amounts.title");
    return <PriceSection title={title} price={booking} method={method} />;
  }

  const payoutTextKey = getPayoutTextKey(booking);
  if (payoutTextKey === null || payoutCents === null) return null;
  return (
    <DetailSection title={t("payout.title")}>
      <DetailRow label={t("payout.status")} value={t(`payout.statuses.${payoutTextKey}`)} />
      <DetailRow label={t("payout.dentistTotal")} value={formatMoney(totalCents)} />
      <DetailRow label={t("amounts.fee")} value={formatMoney(-feeCents)} />
      {payoutCents < subtotalCents && (
        <DetailRow label={t("payout.reversal")} value={formatMoney(payoutCents - subtotalCents)} />
      )}
      <DetailRow label={t("payout.amount")} value={formatMoney(payoutCents)} isEmphasized />
    </DetailSection>
  );
}
