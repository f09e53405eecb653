import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailSection, Text } from "@/components/ui";
import { isSubtotalRefunded } from "@/helpers/bookings/refunds";
import { getCancellationScope, isBeforeRefundDeadline } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface CancellationSectionProps {
  booking: Booking;
  onCancel(): void;
}

export function CancellationSection({ booking, onCancel }: CancellationSectionProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatInstant, formatMoney } = useFormatter();
  const now = useServerTime(10_000);
  const { status, refundDeadlineAt, cancellationRefundCents } = booking;

  function getTerms(): string {
    if (booking.viewerRole === "advertiser") return t("terms.advertiser");
    if (status !== "requested" && status !== "confirmed") return t("terms.unpaid");
    const amount = formatMoney(cancellationRefundCents ?? 0);
    if (booking.isOfficeSuspended) return t("terms.officeSuspended", { amount });
    if (isSubtotalRefunded(booking)) return t("cancel.consequence.alreadyRefunded");
    return t(
      `terms.${status}.${isBeforeRefundDeadline(booking, now) ? "beforeDeadline" : "afterDeadline"}`,
      {
        deadline: refundDeadlineAt && formatInstant(refundDeadlineAt),
        amount,
      },
    );
  }

  return (
    <DetailSection title={t("terms.title")}>
      <View className="gap-3">
        <Text color="muted">{getTerms()}</Text>
        <Button
          label={t(`cancel.action.${getCancellationScope(booking)}`)}
          variant="outline"
          tone="danger"
          requiresNetwork
          onPress={onCancel}
        />
      </View>
    </DetailSection>
  );
}
