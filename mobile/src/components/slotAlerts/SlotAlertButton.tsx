import type { Availability, Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet } from "@/components/ui";
import { listAlertableSlots } from "@/helpers/office/alertableSlots";

import { SlotAlertForm } from "./SlotAlertForm";

interface SlotAlertButtonProps {
  office: Office;
  availability: Availability;
  /** The date that the office's calendar shows. */
  date?: string;
}

/** The sheet has its own calendar, because the office's disables a date with no available period. */
export function SlotAlertButton({ office, availability, date }: SlotAlertButtonProps): ReactNode {
  const { t } = useTranslation("slotAlerts");
  const [isOpen, setIsOpen] = useState(false);
  const slots = listAlertableSlots(availability, office.prices);
  const ownSlots = availability.ownBookings.flatMap((booking) => booking.slots);
  // Under such a date, the button would seem to refer to the dentist's own booking.
  const isOnlyOwnBookingUnavailable =
    ownSlots.some((slot) => slot.date === date) && !slots.some((slot) => slot.date === date);
  if (slots.length === 0 || isOnlyOwnBookingUnavailable) return null;

  return (
    <>
      <Button
        label={t("action")}
        icon="notifications"
        variant="ghost"
        size="compact"
        onPress={() => setIsOpen(true)}
        className="-my-1"
      />
      <Sheet title={t("action")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SlotAlertForm
          officeId={office.id}
          availability={availability}
          slots={slots}
          initialDate={date ?? availability.firstDate}
        />
      </Sheet>
    </>
  );
}
