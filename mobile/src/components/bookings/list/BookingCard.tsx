import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Text } from "@/components/ui";
import {
  hasSeveralDates,
  listSlots,
  sumViewerAmounts,
  type BookingGroup,
} from "@/helpers/bookings/groups";
import { openBooking } from "@/helpers/bookings/navigation";
import { getNextSlot, getRailTone } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BookingHint } from "../BookingHint";
import { BookingStatusBadge } from "../BookingStatusBadge";
import { CardHeader } from "./CardHeader";

/** One booking, or all the dates of an unpaid series. */
export function BookingCard({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const [booking] = group.bookings;
  const { status, series } = booking;
  const slots = listSlots(group);
  const nextDate = getNextSlot(booking, useServerTime(60_000))?.date;
  const hasPastDates = status === "confirmed" && nextDate !== slots[0]?.date;
  const titleSlots = hasPastDates ? slots.filter((slot) => slot.date === nextDate) : slots;

  return (
    <Card railTone={getRailTone(booking)} onPress={() => openBooking(booking.id)} className="gap-2">
      <CardHeader booking={booking} title={formatSlots(titleSlots)} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
        <BookingStatusBadge status={status} />
        <Text className="font-semibold">{formatMoney(sumViewerAmounts(group))}</Text>
      </View>
      {hasPastDates && (
        <Text variant="label" color="muted">
          {formatSlots(slots)}
        </Text>
      )}
      {series && !hasSeveralDates(group) && (
        <Text variant="label" color="muted">
          {t("series.title")} · {t("series.position", series)}
        </Text>
      )}
      <BookingHint booking={booking} />
      {status === "pending_payment" && (
        <View className="rounded-control bg-brand-tint px-3 py-2.5">
          <Text variant="label" color="brand-text" className="text-center font-semibold">
            {t("resumePayment")}
          </Text>
        </View>
      )}
    </Card>
  );
}
