import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui";
import {
  areChangesApplied,
  listPresetChanges,
  SCHEDULE_PRESETS,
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
          isSelected={areChangesApplied(value, listPresetChanges(preset))}
          onPress={() => onChange(listPresetChanges(preset))}
        />
      ))}
    </View>
  );
}
