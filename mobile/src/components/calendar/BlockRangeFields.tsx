import { addDays, BASE_PERIODS, BLOCKING_WINDOW_DAYS } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Chip,
  MonthCalendar,
  OptionRow,
  SegmentedControl,
  Text,
  type DayAppearance,
} from "@/components/ui";
import type { BlockRangeForm } from "@/hooks/calendar/useBlockRangeForm";
import type { CalendarPosition } from "@/hooks/calendar/useOfficeCalendar";

const BLOCK_ACTIONS = ["block", "unblock"] as const;

interface BlockRangeFieldsProps {
  form: BlockRangeForm;
  officeCount: number;
  position: CalendarPosition;
}

export function BlockRangeFields({
  form,
  officeCount,
  position,
}: BlockRangeFieldsProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { today } = position;
  const currentMonth = today.slice(0, 7);
  const [month, setMonth] = useState(position.month > currentMonth ? position.month : currentMonth);

  function getDayAppearance(date: string): DayAppearance {
    if (!form.change) return { isToday: date === today };
    const { date: startDate, endDate } = form.change.range;
    return {
      isSelected: date === startDate || date === endDate,
      isHighlighted: date > startDate && date < endDate,
    };
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        options={BLOCK_ACTIONS.map((value) => ({ value, label: t(`actions.${value}`) }))}
        value={form.action}
        onChange={form.setAction}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {BASE_PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`common:periods.${period}`)}
            isSelected={form.periods.includes(period)}
            onPress={() => form.togglePeriod(period)}
          />
        ))}
      </View>
      {officeCount > 1 && (
        <OptionRow
          role="checkbox"
          label={t("range.allOffices", { officeCount })}
          isChecked={form.isForAllOffices}
          onPress={() => form.setIsForAllOffices(!form.isForAllOffices)}
        />
      )}
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={today}
        maxDate={addDays(today, BLOCKING_WINDOW_DAYS)}
        getDayAppearance={getDayAppearance}
        onDayPress={form.selectDate}
      />
      {form.action === "block" && (
        <Text variant="label" color="muted" className="text-center">
          {t("bookingsStay")}
        </Text>
      )}
    </View>
  );
}
