import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { useFormatter } from "@/hooks/ui/useFormatter";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Months are `YYYY-MM`. */
interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
  minMonth?: string;
  maxMonth?: string;
}

export function MonthStepper({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();

  function addMonths(monthCount: number): void {
    const newMonth = dayjs(`${month}-01`).add(monthCount, "month").format("YYYY-MM");
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonth));
    onChange(newMonth);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevronLeft"
        label={t("actions.previousMonth")}
        isDisabled={minMonth !== undefined && month <= minMonth}
        isRepeatable
        onPress={() => addMonths(-1)}
      />
      <Text role="heading" maxFontSizeMultiplier={1.3} className="flex-1 text-center font-semibold">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevronRight"
        label={t("actions.nextMonth")}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        isRepeatable
        onPress={() => addMonths(1)}
      />
    </View>
  );
}
