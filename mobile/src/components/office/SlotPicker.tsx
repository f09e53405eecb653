import { MAX_SLOTS_PER_CHECKOUT, type Availability, type Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SlotAlertButton } from "@/components/slotAlerts/SlotAlertButton";
import { ActionRow, Notice, SettingsGroup } from "@/components/ui";
import { getInitialDate, type SlotFilter } from "@/helpers/office/availability";
import { getPatternDefaults } from "@/helpers/office/seriesPlan";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";

import { RepeatSheet } from "./RepeatSheet";
import { SelectedSlots } from "./SelectedSlots";
import { SlotCalendar } from "./SlotCalendar";
import { UnavailableSlotsNotice } from "./UnavailableSlotsNotice";

interface SlotPickerProps {
  office: Office;
  isPreview: boolean;
  availability: Availability;
  slotFilter: SlotFilter;
  selection: SlotSelection;
}

export function SlotPicker({
  office,
  isPreview,
  availability,
  slotFilter,
  selection,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation("office");
  const [markedDate, setMarkedDate] = useState(() => ({
    date: getInitialDate(availability, slotFilter),
    isUserChoice: false,
  }));
  const [isRepeatSheetOpen, setIsRepeatSheetOpen] = useState(false);
  const patternDefaults = getPatternDefaults(markedDate, selection.slots, slotFilter.period);

  return (
    <>
      <UnavailableSlotsNotice
        slots={selection.unavailableSlots}
        hasOtherSlots={selection.slots.length > 0}
        firstDate={availability.firstDate}
        ownBookings={availability.ownBookings}
      />
      <SlotCalendar
        officeId={office.id}
        prices={office.prices}
        availability={availability}
        selection={selection}
        date={markedDate.date}
        onDateChange={(date) => setMarkedDate({ date, isUserChoice: true })}
      />
      {selection.slots.length === MAX_SLOTS_PER_CHECKOUT && (
        <Notice message={t("availability.limit", { limit: MAX_SLOTS_PER_CHECKOUT })} />
      )}
      {!isPreview && (
        <SlotAlertButton office={office} availability={availability} date={markedDate.date} />
      )}
      <SettingsGroup>
        <ActionRow
          icon="repeat"
          label={t("repeat.title")}
          description={t("repeat.description")}
          isDisabled={isPreview}
          onPress={() => setIsRepeatSheetOpen(true)}
        />
      </SettingsGroup>
      {selection.slots.length > 0 && <SelectedSlots selection={selection} />}
      <RepeatSheet
        // A change of `patternDefaults` resets the sheet's form.
        key={JSON.stringify(patternDefaults)}
        office={office}
        availability={availability}
        defaults={patternDefaults}
        isOpen={isRepeatSheetOpen}
        onClose={() => setIsRepeatSheetOpen(false)}
      />
    </>
  );
}
