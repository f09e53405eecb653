import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button } from "@/components/ui";
import { createGroup } from "@/helpers/bookings/groups";
import { openBookedOffice } from "@/helpers/bookings/navigation";
import { canAnswer, canReview, isActive } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { AnswerButtons } from "../AnswerButtons";
import { RequestTerms } from "../RequestTerms";

interface BookingActionBarProps {
  booking: Booking;
  actions: BookingActions;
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
  if (booking.viewerRole === "advertiser" || isActive(booking)) return null;
  return (
    <ActionBar>
      <Button
        label={t("bookAgain")}
        variant={canReview(booking, now) ? "tinted" : "solid"}
        requiresNetwork
        onPress={() => openBookedOffice(booking)}
      />
    </ActionBar>
  );
}
