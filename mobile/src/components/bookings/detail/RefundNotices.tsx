import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { getRefundTextKey, type RefundTextKey } from "@/helpers/bookings/refunds";
import { useFormatter } from "@/hooks/ui/useFormatter";
import type { Tone } from "@/tokens/tones";

import { UnassignedRefundNotice } from "../UnassignedRefundNotice";

const REFUND_APPEARANCES: Record<RefundTextKey, { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "hourglass" },
  on_hold: { tone: "warning", icon: "hourglass" },
  succeeded: { tone: "success", icon: "success" },
  manual_action_required: { tone: "warning", icon: "warning" },
  reversed: { tone: "neutral", icon: "refund" },
  chargeback_pending: { tone: "warning", icon: "hourglass" },
  chargeback_succeeded: { tone: "warning", icon: "bank" },
  chargeback_reversed: { tone: "neutral", icon: "bank" },
};

export function RefundNotices({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { refundCents, statusReason, viewerRole } = booking;
  const destination = t(`refund.destination.${booking.method}`);

  return (
    <>
      {statusReason === "dentist_cancelled" && refundCents === 0 && (
        <Notice
          tone="neutral"
          title={t("refund.title.none")}
          message={t(`refund.${viewerRole}.none`)}
        />
      )}
      {booking.refunds.map((refund, index) => {
        const textKey = getRefundTextKey(refund);
        return (
          <Notice
            key={index}
            {...REFUND_APPEARANCES[textKey]}
            title={t(`refund.title.${textKey}`, { amount: formatMoney(refund.amountCents) })}
            message={t(`refund.${viewerRole}.${textKey}`, { destination })}
          />
        );
      })}
      <UnassignedRefundNotice booking={booking} />
    </>
  );
}
