import {
  getIsoWeekday,
  getOfficeName,
  type CalendarDay,
  type CalendarPeriod,
} from "@meumocho/contracts";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DetailSection, ErrorNotice, Notice, Sheet, Text } from "@/components/ui";
import {
  getBlockAction,
  getSlotAction,
  listPeriodsToOpen,
  type BlockAction,
  type NamedOffice,
  type OpeningAction,
} from "@/helpers/calendar/slotActions";
import type { BlockMutation } from "@/hooks/calendar/useChangeBlocks";
import { useChangeOpening } from "@/hooks/calendar/useChangeOpening";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BlockErrorNotice } from "./BlockErrorNotice";
import { SlotRow } from "./SlotRow";

interface DaySheetProps {
  office: NamedOffice;
  day: CalendarDay;
  today: string;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onClose(): void;
}

export function DaySheet({
  office,
  day,
  today,
  blockMutation,
  isOpen,
  onClose,
}: DaySheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate, formatPeriodHours, formatWeekday } = useFormatter();
  const openingMutation = useChangeOpening();
  const pendingChange = [blockMutation, openingMutation].find(
    ({ isPending }) => isPending,
  )?.variables;
  const { date } = day;
  const isPast = date < today;
  const hasBlockedBooking = !isPast && day.periods.some((slot) => slot.isBlockedOnRelease);
  useAnnouncement(isOpen && hasBlockedBooking ? t("bookingsStay") : undefined);

  function getButtonProps(
    action: BlockAction | OpeningAction,
    slots: CalendarPeriod[],
  ): Omit<ComponentProps<typeof Button>, "label"> {
    const periods = action === "open" ? listPeriodsToOpen(slots) : slots.map((slot) => slot.period);
    const range = { date, endDate: date };
    return {
      requiresNetwork: true,
      // The booking window starts tomorrow, so an opening of today would have no effect.
      isDisabled: pendingChange !== undefined || (action === "open" && date === today),
      isLoading: pendingChange?.periods.join() === periods.join(),
      onPress() {
        // Clears the previous change's error, which would read as this one's.
        blockMutation.reset();
        openingMutation.reset();
        if (action === "open" || action === "close") {
          openingMutation.mutate({ officeId: office.id, action, date, periods });
        } else {
          blockMutation.mutate({ offices: [office], action, range, periods });
        }
      },
    };
  }

  function handleSchedulePress(): void {
    onClose();
    router.navigate(`/schedule/${office.id}`);
  }

  function renderSlotButton(slot: CalendarPeriod): ReactNode {
    const action = getSlotAction(slot);
    if (!action || isPast) return null;
    const label = t(`actions.${action}`);
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} ${t(`common:periods.${slot.period}`)}`}
        variant={action === "block" || action === "close" ? "outline" : "tinted"}
        size="compact"
        className="min-w-28"
        {...getButtonProps(action, [slot])}
      />
    );
  }

  function renderDayButton(): ReactNode {
    const canOpen = listPeriodsToOpen(day.periods).length > 0;
    const action = getBlockAction(day.periods) ?? (canOpen ? "open" : null);
    if (!action || isPast) return null;
    return <Button label={t(`day.fullDay.${action}`)} {...getButtonProps(action, day.periods)} />;
  }

  function renderOpeningError(className?: string): ReactNode {
    const { error, variables, mutate } = openingMutation;
    if (variables?.officeId !== office.id || variables.date !== date) return null;
    return <ErrorNotice error={error} onRetry={() => mutate(variables)} className={className} />;
  }

  return (
    <>
      {!isOpen && renderOpeningError("m-4")}
      <Sheet
        title={`${formatWeekday(getIsoWeekday(day.date), "full")}, ${formatDate(day.date, "short")}`}
        isOpen={isOpen}
        onClose={onClose}
        footer={renderDayButton()}
      >
        <Text color="muted" numberOfLines={2}>
          {getOfficeName(office)}
        </Text>
        {day.holidayName !== null && (
          <Notice
            tone="neutral"
            icon="calendar"
            message={t("day.holiday", { name: day.holidayName })}
          />
        )}
        {hasBlockedBooking && <Notice tone="warning" message={t("bookingsStay")} />}
        <BlockErrorNotice error={blockMutation.error} onRetry={blockMutation.mutate} />
        {renderOpeningError()}
        <DetailSection>
          {day.periods.map((slot) => (
            <SlotRow
              key={slot.period}
              slot={slot}
              detail={formatPeriodHours(slot.period)}
              onNavigate={onClose}
            >
              {renderSlotButton(slot)}
            </SlotRow>
          ))}
        </DetailSection>
        {!isPast && day.periods.some((slot) => slot.state === "closed") && (
          <Notice
            tone="neutral"
            message={t(date === today ? "day.closedToday" : "day.closedReason")}
            action={{ label: t("day.editSchedule"), onPress: handleSchedulePress }}
          />
        )}
      </Sheet>
    </>
  );
}
