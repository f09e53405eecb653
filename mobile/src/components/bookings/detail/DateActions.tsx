import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui";
import { openReschedule } from "@/helpers/bookings/navigation";
import { canReschedule } from "@/helpers/bookings/reschedule";
import { canRenew } from "@/helpers/bookings/series";
import { useServerTime } from "@/hooks/api/useServerTime";

import { RenewButton } from "../RenewButton";

/** The dentist's buttons that reschedule the booking and renew its series. */
export function DateActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("reschedule");
  const { series } = booking;
  const isReschedulable = canReschedule(booking, useServerTime(60_000));
  const isRenewable = series !== null && series.bookingCount > 1 && canRenew(booking);
  if (!isReschedulable && !isRenewable) return null;

  return (
    <View className="flex-row flex-wrap gap-3">
      {isReschedulable && (
        <Button
          label={t("title")}
          icon="calendar"
          variant="outline"
          size="compact"
          requiresNetwork
          onPress={() => openReschedule(booking.id)}
          className="grow"
        />
      )}
      {isRenewable && (
        <RenewButton seriesId={series.id} variant="outline" size="compact" className="grow" />
      )}
    </View>
  );
}
