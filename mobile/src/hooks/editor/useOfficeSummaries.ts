import { BASE_PERIODS, type Office } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { groupWeekdaysByPeriods } from "@/helpers/calendar/weeklySchedule";
import { isOpenEveryPeriod } from "@/helpers/editor/officeState";
import { countPhotos } from "@/helpers/editor/media";
import type { EditorStep } from "@/helpers/editor/steps";
import { formatStreetLine } from "@/helpers/office/address";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { useUploadCounts } from "@/stores/uploadsStore";

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** One line on the saved content of each step, and one on the weekly schedule. */
export function useOfficeSummaries(office: Office): Record<EditorStep | "schedule", string> {
  const { t } = useTranslation(["editor", "common"]);
  const { formatCompactMoney, formatWeekday } = useFormatter();
  const { activeCount } = useUploadCounts(office.id);

  const photoCount = countPhotos(office.media);
  const videoCount = office.media.length - photoCount;
  const prices = office.prices.map(
    ({ period, priceCents }) =>
      `${t(`common:periods.${period}`)}\u00a0${formatCompactMoney(priceCents)}`,
  );
  const openings = groupWeekdaysByPeriods(office.schedule?.weekdays ?? []).map(
    ({ weekdays, periods }) => {
      const weekdayNames = weekdays.map((weekday) => formatWeekday(weekday, "short")).join(", ");
      const periodNames = periods.map((period) => t(`common:periods.${period}`)).join(", ");
      const isAllDay = periods.length === BASE_PERIODS.length;
      return `${weekdayNames}: ${isAllDay ? t("summaries.allDay") : periodNames}`;
    },
  );

  return {
    basics: office.description ? t("summaries.hasDescription") : t("summaries.noDescription"),
    address: formatStreetLine(office) || t("summaries.noAddress"),
    equipment: t("summaries.equipment", { count: office.equipment.length }),
    rules:
      joinParts([
        office.rules !== null && t("rules.houseRules"),
        office.arrivalInstructions !== null && t("rules.arrival"),
      ]) || t("summaries.noRules"),
    media: joinParts([
      t("summaries.photos", { count: photoCount }),
      videoCount > 0 && t("summaries.videos", { count: videoCount }),
      activeCount > 0 && t("summaries.uploading", { activeCount }),
    ]),
    prices: joinParts(prices) || t("summaries.noPrices"),
    schedule: isOpenEveryPeriod(office)
      ? t("summaries.alwaysOpen")
      : joinParts(openings) || t("summaries.alwaysClosed"),
  };
}
