import { getOfficeName, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { openBooking } from "@/helpers/bookings/navigation";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { DentistSummary } from "../DentistSummary";
import { RescheduleRequestCard } from "../reschedule/RescheduleRequestCard";

interface RescheduleCardProps {
  booking: Booking;
  actions: BookingActions;
}

export function RescheduleCard({ booking, actions }: RescheduleCardProps): ReactNode {
  const header = (
    <Touchable
      onPress={() => openBooking(booking.id)}
      className="flex-row items-center gap-2 border-b border-divider pb-3"
    >
      <View className="flex-1 gap-2">
        <DentistSummary booking={booking} />
        <Text variant="label" color="muted" numberOfLines={2}>
          {getOfficeName(booking.office)}
        </Text>
      </View>
      <Icon name="chevronRight" size={16} color="muted" />
    </Touchable>
  );
  return <RescheduleRequestCard booking={booking} actions={actions} header={header} />;
}
