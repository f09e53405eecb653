import type { OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionRow, ErrorNotice, Notice, ScrollArea, SettingsGroup, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useChangeBlocks } from "@/hooks/calendar/useChangeBlocks";
import { useOfficeCalendar } from "@/hooks/calendar/useOfficeCalendar";
import { setCalendarOfficeId } from "@/stores/calendarStore";

import { BlockRangeSheet } from "./BlockRangeSheet";
import { CalendarSkeleton } from "./CalendarSkeleton";
import { DaySheet } from "./DaySheet";
import { OfficeMonthCard } from "./OfficeMonthCard";
import { OfficePicker } from "./OfficePicker";

interface OfficeCalendarViewProps {
  office: OwnOffice;
  offices: OwnOffice[];
}

export function OfficeCalendarView({ office, offices }: OfficeCalendarViewProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const isOnline = useIsOnline();
  const { query, position, selectMonth } = useOfficeCalendar(office.id);
  // Kept here, so that a change that fails after its sheet has closed is still reported.
  const blockMutation = useChangeBlocks();
  const [openSheet, setOpenSheet] = useState<"day" | "range" | null>(null);
  const [selectedDate, setSelectedDate] = useState<string>();
  const [rangeSheetKey, setRangeSheetKey] = useState(0);
  const selectedDay = query.data?.days.find((day) => day.date === selectedDate);

  function handleDayPress(date: string): void {
    blockMutation.reset();
    setSelectedDate(date);
    setOpenSheet("day");
  }

  function handleRangePress(): void {
    blockMutation.reset();
    setRangeSheetKey(rangeSheetKey + 1);
    setOpenSheet("range");
  }

  return (
    <>
      <ScrollArea onRefresh={query.refetch}>
        <View className="gap-3">
          {offices.length > 1 ? (
            <OfficePicker offices={offices} officeId={office.id} onChange={setCalendarOfficeId} />
          ) : (
            <Text color="muted">{office.title}</Text>
          )}
          {!office.isBookable && <Notice tone="warning" message={t("notBookable")} />}
          {!isOnline && !query.data && (
            <Notice tone="neutral" icon="offline" message={t("common:states.offlineMessage")} />
          )}
          {isOnline && <ErrorNotice error={query.error} onRetry={query.refetch} />}
          {openSheet === null && <ErrorNotice error={blockMutation.error} />}
          {!position && query.isLoading && <CalendarSkeleton />}
          {position && (
            <View aria-busy={query.isLoading}>
              <OfficeMonthCard
                position={position}
                days={query.data?.days ?? []}
                onMonthChange={selectMonth}
                onDayPress={handleDayPress}
              />
            </View>
          )}
          <SettingsGroup>
            <ActionRow
              icon="repeat"
              label={t("schedule.title")}
              description={t("schedule.description")}
              onPress={() => router.navigate(`/schedule/${office.id}`)}
            />
            <ActionRow
              icon="block"
              label={t("range.title")}
              description={t("range.description")}
              isDisabled={!position}
              onPress={handleRangePress}
            />
          </SettingsGroup>
        </View>
      </ScrollArea>
      {position && selectedDay && (
        <DaySheet
          officeId={office.id}
          day={selectedDay}
          isPast={selectedDay.date < position.today}
          blockMutation={blockMutation}
          isOpen={openSheet === "day"}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {position && (
        <BlockRangeSheet
          key={rangeSheetKey}
          officeId={office.id}
          offices={offices}
          position={position}
          blockMutation={blockMutation}
          isOpen={openSheet === "range"}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
