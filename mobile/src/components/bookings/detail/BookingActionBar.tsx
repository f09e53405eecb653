import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button } from "@/components/ui";
import { createGroup } from "@/helpers/bookings/groups";
import { canRebookSeries, isEndedHold } from "@/helpers/bookings/rebooking";
import { canAnswer, canBookAgain, canReview } from "@/helpers/bookings/status";
import { getSelectionKey } from "@/helpers/office/availability";
import { openOffice } from "@/helpers/office/navigation";
import { useServerTime } from "@/hooks/api/useServerTime";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";
import { setSelectedSlots } from "@/stores/checkoutStore";

import { AnswerButtons } from "../AnswerButtons";
import { RebookSeriesButton } from "../RebookSeriesButton";
import { RequestTerms } from "../RequestTerms";

interface BookingActionBarProps {
  booking: Booking;
  actions: BookingActions;
}

/**
 * Opens the office with a selection: the future slots of an ended hold, or else the next free
 * date with the weekday and period of the booking's last slot.
 */
function openOfficeToRebook(booking: Booking, now: number): void {
  const slots = booking.slots
    .filter(({ startsAt }) => Date.parse(startsAt) > now)
    .map(({ date, period }) => ({ date, period }));
  const [firstSlot] = slots;
  if (isEndedHold(booking) && firstSlot) {
    setSelectedSlots(getSelectionKey(booking.officeId, firstSlot), slots);
    openOffice(booking.officeId, firstSlot);
  } else {
    const lastSlot = booking.slots.at(-1);
    openOffice(booking.officeId, { previousDate: lastSlot?.date, period: lastSlot?.period });
  }
}

export function BookingActionBar({ booking, actions }: BookingActionBarProps): ReactNode {
  const { t } = useTranslation("bookings");
  const now = useServerTime(60_000);

  if (canAnswer(booking)) {
    const group = createGroup(booking);
    return (
      <ActionBar>
        <RequestTerms group={group} />
        <AnswerButtons group={group} actions={actions} />
      </ActionBar>
    );
  }
  if (booking.series && canRebookSeries(booking)) {
    return (
      <ActionBar>
        <RebookSeriesButton seriesId={booking.series.id} officeId={booking.officeId} />
      </ActionBar>
    );
  }
  if (!canBookAgain(booking)) return null;
  return (
    <ActionBar>
      <Button
        label={t("bookAgain")}
        variant={canReview(booking, now) ? "tinted" : "solid"}
        requiresNetwork
        onPress={() => openOfficeToRebook(booking, now)}
      />
    </ActionBar>
  );
}
