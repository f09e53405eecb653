import {
  getIsoWeekday,
  type CalendarDay,
  type CalendarPeriod,
  type OwnOffice,
} from "@meumocho/contracts";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DetailSection, Notice, Sheet } from "@/components/ui";
import { getBlockAction, getSlotAction, type BlockAction } from "@/helpers/calendar/blockPlan";
import type { BlockMutation } from "@/hooks/calendar/useChangeBlocks";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { BlockErrorNotice } from "./BlockErrorNotice";
import { SlotRow } from "./SlotRow";

interface DaySheetProps {
  office: OwnOffice;
  day: CalendarDay;
  isPast: boolean;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onClose(): void;
}

export function DaySheet({
  office,
  day,
  isPast,
  blockMutation,
  isOpen,
  onClose,
}: DaySheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate, formatPeriodHours, formatWeekday } = useFormatter();
  const { mutate: changeBlocks, variables, isPending, error } = blockMutation;
  const hasBlockedBooking = !isPast && day.periods.some((slot) => slot.isBlockedOnRelease);
  useAnnouncement(isOpen && hasBlockedBooking ? t("bookingsStay") : undefined);

  function getButtonProps(
    action: BlockAction,
    slots: CalendarPeriod[],
  ): Omit<ComponentProps<typeof Button>, "label"> {
    const periods = slots.map((slot) => slot.period);
    const range = { date: day.date, endDate: day.date };
    return {
      requiresNetwork: true,
      isDisabled: isPending,
      isLoading: isPending && variables.periods.join() === periods.join(),
      onPress: () => changeBlocks({ offices: [office], action, range, periods }),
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
        variant={action === "block" ? "outline" : "tinted"}
        size="compact"
        className="min-w-28"
        {...getButtonProps(action, [slot])}
      />
    );
  }

  function renderDayButton(): ReactNode {
    const action = getBlockAction(day.periods);
    if (!action || isPast) return null;
    return <Button label={t(`day.fullDay.${action}`)} {...getButtonProps(action, day.periods)} />;
  }

  return (
    <Sheet
      title={`${formatWeekday(getIsoWeekday(day.date), "full")}, ${formatDate(day.date, "short")}`}
      isOpen={isOpen}
      onClose={onClose}
      footer={renderDayButton()}
    >
      {day.holidayName !== null && (
        <Notice
          tone="neutral"
          icon="calendar"
          message={t("day.holiday", { name: day.holidayName })}
        />
      )}
      {hasBlockedBooking && <Notice tone="warning" message={t("bookingsStay")} />}
      <BlockErrorNotice error={error} onRetry={changeBlocks} />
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
          message={t("day.closedReason")}
          action={{ label: t("day.editSchedule"), onPress: handleSchedulePress }}
        />
      )}
    </Sheet>
  );
}
