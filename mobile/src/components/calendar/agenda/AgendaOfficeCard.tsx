import {
  BASE_PERIODS,
  getIsoWeekday,
  getOfficeName,
  type AgendaOffice,
  type CalendarDay,
  type CalendarPeriod,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfficeStateBadge } from "@/components/editor/OfficeStateBadge";
import { Card, Skeleton, Text } from "@/components/ui";
import { useToday } from "@/hooks/api/useToday";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PeriodChip } from "./PeriodChip";

interface AgendaOfficeCardProps {
  office: AgendaOffice;
  onSlotPress(office: AgendaOffice, date: string, slot: CalendarPeriod): Promise<void>;
}

/** A row of period chips for each of the office's `days`. */
export function AgendaOfficeCard({ office, onSlotPress }: AgendaOfficeCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const officeName = getOfficeName(office);
  const showsDates = office.days.length > 1;

  return (
    <Card className="gap-1 p-2">
      <View className="flex-row items-center gap-2 px-1">
        <Text role="heading" numberOfLines={2} className="flex-1 font-semibold">
          {officeName}
        </Text>
        {office.status === "paused" && (
          <OfficeStateBadge state={office.isSuspended ? "suspended" : "paused"} />
        )}
      </View>
      <View aria-hidden className="flex-row gap-1">
        {showsDates && <View className="w-8" />}
        {BASE_PERIODS.map((period) => (
          <Text
            key={period}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {t(`periods.${period}`)}
          </Text>
        ))}
      </View>
      {office.days.map((day) => (
        <View key={day.date} className="flex-row gap-1">
          {showsDates && <DateLabel day={day} />}
          {day.periods.length === 0 && <Skeleton className="min-h-11 flex-1" />}
          {day.periods.map((slot) => (
            <PeriodChip
              key={slot.period}
              slot={slot}
              contextLabel={`${officeName}, ${formatDate(day.date)}`}
              onPress={() => onSlotPress(office, day.date, slot)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

/** Hidden from screen readers, because each chip's label has the date. */
function DateLabel({ day }: { day: CalendarDay }): ReactNode {
  const { formatWeekday } = useFormatter();
  const isToday = day.date === useToday();
  const dateColor = day.holidayName === null ? "muted" : "danger-text";

  return (
    <View
      aria-hidden
      className={`w-8 justify-center rounded-control ${isToday ? "bg-brand-fill" : ""}`}
    >
      <Text
        variant="caption"
        color={isToday ? "on-fill" : dateColor}
        maxFontSizeMultiplier={1.2}
        className="text-center font-medium"
      >
        {`${formatWeekday(getIsoWeekday(day.date), "short")}\n${Number(day.date.slice(8))}`}
      </Text>
    </View>
  );
}
