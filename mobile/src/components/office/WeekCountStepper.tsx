import { BOOKING_WINDOW_DAYS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, IconButton, Text } from "@/components/ui";

const MIN_WEEK_COUNT = 2;
const MAX_WEEK_COUNT = Math.ceil(BOOKING_WINDOW_DAYS / 7);
const PRESET_WEEK_COUNTS = [4, 12, 24];

interface WeekCountStepperProps {
  weekCount: number;
  onChange(weekCount: number): void;
}

export function WeekCountStepper({ weekCount, onChange }: WeekCountStepperProps): ReactNode {
  const { t } = useTranslation("office");

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="flex-row items-center rounded-card border border-divider">
        <IconButton
          icon="remove"
          label={t("weekly.fewerWeeks")}
          isDisabled={weekCount <= MIN_WEEK_COUNT}
          isRepeatable
          onPress={() => onChange(weekCount - 1)}
        />
        <Text
          variant="heading"
          aria-label={t("weekly.weekCount", { count: weekCount })}
          aria-live="polite"
          className="min-w-8 text-center"
        >
          {weekCount}
        </Text>
        <IconButton
          icon="add"
          label={t("weekly.moreWeeks")}
          isDisabled={weekCount >= MAX_WEEK_COUNT}
          isRepeatable
          onPress={() => onChange(weekCount + 1)}
        />
      </View>
      <View className="flex-row gap-2">
        {PRESET_WEEK_COUNTS.map((count) => (
          <Chip
            key={count}
            role="button"
            label={String(count)}
            accessibilityLabel={t("weekly.weekCount", { count })}
            isSelected={count === weekCount}
            onPress={() => onChange(count)}
          />
        ))}
      </View>
    </View>
  );
}
