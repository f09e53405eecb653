import type { Availability } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MonthCalendar, PickerField } from "@/components/ui";
import { getAvailablePeriods } from "@/helpers/office/availability";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface StartDateFieldProps {
  availability: Availability;
  startDate: string;
  onChange(startDate: string): void;
}

export function StartDateField({
  availability,
  startDate,
  onChange,
}: StartDateFieldProps): ReactNode {
  const { t } = useTranslation("office");
  const { formatDate } = useFormatter();
  // Null while the calendar is collapsed.
  const [month, setMonth] = useState<string | null>(null);

  function handleDayPress(date: string): void {
    setMonth(null);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon="calendar"
        label={t("repeat.start")}
        valueText={formatDate(startDate)}
        onPress={() => setMonth(month === null ? startDate.slice(0, 7) : null)}
      />
      {month !== null && (
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          minDate={availability.firstDate}
          maxDate={availability.lastDate}
          getDayAppearance={(date) => ({
            isSelected: date === startDate,
            isDisabled: getAvailablePeriods(availability, date).length === 0,
          })}
          onDayPress={handleDayPress}
        />
      )}
    </>
  );
}
