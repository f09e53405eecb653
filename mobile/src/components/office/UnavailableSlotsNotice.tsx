import type { Availability, Slot } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { isOccupiedBy } from "@/helpers/office/availability";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { OwnBookingNotice } from "./OwnBookingNotice";

interface SlotListProps {
  slots: Slot[];
  hasOtherSlots: boolean;
}

interface UnavailableSlotsNoticeProps
  extends SlotListProps, Pick<Availability, "firstDate" | "ownBookings"> {
  /** Defaults to "This period was just taken". */
  takenTitle?: string;
}

/** One notice per cause: the dentist's own booking, a date before `firstDate`, or a taken slot. */
export function UnavailableSlotsNotice({
  slots,
  hasOtherSlots,
  firstDate,
  ownBookings,
  takenTitle,
}: UnavailableSlotsNoticeProps): ReactNode {
  const { t } = useTranslation(["checkout", "errors"]);
  const occupyingBookings = ownBookings.filter((booking) =>
    slots.some((slot) => isOccupiedBy(booking, slot)),
  );
  const lostSlots = slots.filter(
    (slot) => !ownBookings.some((booking) => isOccupiedBy(booking, slot)),
  );

  return (
    <>
      {occupyingBookings.map((booking) => (
        <OwnBookingNotice key={booking.id} booking={booking} />
      ))}
      <SlotListNotice
        title={t("taken.bookingClosed")}
        slots={lostSlots.filter(({ date }) => date < firstDate)}
        hasOtherSlots={hasOtherSlots}
      />
      <SlotListNotice
        title={takenTitle ?? t("errors:request.slot_unavailable")}
        slots={lostSlots.filter(({ date }) => date >= firstDate)}
        hasOtherSlots={hasOtherSlots}
      />
    </>
  );
}

function SlotListNotice({
  title,
  slots,
  hasOtherSlots,
}: SlotListProps & { title: string }): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatSlots } = useSlotFormatter();
  useAnnouncement(slots.length > 0 ? title : undefined);
  if (slots.length === 0) return null;

  const lines = slots.map((slot) => formatSlots([slot]));
  if (hasOtherSlots) lines.push(t("taken.othersKept"));
  return <Notice tone="warning" title={title} message={lines.join("\n")} />;
}
