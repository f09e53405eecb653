import { useTranslation } from "react-i18next";

import type { DateRange } from "@/helpers/search/dateRange";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** `Tue, Mar 2`, `Mar 2 – 9` or `Mar 30 – Apr 2`. */
export function useDateRangeText(range: DateRange | null): string | undefined {
  const { t } = useTranslation("search");
  const { formatDate } = useFormatter();
  if (range === null) return undefined;

  const { date, endDate } = range;
  if (date === endDate) return formatDate(date);

  const isOneMonth = date.slice(0, 7) === endDate.slice(0, 7);
  return t("dates.range", {
    startDate: formatDate(date, isOneMonth ? "rangeStart" : "short"),
    endDate: formatDate(endDate, isOneMonth ? "rangeEnd" : "short"),
  });
}
