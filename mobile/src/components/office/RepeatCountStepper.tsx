import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { Chip, IconButton, Text } from "@/components/ui";
import {
  getMaxRepeatCount,
  PRESET_REPEAT_COUNTS,
  type IntervalWeeks,
} from "@/helpers/office/seriesPlan";

const MIN_REPEAT_COUNT = 2;

interface RepeatCountStepperProps {
  intervalWeeks: IntervalWeeks;
  repeatCount: number;
  onChange(repeatCount: number): void;
}

export function RepeatCountStepper({
  intervalWeeks,
  repeatCount,
  onChange,
}: RepeatCountStepperProps): ReactNode {
  const { t } = useTranslation("office");

  function changeCount(count: number): void {
    AccessibilityInfo.announceForAccessibility(t("repeat.count", { count }));
    onChange(count);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="flex-row items-center rounded-card border border-divider">
        <IconButton
          icon="remove"
          label={t("repeat.decrement")}
          isDisabled={repeatCount <= MIN_REPEAT_COUNT}
          isRepeatable
          onPress={() => changeCount(repeatCount - 1)}
        />
        <Text
          variant="heading"
          aria-label={t("repeat.count", { count: repeatCount })}

          className="min-w-8 text-center"
        >
          {repeatCount}
        </Text>
        <IconButton
          icon="add"
          label={t("repeat.increment")}
          isDisabled={repeatCount >= getMaxRepeatCount(intervalWeeks)}
          isRepeatable
          onPress={() => changeCount(repeatCount + 1)}
        />
      </View>
      <View className="flex-row gap-2">
        {PRESET_REPEAT_COUNTS[intervalWeeks].map((count) => (
          <Chip
            key={count}
            role="button"
            label={String(count)}
            accessibilityLabel={t("repeat.count", { count })}
            isSelected={count === repeatCount}
            onPress={() => changeCount(count)}
          />
        ))}
      </View>
    </View>
  );
}
