import { getIsoWeekday, ISO_WEEKDAYS, PERIODS, type Booking, type Slot } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { listPaidSlots } from "@/helpers/bookings/reschedule";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface SlotFormatter {
  /** `Tue, Mar 2 · Afternoon`, or `Mar 2 – Mar 16 · 3 periods`. `slots` is in date order. */
  formatSlots(slots: readonly Slot[]): string;
  /** `Tue, Mar 2 · Afternoon; Tue, Mar 16 · Morning`: every slot is named. */
  formatSlotList(slots: readonly Slot[]): string;
  /** `Tuesdays, Thursdays · Afternoon`, from the slots that were paid for. */
  formatWeeklyPattern(bookings: readonly Booking[]): string;
}

export function useSlotFormatter(): SlotFormatter {
  const { t } = useTranslation(["bookings", "common"]);
  const { formatDate } = useFormatter();

  function formatPeriods(slots: readonly Slot[]): string {
    return PERIODS.filter((period) => slots.some((slot) => slot.period === period))
      .map((period) => t(`common:periods.${period}`))
      .join(", ");
  }

  return {
    formatSlots(slots) {
      const [firstDate = "", ...laterDates] = new Set(slots.map((slot) => slot.date));
      const lastDate = laterDates.pop();
      if (lastDate === undefined) return `${formatDate(firstDate)} · ${formatPeriods(slots)}`;
      return t("slots.range", {
        slotCount: slots.length,
        firstDate: formatDate(firstDate, "short"),
        lastDate: formatDate(lastDate, "short"),
      });
    },
    formatSlotList: (slots) =>
      slots.map((slot) => `${formatDate(slot.date)} · ${formatPeriods([slot])}`).join("; "),
    formatWeeklyPattern(bookings) {
      const slots = bookings.flatMap(listPaidSlots);
      const weekdays = ISO_WEEKDAYS.filter((weekday) =>
        slots.some((slot) => getIsoWeekday(slot.date) === weekday),
      );
      const weekdayNames = weekdays.map((weekday) => t(`series.weekdays.${weekday}`));
      return `${weekdayNames.join(", ")} · ${formatPeriods(slots)}`;
    },
  };
}
