import {
  addDays,
  BLOCKING_WINDOW_DAYS,
  type CalendarDay,
  type CalendarState,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, MonthCalendar, type DayAppearance } from "@/components/ui";
import type { CalendarPosition } from "@/hooks/calendar/useOfficeCalendar";

import { CalendarLegend } from "./CalendarLegend";
import { HolidayList } from "./HolidayList";
import { StateMarkers } from "./StateMarkers";

const HISTORY_DAYS = 365;

interface OfficeMonthCardProps {
  position: CalendarPosition;
  /** Empty while the month is not loaded. */
  days: CalendarDay[];
  onMonthChange(month: string): void;
  onDayPress(date: string): void;
}

export function OfficeMonthCard({ position, days, ...handlers }: OfficeMonthCardProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { month, today } = position;
  const holidays = days.filter((day) => day.holidayName !== null);

  function describeDay({ holidayName, periods }: CalendarDay): string {
    const states = periods.map(
      ({ period, state }) => `${t(`common:periods.${period}`)}: ${t(`states.${state}`)}`,
    );
    return (holidayName ? [holidayName, ...states] : states).join(", ");
  }

  function getDayAppearance(date: string): DayAppearance {
    const day = days.find((candidate) => candidate.date === date);
    const states = day?.periods.map((period) => period.state) ?? [];
    const hasBooking = states.includes("booked");
    if (!day || (date < today && !hasBooking)) {
      return { isDisabled: true, marker: <DayMarkers states={[]} /> };
    }
    return {
      isHighlighted: hasBooking,
      isToday: date === today,
      isHoliday: day.holidayName !== null,
      marker: <DayMarkers states={states} />,
      description: describeDay(day),
    };
  }

  return (
    <Card className="p-0">
      <View className="px-1 pb-2 pt-1">
        <MonthCalendar
          month={month}
          minDate={addDays(today, -HISTORY_DAYS)}
          maxDate={addDays(today, BLOCKING_WINDOW_DAYS)}
          getDayAppearance={getDayAppearance}
          {...handlers}
        />
      </View>
      {holidays.length > 0 && <HolidayList holidays={holidays} className="pb-3" />}
      <CalendarLegend />
    </Card>
  );
}

/** The margins keep the markers nearer to their own date than to the one below. */
function DayMarkers({ states }: { states: CalendarState[] }): ReactNode {
  return (
    <View className="-mt-0.5 mb-2">
      <StateMarkers states={states} size={10} />
    </View>
  );
}
