import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, DetailSection } from "@/components/ui";
import { sumSeriesAmounts } from "@/helpers/bookings/series";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** `bookings` has every date of the series. An unpaid series renders nothing. */
export function SeriesAmountsSection({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  if (!bookings[0]?.paidAt) return null;

  const { viewerRole, unassignedRefundCents } = bookings[0];
  const isDentist = viewerRole === "dentist";
  const { paidCents, refundedCents, pendingRefundCents, payoutCents } = sumSeriesAmounts(bookings);
  const netCents = isDentist ? paidCents - refundedCents - pendingRefundCents : payoutCents;

  return (
    <DetailSection title={t("amounts.title")}>
      <DetailRow
        label={t(isDentist ? "cancel.viewerAmount.dentist" : "payout.dentistTotal")}
        value={formatMoney(paidCents)}
      />
      <DetailRow label={t("series.refunded")} value={formatMoney(refundedCents)} />
      {pendingRefundCents > 0 && (
        <DetailRow label={t("series.pendingRefund")} value={formatMoney(pendingRefundCents)} />
      )}
      {/* Until a refund is assigned, `netCents` is unknown: it may cover a pending one. */}
      {unassignedRefundCents > 0 ? (
        <DetailRow
          label={t("series.unassignedRefund")}
          value={formatMoney(unassignedRefundCents)}
        />
      ) : (
        <DetailRow
          label={t(isDentist ? "series.netCost" : "payout.amount")}
          value={formatMoney(netCents)}
          isEmphasized
        />
      )}
    </DetailSection>
  );
}
