import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup } from "@/components/ui";
import { openSeries } from "@/helpers/bookings/navigation";
import { canAnswer } from "@/helpers/bookings/status";
import { useFormatter } from "@/hooks/ui/useFormatter";

export function SeriesLink({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { series } = booking;
  if (series === null || series.bookingCount === 1) return null;

  // Checkout opens the first booking of a series, so this names the whole payment's `totalCents`.
  const requestDescription = canAnswer(booking)
    ? t("series.answerAll")
    : t("series.paid", { amount: formatMoney(series.totalCents), dateCount: series.bookingCount });

  return (
    <SettingsGroup>
      <ActionRow
        icon="repeat"
        label={t("series.title")}
        valueText={t("series.position", series)}
        description={booking.status === "requested" ? requestDescription : undefined}
        onPress={() => openSeries(series.id)}
      />
    </SettingsGroup>
  );
}
