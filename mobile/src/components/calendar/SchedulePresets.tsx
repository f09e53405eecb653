import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui";
import {
  areWeekdaysEqual,
  SCHEDULE_PRESETS,
  toOpenWeekdays,
} from "@/helpers/calendar/weeklySchedule";

import type { ScheduleInputProps } from "./ScheduleGrid";

export function SchedulePresets({ value, onChange }: ScheduleInputProps): ReactNode {
  const { t } = useTranslation("calendar");
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {SCHEDULE_PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          role="radio"
          label={t(`schedule.presets.${preset.name}`)}
          isSelected={areWeekdaysEqual(value, toOpenWeekdays(preset))}
          onPress={() => onChange(toOpenWeekdays(preset))}
        />
      ))}
    </View>
  );
}
