import type { Booking, RefundStatus } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { IconName } from "@/constants/icons";
import { useFormatter } from "@/hooks/ui/useFormatter";
import type { Tone } from "@/tokens/tones";

const REFUND_APPEARANCES: Record<RefundStatus | "none", { tone: Tone; icon: IconName }> = {
  none: { tone: "neutral", icon: "info" },
  pending: { tone: "warning", icon: "hourglass" },
  succeeded: { tone: "success", icon: "success" },
  manual_action_required: { tone: "warning", icon: "warning" },
};

export function RefundNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  if (booking.refundCents === null) return null;

  const status = booking.refundStatus ?? "none";
  return (
    <Notice
      {...REFUND_APPEARANCES[status]}
      title={t(`refund.title.${status}`, { amount: formatMoney(booking.refundCents) })}
      message={t(`refund.${booking.viewerRole}.${status}`, {
        destination: t(`refund.destination.${booking.method}`),
      })}
    />
  );
}
