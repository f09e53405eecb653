import { MAX_SLOTS_PER_CHECKOUT, type Availability, type Office } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  MonthCalendar,
  Notice,
  SettingsGroup,
  Text,
  type DayAppearance,
} from "@/components/ui";
import {
  getAvailablePeriods,
  getInitialDate,
  isSlotAvailable,
  type SlotFilter,
} from "@/helpers/office/availability";
import { includesSlot } from "@/helpers/office/slots";
import { getPatternDefaults } from "@/helpers/office/weeklySeries";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PeriodGrid } from "./PeriodGrid";
import { RepeatWeeklySheet } from "./RepeatWeeklySheet";
import { SelectedSlots } from "./SelectedSlots";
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
  const { formatDate } = useFormatter();
  const [date, setDate] = useState(() => getInitialDate(availability, slotFilter));
  const [month, setMonth] = useState(date.slice(0, 7));
  const [isWeeklySheetOpen, setIsWeeklySheetOpen] = useState(false);
  const patternDefaults = getPatternDefaults(date, selection.slots, slotFilter.period);

  function getDayAppearance(dayDate: string): DayAppearance {
    const count = selection.slots.filter((slot) => slot.date === dayDate).length;
    return {
      isSelected: dayDate === date,
      isHighlighted: count > 0,
      isDisabled: getAvailablePeriods(availability, dayDate).length === 0,
      dotColors: Array.from({ length: count }, () => "brand"),
      description: count > 0 ? t("availability.selectedCount", { count }) : undefined,
    };
  }

  return (
    <>
      <UnavailableSlotsNotice
        slots={selection.unavailableSlots}
        hasOtherSlots={selection.slots.length > 0}
        firstDate={availability.firstDate}
        ownBookings={availability.ownBookings}
      />
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={availability.firstDate}
        maxDate={availability.lastDate}
        getDayAppearance={getDayAppearance}
        onDayPress={setDate}
      />
      <Text role="heading" className="font-semibold">
        {formatDate(date, "full")}
      </Text>
      <PeriodGrid
        role="checkbox"
        prices={office.prices}
        getState={(period) => ({
          isChecked: includesSlot(selection.slots, { date, period }),
          isUnavailable: !isSlotAvailable(availability, { date, period }),
          isDisabled: !selection.canToggleSlot({ date, period }),
        })}
        onPress={(period) => selection.toggleSlot({ date, period })}
      />
      {selection.slots.length === MAX_SLOTS_PER_CHECKOUT && (
        <Notice message={t("availability.limit", { limit: MAX_SLOTS_PER_CHECKOUT })} />
      )}
      <SettingsGroup>
        <ActionRow
          icon="repeat"
          label={t("weekly.title")}
          description={t("weekly.description")}
          isDisabled={isPreview}
          onPress={() => setIsWeeklySheetOpen(true)}
        />
      </SettingsGroup>
      {selection.slots.length > 0 && <SelectedSlots selection={selection} />}
      <RepeatWeeklySheet
        // New defaults discard the choices that were made in the sheet.
        key={JSON.stringify(patternDefaults)}
        office={office}
        availability={availability}
        defaults={patternDefaults}
        isOpen={isWeeklySheetOpen}
        onClose={() => setIsWeeklySheetOpen(false)}
      />
    </>
  );
}
