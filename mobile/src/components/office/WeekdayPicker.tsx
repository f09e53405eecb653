import { ISO_WEEKDAYS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface WeekdayPickerProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const { formatWeekday } = useFormatter();

  function renderWeekday(weekday: number): ReactNode {
    const isChecked = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(weekday, "full")}
        aria-checked={isChecked}
        hasHaptic
        onPress={() =>
          onChange(
            isChecked ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday],
          )
        }
        className={mergeClassNames(
          "min-w-0 flex-1 items-center justify-center rounded-card border",
          isChecked ? "border-brand-fill bg-brand-fill" : "border-divider",
        )}
      >
        <Text
          variant="label"
          color={isChecked ? "on-fill" : "foreground"}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className="font-medium"
        >
          {formatWeekday(weekday, "short")}
        </Text>
      </Touchable>
    );
  }

  return <View className="flex-row gap-1">{ISO_WEEKDAYS.map(renderWeekday)}</View>;
}
