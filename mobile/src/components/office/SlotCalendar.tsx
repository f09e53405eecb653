import type { Availability, PeriodPrice } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MonthCalendar, Text, type DayAppearance } from "@/components/ui";
import { listSlots } from "@/helpers/bookings/groups";
import { isActive } from "@/helpers/bookings/status";
import { getAvailablePeriods, isSlotAvailable } from "@/helpers/office/availability";
import { includesSlot } from "@/helpers/office/slots";
import { useSegmentQuery } from "@/hooks/bookings/useBookingList";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { DayMarker, type DayMark } from "./DayMarker";
import { PeriodGrid } from "./PeriodGrid";

const LEGEND_MARKS = ["partlyBooked", "ownBooking", "otherOfficeBooking"] as const;

interface SlotCalendarProps {
  officeId: string;
  prices: PeriodPrice[];
  availability: Availability;
  selection: Pick<SlotSelection, "slots" | "canToggleSlot" | "toggleSlot">;
  /** The date whose periods are shown. The calendar opens on its month. */
  date: string;
  onDateChange(date: string): void;
}

/** A month of an office's availability, above the periods of `date`. */
export function SlotCalendar({
  officeId,
  prices,
  availability,
  selection,
  date,
  onDateChange,
}: SlotCalendarProps): ReactNode {
  const { t } = useTranslation("office");
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(date.slice(0, 7));
  const ownSlots = availability.ownBookings.flatMap((booking) => booking.slots);
  // Reads the list that `useBookingPrefetch` keeps cached.
  const { data: upcomingBookings = [] } = useSegmentQuery("dentist", "upcoming", {
    enabled: false,
  });
  const otherOfficeSlots = listSlots({
    bookings: upcomingBookings.filter(
      (booking) => isActive(booking) && booking.officeId !== officeId,
    ),
  });

  // A later entry replaces an earlier one of the same date.
  const markByDate = new Map<string, DayMark>();
  for (const markedDate of availability.partlyBookedDates) {
    markByDate.set(markedDate, "partlyBooked");
  }
  for (const slot of otherOfficeSlots) markByDate.set(slot.date, "otherOfficeBooking");
  for (const slot of ownSlots) markByDate.set(slot.date, "ownBooking");
  const usedMarks = new Set(markByDate.values());

  function getDayAppearance(dayDate: string): DayAppearance {
    const count = selection.slots.filter((slot) => slot.date === dayDate).length;
    const dateMark = markByDate.get(dayDate);
    const marks: DayMark[] = count > 0 ? ["selected"] : [];
    if (dateMark) marks.push(dateMark);

    return {
      isSelected: dayDate === date,
      isHighlighted: count > 0,
      isDisabled:
        dateMark !== "ownBooking" && getAvailablePeriods(availability, dayDate).length === 0,
      // The margins keep the marker closer to its own date than to the next row.
      marker: (
        <View className="-mt-1 mb-1.5">
          <DayMarker marks={marks} />
        </View>
      ),
      description:
        marks.map((mark) => t(`availability.marks.${mark}`, { count })).join(", ") || undefined,
    };
  }

  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDate={availability.firstDate}
        maxDate={availability.lastDate}
        getDayAppearance={getDayAppearance}
        onDayPress={onDateChange}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {LEGEND_MARKS.filter((mark) => usedMarks.has(mark)).map((mark) => (
          <View key={mark} className="max-w-full flex-row items-center gap-1">
            <DayMarker marks={[mark]} />
            <Text variant="caption" color="muted" className="shrink">
              {t(`availability.marks.${mark}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text role="heading" className="font-semibold">
        {formatDate(date, "full")}
      </Text>
      <PeriodGrid
        role="checkbox"
        prices={prices}
        getState={(period) => ({
          isChecked: includesSlot(selection.slots, { date, period }),
          isUnavailable: !isSlotAvailable(availability, { date, period }),
          isOwnBooking: includesSlot(ownSlots, { date, period }),
          isDisabled: !selection.canToggleSlot({ date, period }),
        })}
        onPress={(period) => selection.toggleSlot({ date, period })}
      />
    </>
  );
}
