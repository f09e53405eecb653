import { BASE_PERIODS, ISO_WEEKDAYS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Text, Touchable, type TouchableProps } from "@/components/ui";
import {
  areCellsOpen,
  toggleCells,
  type CellChanges,
  type OpenWeekdays,
  type WeeklyCells,
} from "@/helpers/calendar/weeklySchedule";
import { useFormatter } from "@/hooks/ui/useFormatter";

const HEADER_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

export interface ScheduleInputProps {
  value: OpenWeekdays;
  onChange(changes: CellChanges): void;
}

/** A checkbox for each period of each weekday. A header toggles its whole row or column. */
export function ScheduleGrid({ value, onChange }: ScheduleInputProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriodHours, formatWeekday } = useFormatter();

  function getCheckboxProps(label: string, cells: WeeklyCells): TouchableProps {
    return {
      role: "checkbox",
      "aria-label": label,
      "aria-checked": areCellsOpen(value, cells),
      hasHaptic: true,
      onPress: () => onChange(toggleCells(value, cells)),
    };
  }

  return (
    <Card className="py-2 pl-1 pr-2">
      <View className="flex-row pl-12">
        {BASE_PERIODS.map((period) => (
          <Touchable
            key={period}
            {...getCheckboxProps(t(`periods.${period}`), {
              weekdays: ISO_WEEKDAYS,
              periods: [period],
            })}
            className="flex-1 items-center justify-center px-1"
          >
            <Text {...HEADER_TEXT_PROPS} variant="label" className="font-semibold">
              {t(`periods.${period}`)}
            </Text>
            <Text {...HEADER_TEXT_PROPS} variant="caption" color="muted">
              {formatPeriodHours(period)}
            </Text>
          </Touchable>
        ))}
      </View>
      {ISO_WEEKDAYS.map((weekday) => (
        <View key={weekday} className="flex-row">
          <Touchable
            {...getCheckboxProps(formatWeekday(weekday, "full"), {
              weekdays: [weekday],
              periods: BASE_PERIODS,
            })}
            className="w-12 items-center justify-center"
          >
            <Text {...HEADER_TEXT_PROPS} variant="label" className="font-semibold">
              {formatWeekday(weekday, "short")}
            </Text>
          </Touchable>
          {BASE_PERIODS.map((period) => (
            <ScheduleCell
              key={period}
              {...getCheckboxProps(`${formatWeekday(weekday, "full")}, ${t(`periods.${period}`)}`, {
                weekdays: [weekday],
                periods: [period],
              })}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

function ScheduleCell(checkboxProps: TouchableProps): ReactNode {
  const isOpen = checkboxProps["aria-checked"];
  return (
    <Touchable {...checkboxProps} className="flex-1 p-0.5">
      <View
        className={`grow items-center justify-center rounded-control border ${isOpen ? "border-brand bg-brand-tint" : "border-transparent bg-neutral-tint"}`}
      >
        <Icon
          name={isOpen ? "check" : "remove"}
          size={18}
          color={isOpen ? "brand-text" : "muted"}
        />
      </View>
    </Touchable>
  );
}
