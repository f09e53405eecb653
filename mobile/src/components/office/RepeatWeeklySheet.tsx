import {
  BOOKING_WINDOW_DAYS,
  MAX_SLOTS_PER_CHECKOUT,
  type Availability,
  type Office,
} from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, Sheet, Text } from "@/components/ui";
import { openCheckout } from "@/helpers/checkout/navigation";
import {
  calculateSeriesTotal,
  planWeeklySeries,
  type PatternDefaults,
  type WeeklySeries,
} from "@/helpers/office/weeklySeries";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { setCheckoutRequest } from "@/stores/checkoutStore";

import { PeriodGrid } from "./PeriodGrid";
import { RunningTotal } from "./RunningTotal";
import { WeekCountStepper } from "./WeekCountStepper";
import { WeekdayPicker } from "./WeekdayPicker";

interface RepeatWeeklySheetProps {
  office: Office;
  availability: Availability;
  /** Read on mount only. */
  defaults: PatternDefaults;
  isOpen: boolean;
  onClose(): void;
}

export function RepeatWeeklySheet({
  office,
  availability,
  defaults,
  isOpen,
  onClose,
}: RepeatWeeklySheetProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { formatDate, formatMoney } = useFormatter();
  const { startDate, hasMixedPeriods } = defaults;
  const [weekdays, setWeekdays] = useState(defaults.weekdays);
  const [period, setPeriod] = useState(defaults.period);
  const [weekCount, setWeekCount] = useState(4);
  const series = planWeeklySeries(availability, { startDate, weekCount, weekdays, period });
  const { slots, skippedDates } = series;
  const isEmpty = slots.length === 0;

  const captionLines: string[] = [
    isEmpty ? t("weekly.hint") : t("bar.summary", { count: slots.length }),
  ];
  // On a small phone, the list of skipped dates is scrolled out of view.
  if (skippedDates.length > 0) {
    captionLines.push(t("weekly.skippedCount", { count: skippedDates.length }));
  }

  function handleContinue(): void {
    onClose();
    setCheckoutRequest({ officeId: office.id, slots, isSeries: true });
    openCheckout();
  }

  return (
    <Sheet
      title={t("weekly.title")}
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
      <Text variant="label" color="muted">
        {t("weekly.start", { date: formatDate(startDate, "short") })}
      </Text>
      <FieldGroup title={t("weekly.weekdays")}>
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
      </FieldGroup>
      <FieldGroup title={t("weekly.period")}>
        {hasMixedPeriods && <Notice message={t("weekly.mixedPeriods")} />}
        <PeriodGrid
          role="radio"
          prices={office.prices}
          getState={(option) => ({ isChecked: option === period })}
          onPress={setPeriod}
        />
      </FieldGroup>
      <FieldGroup title={t("weekly.duration")}>
        <WeekCountStepper weekCount={weekCount} onChange={setWeekCount} />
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

function SeriesDates({ series }: { series: WeeklySeries }): ReactNode {
  const { t } = useTranslation("office");
  const { formatDate } = useFormatter();
  const { slots, skippedDates, limit } = series;

  return (
    <>
      {skippedDates.length > 0 && (
        <Notice
          tone="warning"
          title={t("weekly.skipped", { count: skippedDates.length })}
          message={skippedDates.map((date) => formatDate(date, "short")).join(", ")}
        />
      )}
      {limit && (
        <Notice
          message={t(`weekly.limits.${limit}`, {
            slotCount: MAX_SLOTS_PER_CHECKOUT,
            days: BOOKING_WINDOW_DAYS,
          })}
        />
      )}
      {slots.length > 0 && (
        <FieldGroup title={t("weekly.dateCount", { count: slots.length })}>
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
