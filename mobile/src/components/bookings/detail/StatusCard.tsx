import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Text } from "@/components/ui";
import { STATUS_TONES } from "@/helpers/bookings/status";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useStatusText } from "@/hooks/bookings/useStatusText";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { BookingStatusBadge } from "../BookingStatusBadge";

export function StatusCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { title, message } = useStatusText(booking);
  const { formatSlots } = useSlotFormatter();
  useAnnouncement(title);

  return (
    <Card railTone={STATUS_TONES[booking.status]} className="gap-1">
      <BookingStatusBadge status={booking.status} />
      <Text role="heading" variant="heading" className="pt-1">
        {title}
      </Text>
      {booking.status === "requested" && (
        <Text variant="label" className="font-medium">
          {t("request.slots", { slots: formatSlots(booking.slots) })}
        </Text>
      )}
      <Text variant="label" color="muted">
        {message}
      </Text>
    </Card>
  );
}
