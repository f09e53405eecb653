import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { openReschedule } from "@/helpers/bookings/navigation";
import { canReschedule } from "@/helpers/bookings/reschedule";
import { useServerTime } from "@/hooks/api/useServerTime";

export function RescheduleButton({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("reschedule");
  const now = useServerTime(60_000);
  if (!canReschedule(booking, now)) return null;

  return (
    <Button
      label={t("title")}
      icon="calendar"
      variant="tinted"
      requiresNetwork
      onPress={() => openReschedule(booking.id)}
    />
  );
}
