import { addDays, BOOKING_WINDOW_DAYS, type Uf } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, MonthCalendar, PickerField, Sheet, Text } from "@/components/ui";
import { selectDate, type DateRange } from "@/helpers/search/dateRange";
import { useDateRangeText } from "@/hooks/search/useDateRangeText";
import { useFirstBookableDate } from "@/hooks/search/useFirstBookableDate";

interface DateRangeFieldProps {
  range: DateRange | null;
  /** The first selectable date depends on the time zone of `uf`. */
  uf: Uf | null;
  onChange(range: DateRange | null): void;
}

export function DateRangeField({ range, uf, onChange }: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const rangeText = useDateRangeText(range);
  const [isOpen, setIsOpen] = useState(false);

  function handleClose(): void {
    setIsOpen(false);
  }

  function handleClear(): void {
    onChange(null);
    handleClose();
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label={t("dates.clear")}
        variant="ghost"
        isDisabled={range === null}
        onPress={handleClear}
        className="shrink"
      />
      <Button label={t("common:actions.done")} onPress={handleClose} className="grow" />
    </View>
  );

  return (
    <>
      <PickerField
        icon="calendar"
        label={t("filters.dates")}
        placeholder={t("dates.any")}
        valueText={rangeText}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t("filters.dates")} isOpen={isOpen} onClose={handleClose} footer={footer}>
        <RangeCalendar range={range} uf={uf} onChange={onChange} />
      </Sheet>
    </>
  );
}

function RangeCalendar({ range, uf, onChange }: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation("search");
  const firstDate = useFirstBookableDate(uf);
  const [month, setMonth] = useState((range?.date ?? firstDate).slice(0, 7));
  const selectionHint = range?.date === range?.endDate ? "dates.endHint" : "dates.rangeHint";

  return (
    // As tall as a six-week month, so that the month buttons stay in position.
    <View className="min-h-[388px] gap-1">
      <Text variant="label" color="muted">
        {t(range ? selectionHint : "dates.startHint")}
      </Text>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={firstDate}
        maxDate={addDays(firstDate, BOOKING_WINDOW_DAYS - 1)}
        getDayAppearance={(date) => ({
          isSelected: date === range?.date || date === range?.endDate,
          isHighlighted: range !== null && date > range.date && date < range.endDate,
        })}
        onDayPress={(date) => onChange(selectDate(range, date))}
      />
    </View>
  );
}
