import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";

import { Card, Text } from "@/components/ui";
import { getRailTone, isActiveAtSuspendedOffice } from "@/helpers/bookings/status";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useStatusText } from "@/hooks/bookings/useStatusText";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { BookingStatusBadge } from "../BookingStatusBadge";

export function StatusCard({ booking }: { booking: Booking }): ReactNode {
  const { title, message } = useStatusText(booking);
  const { formatSlots } = useSlotFormatter();
  const isSuspended = isActiveAtSuspendedOffice(booking);
  const hasDateInTitle =
    !isSuspended && (booking.status === "confirmed" || booking.status === "completed");
  useAnnouncement(title);

  return (
    <Card railTone={getRailTone(booking)} className="gap-1">
      <BookingStatusBadge status={booking.status} />
      <Text role="heading" variant="heading" className="pt-1">
        {title}
      </Text>
      {(!hasDateInTitle || booking.slots.length > 1) && (
        <Text variant="label" className="font-medium">
          {formatSlots(booking.slots)}
        </Text>
      )}
      <Text variant="label" color="muted">
        {message}
      </Text>
    </Card>
  );
}
