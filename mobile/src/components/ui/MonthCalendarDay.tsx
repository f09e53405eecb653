import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";

import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface DayAppearance {
  /** A filled circle. */
  isSelected?: boolean;
  /** A tinted circle, such as inside a selected range. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** An outlined circle. */
  isToday?: boolean;
  /** A red number, as on a printed calendar. */
  isHoliday?: boolean;
  /** Drawn under the number. */
  marker?: ReactNode;
  /** The text alternative of `marker` and the tint. Screen readers read it after the date. */
  description?: string;
}

interface DayContextValue {
  getDayAppearance(date: string): DayAppearance;
  onDayPress(date: string): void;
}

// react-native-calendars passes only its own props to a day component.
export const DayContext = createContext<DayContextValue | null>(null);

export function MonthCalendarDay({ date }: { date?: DateData }): ReactNode {
  const { formatDate } = useFormatter();
  const calendar = use(DayContext);
  if (!calendar || !date) return null;

  const {
    isSelected = false,
    isHighlighted,
    isDisabled,
    isToday,
    isHoliday,
    marker,
    description,
  } = calendar.getDayAppearance(date.dateString);
  const regularColor = isHighlighted ? "brand-text" : "foreground";
  const unselectedColor = isHoliday ? "danger-text" : regularColor;

  return (
    <Touchable
      aria-label={formatDate(date.dateString, "full")}
      aria-valuetext={description}
      aria-selected={isSelected}
      disabled={isDisabled}
      hasHaptic
      onPress={() => calendar.onDayPress(date.dateString)}
      className="w-full min-w-0 items-center gap-0.5"
    >
      <View
        className={mergeClassNames(
          "size-9 items-center justify-center overflow-hidden rounded-full",
          isToday && "border border-brand",
          isHighlighted && "bg-brand-tint",
          isSelected && "bg-brand-fill",
        )}
      >
        <Text
          color={isSelected ? "on-fill" : unselectedColor}
          maxFontSizeMultiplier={1.3}
          className={isDisabled ? "font-normal" : "font-medium"}
        >
          {date.day}
        </Text>
      </View>
      {marker ?? <View className="h-1.5" />}
    </Touchable>
  );
}
