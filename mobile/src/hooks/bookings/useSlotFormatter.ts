import { getIsoWeekday, PERIODS, type Slot } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/ui/useFormatter";

interface SlotFormatter {
  /** `Tue, Mar 2 · Afternoon`, or `3 periods · Mar 2 – Mar 16`. `slots` is in date order. */
  formatSlots(slots: readonly Slot[]): string;
  /** `Weekly · Tue, Thu · Afternoon` */
  formatWeeklyPattern(slots: readonly Slot[]): string;
}

export function useSlotFormatter(): SlotFormatter {
  const { t } = useTranslation(["bookings", "common"]);
  const { formatDate, formatWeekday } = useFormatter();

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
    formatWeeklyPattern(slots) {
      const weekdays = [...new Set(slots.map((slot) => getIsoWeekday(slot.date)))]
        .sort((first, second) => first - second)
        .map((weekday) => formatWeekday(weekday, "short"));
      return t("series.pattern", { weekdays: weekdays.join(", "), periods: formatPeriods(slots) });
    },
  };
}
