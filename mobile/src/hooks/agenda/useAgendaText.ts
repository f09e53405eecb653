import { listDates, type AgendaOffice } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { listEntries, type AgendaEntry } from "@/helpers/agenda/entries";
import type { DateRange } from "@/helpers/search/dateRange";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The returned function gives the bookings of `range` as plain text, one paragraph a date. */
export function useAgendaText(): (offices: AgendaOffice[], range: DateRange) => string {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatDate, formatPeriodHours } = useFormatter();

  function formatEntry({ periods, officeName, dentistName, isRequested }: AgendaEntry): string {
    const hours = periods.map(
      (period) => `${t(`common:periods.${period}`)} ${formatPeriodHours(period)}`,
    );
    const line = `${hours.join(", ")} · ${officeName} · ${dentistName || t("common:deletedAccount")}`;
    return isRequested ? t("agenda.unconfirmedLine", { line }) : line;
  }

  function formatDay(offices: AgendaOffice[], date: string): string {
    const lines = listEntries(offices, date).map(formatEntry);
    return `${formatDate(date, "full")}\n${lines.join("\n") || t("agenda.noBookings")}`;
  }

  return (offices, range) =>
    listDates(range.date, range.endDate)
      .map((date) => formatDay(offices, date))
      .join("\n\n");
}
