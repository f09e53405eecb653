import type { CalendarPeriod } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { openBooking } from "@/helpers/bookings/navigation";
import { getSlotKind } from "@/helpers/calendar/slotKind";

import { StateMarkers } from "./StateMarkers";

const ROW_CLASSES =
  "min-h-[68px] flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-2 py-2";

interface SlotRowProps {
  slot: CalendarPeriod;
  /** Follows the period's name, such as its hours or its date. */
  detail: string;
  /** Closes the sheet, which would cover the booking. */
  onNavigate(): void;
  /** A control, shown at the right of a slot without a booking. */
  children?: ReactNode;
}

/** A period and its state. A booked one opens its booking. */
export function SlotRow({ slot, detail, onNavigate, children }: SlotRowProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { period, state, bookingId, dentistName } = slot;

  function describeSlot(): string {
    const kind = getSlotKind(slot);
    if (kind === "free" && slot.hasOpening) return t("day.opened");
    if (kind === "booked" && dentistName) return t("day.bookedBy", { dentistName });
    return t(`day.descriptions.${kind}`, { dentistName });
  }

  const summary = (
    <>
      <StateMarkers states={[state]} size={18} />
      <View accessible={bookingId === null} className="shrink grow basis-[38%]">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text className="font-semibold">{t(`common:periods.${period}`)}</Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        <Text variant="label" color="muted">
          {describeSlot()}
        </Text>
        {slot.isBlockedOnRelease && (
          <Text variant="label" color="danger-text">
            {t("day.blockedOnRelease")}
          </Text>
        )}
      </View>
    </>
  );

  if (bookingId === null) {
    return (
      <View className={ROW_CLASSES}>
        {summary}
        {children}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t("day.openBooking")}
      onPress={() => {
        onNavigate();
        openBooking(bookingId);
      }}
      className={ROW_CLASSES}
    >
      {summary}
      <Icon name="chevronRight" size={18} color="muted" />
    </Touchable>
  );
}
