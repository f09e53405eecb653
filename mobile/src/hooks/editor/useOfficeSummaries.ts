import type { Office } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { isOpenEveryPeriod } from "@/helpers/editor/listing";
import { countPhotos } from "@/helpers/editor/media";
import type { EditorStep } from "@/helpers/editor/steps";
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
  const weekdays = office.schedule?.weekdays.map(({ weekday }) => formatWeekday(weekday, "short"));

  return {
    basics: office.description ? t("summaries.hasDescription") : t("summaries.noDescription"),
    address: [office.street, office.number].filter(Boolean).join(", ") || t("summaries.noAddress"),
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
      : weekdays?.join(", ") || t("summaries.alwaysClosed"),
  };
}
