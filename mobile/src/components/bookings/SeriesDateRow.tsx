import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { openBooking } from "@/helpers/bookings/navigation";
import { getViewerAmountCents } from "@/helpers/bookings/status";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BookingHint } from "./BookingHint";
import { BookingStatusBadge } from "./BookingStatusBadge";

export function SeriesDateRow({ booking }: { booking: Booking }): ReactNode {
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  // Unpaid and requested dates share one deadline, which is shown once above the rows.
  const hasOwnHint = booking.status !== "pending_payment" && booking.status !== "requested";

  return (
    <Touchable
      onPress={() => openBooking(booking.id)}
      className="flex-row items-center gap-2 border-t border-divider py-3"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label" className="shrink font-semibold">
            {formatSlots(booking.slots)}
          </Text>
          <Text variant="label" className="font-semibold">
            {formatMoney(getViewerAmountCents(booking))}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <BookingStatusBadge status={booking.status} />
          {hasOwnHint && <BookingHint booking={booking} />}
        </View>
      </View>
      <Icon name="chevronRight" size={16} color="muted" />
    </Touchable>
  );
}
