import type { ReactNode } from "react";
import { View } from "react-native";
// The package root also imports the agenda and timeline views, which add 400 kB to the bundle.
import Calendar from "react-native-calendars/src/calendar";

import { useFormatter } from "@/hooks/ui/useFormatter";

import { DayContext, MonthCalendarDay, type DayAppearance } from "./MonthCalendarDay";
import { MonthStepper } from "./MonthStepper";
import { Text } from "./Text";

/** Brazilian calendars start on Sunday. */
const ISO_WEEKDAYS = [7, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

/** Months are `YYYY-MM`, and dates are `YYYY-MM-DD`. */
interface MonthCalendarProps {
  month: string;
  onMonthChange(month: string): void;
  /** Dates outside `minDate` to `maxDate` are disabled, and their months cannot be reached. */
  minDate: string;
  maxDate: string;
  getDayAppearance(date: string): DayAppearance;
  onDayPress(date: string): void;
}

/** The library renders the grid and no text, so its global LocaleConfig is not needed. */
export function MonthCalendar({
  month,
  onMonthChange,
  minDate,
  maxDate,
  getDayAppearance,
  onDayPress,
}: MonthCalendarProps): ReactNode {
  function getBoundedAppearance(date: string): DayAppearance {
    return date < minDate || date > maxDate ? { isDisabled: true } : getDayAppearance(date);
  }

  return (
    <View>
      <MonthStepper
        month={month}
        onChange={onMonthChange}
        minMonth={minDate.slice(0, 7)}
        maxMonth={maxDate.slice(0, 7)}
      />
      <DayContext value={{ getDayAppearance: getBoundedAppearance, onDayPress }}>
        {/* Calendar reads `current` only when it mounts. */}
        <Calendar
          key={month}
          current={`${month}-01`}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={MonthCalendarDay}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </DayContext>
    </View>
  );
}

function WeekdayNames(): ReactNode {
  const { formatWeekday } = useFormatter();
  return (
    <View aria-hidden className="flex-row py-2">
      {ISO_WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatWeekday(weekday, "short")}
        </Text>
      ))}
    </View>
  );
}
