import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { ErrorNotice, Notice } from "@/components/ui";
import { openBookingsTab } from "@/helpers/checkout/navigation";
import type { Checkout } from "@/hooks/checkout/useCheckout";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface PaymentFailureNoticeProps {
  checkout: Checkout;
  totalCents: number;
  onRetry(): unknown;
}

export function PaymentFailureNotice({
  checkout,
  totalCents,
  onRetry,
}: PaymentFailureNoticeProps): ReactNode {
  const { t } = useTranslation(["checkout", "errors"]);
  const { formatInstant, formatMoney } = useFormatter();
  const { error, outdatedTotalCents = totalCents, rejectionReason } = checkout;

  if (outdatedTotalCents !== totalCents) {
    const totals = { previous: formatMoney(outdatedTotalCents), current: formatMoney(totalCents) };
    return (
      <Notice
        tone="danger"
        title={t("payment.priceChangedTitle")}
        message={t("payment.priceChangedMessage", totals)}
      />
    );
  }
  if (rejectionReason) {
    // A newer server can send an unknown reason.
    const defaultValue = t("payment.rejections.other");
    return (
      <Notice
        tone="danger"
        message={t(`payment.rejections.${rejectionReason}`, { defaultValue })}
      />
    );
  }
  if (hasErrorCode(error, "too_many_unpaid_checkouts")) {
    const action = { label: t("openBookings"), onPress: openBookingsTab };
    return <Notice tone="danger" message={t(`errors:request.${error.code}`)} action={action} />;
  }
  if (hasErrorCode(error, "too_many_abandoned_checkouts") && error.problem?.retryAt) {
    const retryText = t("payment.retryAt", { time: formatInstant(error.problem.retryAt) });
    return <Notice tone="danger" message={`${t(`errors:request.${error.code}`)} ${retryText}`} />;
  }
  return <ErrorNotice error={error} onRetry={onRetry} />;
}
