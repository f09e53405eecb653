import { getIsoWeekday, type CalendarDay, type CalendarPeriod } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DetailSection, ErrorNotice, Notice, Sheet } from "@/components/ui";
import { getBlockAction, isOccupied, type BlockAction } from "@/helpers/calendar/blockPlan";
import type { BlockMutation } from "@/hooks/calendar/useChangeBlocks";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { SlotRow } from "./SlotRow";

interface DaySheetProps {
  officeId: string;
  day: CalendarDay;
  isPast: boolean;
  blockMutation: BlockMutation;
  isOpen: boolean;
  onClose(): void;
}

export function DaySheet({
  officeId,
  day,
  isPast,
  blockMutation,
  isOpen,
  onClose,
}: DaySheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate, formatPeriodHours, formatWeekday } = useFormatter();
  const { mutate: changeBlocks, data: skippedSlots, variables, isPending, error } = blockMutation;
  const editableSlots = isPast ? [] : day.periods.filter((slot) => !isOccupied(slot));
  // A change names only slots that the sheet showed as unoccupied.
  const conflictMessage = skippedSlots?.length ? t("day.conflict") : undefined;
  useAnnouncement(isOpen ? conflictMessage : undefined);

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
      onPress: () => changeBlocks({ officeIds: [officeId], action, range, periods }),
    };
  }

  function handleSchedulePress(): void {
    onClose();
    router.navigate(`/schedule/${officeId}`);
  }

  function renderSlotButton(slot: CalendarPeriod): ReactNode {
    const action = getBlockAction([slot]);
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
    const action = getBlockAction(editableSlots);
    if (!action || editableSlots.length < 2) return null;
    const scope = day.periods.some(isOccupied) ? "restOfDay" : "fullDay";
    return (
      <Button label={t(`day.${scope}.${action}`)} {...getButtonProps(action, editableSlots)} />
    );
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
      {conflictMessage !== undefined && <Notice tone="warning" message={conflictMessage} />}
      <ErrorNotice error={error} onRetry={() => variables && changeBlocks(variables)} />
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
      {editableSlots.some((slot) => slot.state === "closed") && (
        <Notice
          tone="neutral"
          message={t("day.closedReason")}
          action={{ label: t("day.editSchedule"), onPress: handleSchedulePress }}
        />
      )}
    </Sheet>
  );
}
