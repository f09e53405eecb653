import { getOfficeName, type OwnOffice } from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorNotice, Notice, ScrollArea, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useChangeBlocks } from "@/hooks/calendar/useChangeBlocks";
import { useOfficeCalendar } from "@/hooks/calendar/useOfficeCalendar";
import { setCalendarOfficeId } from "@/stores/calendarStore";

import { BlockErrorNotice } from "./BlockErrorNotice";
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

  function showSheet(sheet: "day" | "range"): void {
    blockMutation.reset();
    setOpenSheet(sheet);
  }

  function handleDayPress(date: string): void {
    setSelectedDate(date);
    showSheet("day");
  }

  function handleRangePress(): void {
    setRangeSheetKey(rangeSheetKey + 1);
    showSheet("range");
  }

  return (
    <>
      <ScrollArea onRefresh={query.refetch}>
        <View className="gap-3">
          {offices.length > 1 ? (
            <OfficePicker offices={offices} officeId={office.id} onChange={setCalendarOfficeId} />
          ) : (
            <Text color="muted">{getOfficeName(office)}</Text>
          )}
          <View className="flex-row flex-wrap gap-3">
            <Button
              label={t("schedule.shortTitle")}
              accessibilityLabel={t("schedule.title")}
              icon="repeat"
              variant="tinted"
              size="compact"
              className="shrink grow"
              onPress={() => router.navigate(`/schedule/${office.id}`)}
            />
            <Button
              label={t("range.title")}
              icon="block"
              variant="tinted"
              size="compact"
              className="shrink grow"
              isDisabled={!position}
              onPress={handleRangePress}
            />
          </View>
          {!office.isBookable && <Notice tone="warning" message={t("notBookable")} />}
          {!isOnline && !query.data && (
            <Notice tone="neutral" icon="offline" message={t("common:states.offlineMessage")} />
          )}
          {isOnline && <ErrorNotice error={query.error} onRetry={query.refetch} />}
          {openSheet === null && (
            <BlockErrorNotice error={blockMutation.error} onRetry={blockMutation.mutate} />
          )}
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
        </View>
      </ScrollArea>
      {position && selectedDay && (
        <DaySheet
          office={office}
          day={selectedDay}
          today={position.today}
          blockMutation={blockMutation}
          isOpen={openSheet === "day"}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {position && (
        <BlockRangeSheet
          key={rangeSheetKey}
          office={office}
          offices={offices}
          position={position}
          blockMutation={blockMutation}
          isOpen={openSheet === "range"}
          onApplied={({ range }) => selectMonth(range.date.slice(0, 7))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
