import type { OwnBooking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { openBooking } from "@/helpers/bookings/navigation";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";

export function OwnBookingNotice({ booking }: { booking: OwnBooking }): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatSlots } = useSlotFormatter();
  const state = booking.status === "pending_payment" ? "unpaid" : "paid";

  return (
    <Notice
      tone={state === "unpaid" ? "warning" : "brand"}
      icon={state === "unpaid" ? "clock" : "calendar"}
      title={t(`ownBooking.${state}.title`)}
      message={formatSlots(booking.slots)}
      action={{ label: t(`ownBooking.${state}.action`), onPress: () => openBooking(booking.id) }}
    />
  );
}
