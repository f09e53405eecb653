import type { FavouriteCard, OfficeCard } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Star, StatusBadge, Text } from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";
import { formatDistance } from "@/helpers/search/formatDistance";
import { mergeClassNames } from "@/helpers/ui/mergeClassNames";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface OfficeSummaryProps {
  office: OfficeCard | FavouriteCard;
  isCompact: boolean;
}

export function OfficeSummary({ office, isCompact }: OfficeSummaryProps): ReactNode {
  const formatter = useFormatter();
  const variant = isCompact ? "label" : "body";
  const hasRoomForCity = !isCompact || office.distanceMeters === null;

  return (
    <View className={mergeClassNames("justify-between gap-2 p-3", isCompact && "flex-1")}>
      <View className="gap-0.5">
        <Text variant={variant} numberOfLines={2} className="font-semibold">
          {office.title}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="label" color="muted" numberOfLines={1} className="flex-1">
            {hasRoomForCity ? formatLocality(office) : office.neighbourhood}
          </Text>
          {office.distanceMeters !== null && (
            <>
              <Icon name="nearMe" size={14} color="muted" />
              <Text variant="label" color="muted">
                {formatDistance(office.distanceMeters, formatter)}
              </Text>
            </>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <RatingSummary office={office} />
        <PriceSummary office={office} isCompact={isCompact} />
      </View>
    </View>
  );
}

function PriceSummary({ office, isCompact }: OfficeSummaryProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { formatCompactMoney } = useFormatter();
  const { lowestPriceCents, lowestPricePeriod } = office;
  const variant = isCompact ? "label" : "body";

  if (lowestPriceCents === null || ("isBookable" in office && !office.isBookable)) {
    return <StatusBadge tone="neutral" icon="pause" label={t("card.notBookable")} />;
  }

  return (
    <Text variant={variant} className="shrink">
      <Text variant={variant} color="brand-text" className="font-semibold">
        {t("common:lowestPrice", { price: formatCompactMoney(lowestPriceCents) })}
      </Text>
      {lowestPricePeriod && (
        <Text
          variant="label"
          color="muted"
        >{`\u00a0·\u00a0${t(`common:periods.${lowestPricePeriod}`)}`}</Text>
      )}
    </Text>
  );
}

function RatingSummary({ office }: Pick<OfficeSummaryProps, "office">): ReactNode {
  const { t } = useTranslation("search");
  const { formatDecimal } = useFormatter();

  if (office.ratingAvg === null) {
    return (
      <Text variant="label" color="muted">
        {t("card.rating", { count: 0 })}
      </Text>
    );
  }

  const rating = formatDecimal(office.ratingAvg, 1);
  return (
    <View className="flex-row items-center gap-1">
      <Star fillFraction={1} size={16} />
      <Text
        aria-label={t("card.rating", { rating, count: office.ratingCount })}
        variant="label"
        className="font-semibold"
      >
        {rating}
        <Text variant="label" color="muted" className="font-normal">
          {` (${office.ratingCount})`}
        </Text>
      </Text>
    </View>
  );
}
