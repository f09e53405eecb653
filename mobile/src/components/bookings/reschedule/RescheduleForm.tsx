import {
  calculateRescheduleSubtotal,
  PIX_REFUND_WINDOW_DAYS,
  type Booking,
  type RescheduleOptions,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import { SelectedSlots } from "@/components/office/SelectedSlots";
import { SlotCalendar } from "@/components/office/SlotCalendar";
import { ActionBar, Button, ErrorNotice, Notice, ScrollArea, Text } from "@/components/ui";
import { exceedsPixRefundWindow } from "@/helpers/bookings/reschedule";
import { isBeforeRefundDeadline } from "@/helpers/bookings/status";
import { includesSlot } from "@/helpers/office/slots";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useRescheduleForm } from "@/hooks/bookings/useRescheduleForm";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { showSnackbar } from "@/stores/snackbarStore";

import { OverlapNotice } from "../OverlapNotice";
import { PriceDifference } from "./PriceDifference";

interface RescheduleFormProps {
  booking: Booking;
  options: RescheduleOptions;
  onSent(): void;
}

export function RescheduleForm({ booking, options, onSent }: RescheduleFormProps): ReactNode {
  const { t } = useTranslation(["reschedule", "checkout"]);
  const { formatSlots } = useSlotFormatter();
  const now = useServerTime(10_000);
  const form = useRescheduleForm(booking, options);
  const { slots } = form.selection;
  const count = booking.slots.length;
  const subtotalCents = calculateRescheduleSubtotal(slots, booking.slots, options.prices);
  const isImmediate = options.isImmediate && subtotalCents <= booking.subtotalCents;
  const overlappingSlots = options.overlappingSlots.filter(({ overlappedSlots }) =>
    slots.some((slot) => includesSlot(overlappedSlots, slot)),
  );

  function getRefundWarning(): string | null {
    if (!isBeforeRefundDeadline(booking, now)) return t("form.staysNonRefundable");
    const isTooSoon = slots.some((slot) => includesSlot(options.nonRefundableSlots, slot));
    if (isTooSoon) return t("form.becomesNonRefundable");
    return exceedsPixRefundWindow(booking, slots)
      ? t("form.pixRefund", { days: PIX_REFUND_WINDOW_DAYS })
      : null;
  }

  async function handleSend(): Promise<void> {
    const changedBooking = await form.sendRequest();
    if (!changedBooking) return;
    playSuccessHaptic();
    showSnackbar(t(changedBooking.rescheduleRequest ? "done.requested" : "done.acceptReschedule"));
    onSent();
  }

  const refundWarning = getRefundWarning();
  return (
    <>
      <ScrollArea>
        <View className="gap-0.5">
          <Text className="font-semibold">
            {t("form.current", { slots: formatSlots(booking.slots) })}
          </Text>
          <Text variant="label" color="muted">
            {t(isImmediate ? "form.immediateExplanation" : "form.explanation")}
          </Text>
        </View>
        <View className="gap-3">
          <SlotCalendar
            officeId={booking.officeId}
            prices={options.prices}
            availability={options}
            selection={form.selection}
            date={form.date}
            onDateChange={form.changeDate}
          />
          {count > 1 && slots.length > 0 && <SelectedSlots selection={form.selection} />}
          <OverlapNotice slots={overlappingSlots} />
        </View>
      </ScrollArea>
      <ActionBar>
        {/* The form can fail validation only for a date that has left the booking window. */}
        {hasErrorCode(form.error, "validation_failed") ? (
          <Notice tone="danger" message={t("checkout:taken.bookingClosed")} />
        ) : (
          <ErrorNotice error={form.error} />
        )}
        {form.isComplete ? (
          <View className="gap-0.5">
            <Text className="font-semibold">{formatSlots(slots)}</Text>
            {/* `OverlapNotice` can be scrolled out of view, and is too tall for this footer. */}
            {overlappingSlots.length > 0 && (
              <Text variant="label" color="warning-text" className="font-semibold">
                {t("checkout:overlap.title")}
              </Text>
            )}
            <PriceDifference booking={booking} subtotalCents={subtotalCents} />
            {refundWarning !== null && (
              <Text variant="label" color="warning-text">
                {refundWarning}
              </Text>
            )}
          </View>
        ) : (
          <Text variant="label" color="muted">
            {slots.length === count
              ? t("form.unchanged")
              : t("form.hint", { count, selectedCount: slots.length })}
          </Text>
        )}
        <Button
          label={t(isImmediate ? "form.sendImmediate" : "form.send")}
          isDisabled={!form.isComplete}
          isLoading={form.isSending}
          requiresNetwork
          onPress={handleSend}
        />
      </ActionBar>
    </>
  );
}
