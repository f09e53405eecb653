import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup } from "@/components/ui";
import { openSeries } from "@/helpers/bookings/navigation";
import { canAnswer } from "@/helpers/bookings/status";

export function SeriesLink({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { series } = booking;
  if (series === null || series.bookingCount === 1) return null;

  return (
    <SettingsGroup>
      <ActionRow
        icon="repeat"
        label={t("series.title")}
        valueText={t("series.position", series)}
        description={canAnswer(booking) ? t("series.answerAll") : undefined}
        onPress={() => openSeries(series.id)}
      />
    </SettingsGroup>
  );
}
