import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface PriceDifferenceProps {
  booking: Booking;
  /** Of the new slots, at today's prices. */
  subtotalCents: number;
}

export function PriceDifference({ booking, subtotalCents }: PriceDifferenceProps): ReactNode {
  const { t } = useTranslation("reschedule");
  const { formatMoney } = useFormatter();
  const differenceCents = subtotalCents - booking.subtotalCents;
  const amount = formatMoney(Math.abs(differenceCents));

  return differenceCents === 0 ? (
    <Text variant="label" color="muted">
      {t("price.same")}
    </Text>
  ) : (
    <Text variant="label" color="warning-text">
      {t(`price.${booking.viewerRole}.${differenceCents > 0 ? "higher" : "lower"}`, { amount })}
    </Text>
  );
}
