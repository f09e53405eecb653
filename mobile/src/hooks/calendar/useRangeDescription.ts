import { countDaysBetween } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import type { BlockChange } from "@/helpers/calendar/blockPlan";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The returned function gives `Feb 6 to Feb 19 · 14 days · 3 offices`. */
export function useRangeDescription(): (change: BlockChange) => string {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormatter();
  return ({ officeIds, range: { date: startDate, endDate } }) => {
    const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? "short" : "year";
    const dates = t("range.summary", {
      startDate: formatDate(startDate, style),
      endDate: formatDate(endDate, style),
      count: countDaysBetween(startDate, endDate) + 1,
    });
    const officeCount = officeIds.length;
    return officeCount > 1 ? `${dates} · ${t("range.officeCount", { officeCount })}` : dates;
  };
}
