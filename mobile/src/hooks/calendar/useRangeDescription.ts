import { BASE_PERIODS, countDaysBetween } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import type { BlockChange } from "@/helpers/calendar/slotActions";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The returned function gives `Feb 6 to Feb 19 · 14 days · Morning, Evening`. */
export function useRangeDescription(): (change: BlockChange) => string {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate } = useFormatter();
  return ({ periods, range: { date: startDate, endDate } }) => {
    const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? "short" : "year";
    const dates = t("range.summary", {
      startDate: formatDate(startDate, style),
      endDate: formatDate(endDate, style),
      count: countDaysBetween(startDate, endDate) + 1,
    });
    const periodNames =
      periods.length === BASE_PERIODS.length
        ? t("range.allPeriods")
        : periods.map((period) => t(`common:periods.${period}`)).join(", ");
    return [dates, periodNames].filter(Boolean).join(" · ");
  };
}
