import type { Booking } from "@meumocho/contracts";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { getPayoutTextKey, getRefundTextKey, summarizeRefunds } from "@/helpers/bookings/refunds";
import { hasReviewPrompt, isActiveAtSuspendedOffice } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { ListedBookingsContext } from "@/providers/ListedBookingsContext";

/** One line for a list: the owner's payout status, or the dentist's next step or refund. */
export function BookingHint({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatInstant, formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const now = useServerTime(60_000);
  const listedBookings = use(ListedBookingsContext);
  const { holdExpiresAt, rescheduleRequest, responseDeadlineAt } = booking;

  function getHint(): string | null {
    if (isActiveAtSuspendedOffice(booking)) return t("hints.officeSuspended");
    if (rescheduleRequest) {
      return t("hints.reschedule", { slots: formatSlots(rescheduleRequest.slots) });
    }
    if (booking.viewerRole === "advertiser") {
      const payoutTextKey = getPayoutTextKey(booking);
      return payoutTextKey && t(`hints.payout.${payoutTextKey}`);
    }
    if (holdExpiresAt) return t("hints.payBy", { deadline: formatInstant(holdExpiresAt) });
    if (responseDeadlineAt) {
      return t("hints.answerBy", { deadline: formatInstant(responseDeadlineAt) });
    }
    const refund = summarizeRefunds(booking);
    if (refund) {
      return t(`refund.title.${getRefundTextKey(refund)}`, {
        amount: formatMoney(refund.amountCents),
      });
    }
    if (booking.refundCents === 0) return t("refund.title.none");
    return hasReviewPrompt(booking, listedBookings, now) ? t("hints.review") : null;
  }

  const hint = getHint();
  if (hint === null) return null;
  return (
    <Text variant="label" color={isActiveAtSuspendedOffice(booking) ? "danger-text" : "muted"}>
      {hint}
    </Text>
  );
}
