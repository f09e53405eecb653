import type { Availability, Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup, Sheet } from "@/components/ui";
import { listAlertableSlots } from "@/helpers/office/alertableSlots";

import { SlotAlertForm } from "./SlotAlertForm";

interface SlotAlertRowProps {
  office: Office;
  availability: Availability;
  /** The date that the office's calendar shows. */
  date?: string;
}

/** The sheet has its own calendar, because the office's disables a date with no available period. */
export function SlotAlertRow({
  office,
  availability,
  date = availability.firstDate,
}: SlotAlertRowProps): ReactNode {
  const { t } = useTranslation("slotAlerts");
  const [isOpen, setIsOpen] = useState(false);
  const slots = listAlertableSlots(availability, office.prices);
  if (slots.length === 0) return null;

  return (
    <>
      <SettingsGroup>
        <ActionRow
          icon="notifications"
          label={t("action")}
          description={t("description")}
          onPress={() => setIsOpen(true)}
        />
      </SettingsGroup>
      <Sheet title={t("action")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SlotAlertForm
          officeId={office.id}
          availability={availability}
          slots={slots}
          initialDate={date}
        />
      </Sheet>
    </>
  );
}
