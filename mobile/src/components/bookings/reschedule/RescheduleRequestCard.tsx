import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, Text } from "@/components/ui";
import type { RescheduleActionType } from "@/helpers/bookings/actions";
import { createSingleGroup } from "@/helpers/bookings/groups";
import { isBeforeRefundDeadline } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { ResponseCountdown } from "../ResponseCountdown";
import { AcceptanceUnavailable } from "../AcceptanceUnavailable";
import { PriceDifference } from "./PriceDifference";
import { SlotChangeRows } from "./SlotChangeRows";

const BUTTON_STYLES = {
  acceptReschedule: { variant: "solid" },
  declineReschedule: { variant: "outline", tone: "danger" },
  withdrawReschedule: { variant: "outline" },
} as const;

interface RescheduleRequestCardProps {
  booking: Booking;
  actions: BookingActions;
  /** Identifies the booking in a list. */
  header?: ReactNode;
}

/** The booking's open request: the owner answers it, and the dentist can withdraw it. */
export function RescheduleRequestCard({
  booking,
  actions,
  header,
}: RescheduleRequestCardProps): ReactNode {
  const { t } = useTranslation("reschedule");
  const { formatInstant } = useFormatter();
  const now = useServerTime(60_000);
  const { rescheduleRequest: request } = booking;
  if (request === null) return null;

  function renderButton(type: RescheduleActionType): ReactNode {
    const { runningAction } = actions;
    return (
      <Button
        {...BUTTON_STYLES[type]}
        label={t(`actions.${type}`)}
        isDisabled={runningAction !== null}
        isLoading={runningAction?.type === type && runningAction.group.id === booking.id}
        requiresNetwork
        onPress={() => actions.runAction({ type, group: createSingleGroup(booking) })}
        className="min-w-[47%] shrink grow px-1"
      />
    );
  }

  return (
    <Card railTone="warning" className="gap-3">
      {header}
      <View className="gap-1">
        <Text role="heading" className="font-semibold">
          {t("request.title")}
        </Text>
        <SlotChangeRows oldSlots={booking.slots} newSlots={request.slots} />
        <PriceDifference booking={booking} subtotalCents={request.subtotalCents} />
        <Text variant="label" color="muted">
          {isBeforeRefundDeadline(request, now)
            ? t("request.refundable", { deadline: formatInstant(request.refundDeadlineAt) })
            : t("request.nonRefundable")}
        </Text>
      </View>
      {booking.viewerRole === "dentist" ? (
        <>
          <Text variant="label">
            {t("request.waiting", { deadline: formatInstant(request.expiresAt) })}
          </Text>
          <View className="flex-row">{renderButton("withdrawReschedule")}</View>
        </>
      ) : (
        <>
          <ResponseCountdown deadlineAt={request.expiresAt} />
          <View className="flex-row flex-wrap gap-2">
            {renderButton("declineReschedule")}
            {booking.isOfficeSuspended ? (
              <AcceptanceUnavailable />
            ) : (
              renderButton("acceptReschedule")
            )}
          </View>
        </>
      )}
    </Card>
  );
}
