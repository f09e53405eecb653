import {
  BOOKING_WINDOW_DAYS,
  getIsoWeekday,
  MAX_SLOTS_PER_CHECKOUT,
  type Availability,
  type Office,
} from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, SegmentedControl, Sheet, Text } from "@/components/ui";
import { openCheckout } from "@/helpers/checkout/navigation";
import {
  calculateSeriesTotal,
  getMaxRepeatCount,
  INTERVAL_WEEKS,
  planSeries,
  PRESET_REPEAT_COUNTS,
  type IntervalWeeks,
  type PatternDefaults,
  type SeriesPlan,
} from "@/helpers/office/seriesPlan";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { setCheckoutRequest } from "@/stores/checkoutStore";

import { PeriodGrid } from "./PeriodGrid";
import { RepeatCountStepper } from "./RepeatCountStepper";
import { RunningTotal } from "./RunningTotal";
import { StartDateField } from "./StartDateField";
import { WeekdayPicker } from "./WeekdayPicker";

interface RepeatSheetProps {
  office: Office;
  availability: Availability;
  /** Read on mount only. */
  defaults: PatternDefaults;
  isOpen: boolean;
  onClose(): void;
}

export function RepeatSheet({
  office,
  availability,
  defaults,
  isOpen,
  onClose,
}: RepeatSheetProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { formatMoney } = useFormatter();
  const [startDate, setStartDate] = useState(defaults.startDate);
  const [intervalWeeks, setIntervalWeeks] = useState<IntervalWeeks>(1);
  const [weekdays, setWeekdays] = useState(defaults.weekdays);
  const [period, setPeriod] = useState(defaults.period);
  const [chosenCount, setChosenCount] = useState<number>();
  const [defaultCount] = PRESET_REPEAT_COUNTS[intervalWeeks];
  const repeatCount = Math.min(chosenCount ?? defaultCount, getMaxRepeatCount(intervalWeeks));
  const series = planSeries(availability, {
    startDate,
    intervalWeeks,
    repeatCount,
    weekdays,
    period,
  });
  const { slots, skippedDates } = series;
  const isEmpty = slots.length === 0;

  const captionLines: string[] = [
    isEmpty ? t("repeat.hint") : t("bar.summary", { count: slots.length }),
  ];
  // On a small phone, the list of skipped dates is scrolled out of view.
  if (skippedDates.length > 0) {
    captionLines.push(t("repeat.skippedCount", { count: skippedDates.length }));
  }

  function handleStartDateChange(date: string): void {
    setStartDate(date);
    if (weekdays.length <= 1) setWeekdays([getIsoWeekday(date)]);
  }

  function handleContinue(): void {
    onClose();
    setCheckoutRequest({ officeId: office.id, slots, isSeries: true });
    openCheckout();
  }

  return (
    <Sheet
      title={t("repeat.title")}
      isOpen={isOpen}
      isFullHeight
      onClose={onClose}
      footer={
        <RunningTotal
          amountText={isEmpty ? undefined : formatMoney(calculateSeriesTotal(slots, office.prices))}
          caption={captionLines.join("\n")}
          action={{
            label: t("common:actions.continue"),
            isDisabled: isEmpty,
            onPress: handleContinue,
          }}
        />
      }
    >
      <FieldGroup title={t("repeat.interval")}>
        <SegmentedControl
          options={INTERVAL_WEEKS.map((option) => ({
            value: String(option),
            label: t(`repeat.intervals.${option}`),
          }))}
          value={String(intervalWeeks)}
          onChange={(value) => setIntervalWeeks(Number(value) as IntervalWeeks)}
        />
      </FieldGroup>
      <StartDateField
        availability={availability}
        startDate={startDate}
        onChange={handleStartDateChange}
      />
      <FieldGroup title={t("repeat.weekdays")}>
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
      </FieldGroup>
      <FieldGroup title={t("repeat.period")}>
        {defaults.hasMixedPeriods && <Notice message={t("repeat.mixedPeriods")} />}
        <PeriodGrid
          role="radio"
          prices={office.prices}
          getState={(option) => ({ isChecked: option === period })}
          onPress={setPeriod}
        />
      </FieldGroup>
      <FieldGroup title={t("repeat.duration")}>
        <RepeatCountStepper
          intervalWeeks={intervalWeeks}
          repeatCount={repeatCount}
          onChange={setChosenCount}
        />
      </FieldGroup>
      <SeriesDates series={series} />
    </Sheet>
  );
}

function FieldGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="font-semibold">
        {title}
      </Text>
      {children}
    </View>
  );
}

function SeriesDates({ series }: { series: SeriesPlan }): ReactNode {
  const { t } = useTranslation("office");
  const { formatDate } = useFormatter();
  const { slots, skippedDates, limit } = series;

  return (
    <>
      {skippedDates.length > 0 && (
        <Notice
          tone="warning"
          title={t("repeat.skipped", { count: skippedDates.length })}
          message={skippedDates.map((date) => formatDate(date, "short")).join(", ")}
        />
      )}
      {limit && (
        <Notice
          message={t(`repeat.limits.${limit}`, {
            slotCount: MAX_SLOTS_PER_CHECKOUT,
            days: BOOKING_WINDOW_DAYS,
          })}
        />
      )}
      {slots.length > 0 && (
        <FieldGroup title={t("repeat.dateCount", { count: slots.length })}>
          <View className="flex-row flex-wrap gap-1.5">
            {slots.map(({ date }) => (
              <View key={date} className="rounded-control bg-neutral-tint px-2 py-1">
                <Text variant="label">{formatDate(date, "short")}</Text>
              </View>
            ))}
          </View>
        </FieldGroup>
      )}
    </>
  );
}
