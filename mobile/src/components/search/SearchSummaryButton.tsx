import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge, Icon, Text, Touchable } from "@/components/ui";
import { countFilters, formatLocation } from "@/helpers/search/filters";
import { useDateRangeText } from "@/hooks/search/useDateRangeText";
import type { SearchCriteria } from "@/hooks/search/useSearchCriteria";

interface SearchSummaryButtonProps {
  criteria: SearchCriteria;
  isDisabled: boolean;
  onPress(): void;
}

/** Shows the searched location, dates and period. */
export function SearchSummaryButton({
  criteria: { filters, area, sort },
  isDisabled,
  onPress,
}: SearchSummaryButtonProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { dateRange, period } = filters;
  const filterCount = countFilters(filters);
  const dateText = useDateRangeText(dateRange) ?? t("dates.any");

  function getLocationText(): string {
    if (area.bounds) return t("map.area");
    if (area.position) return t(sort === "distance" ? "bar.currentLocation" : "bar.nearby");
    return formatLocation(filters) ?? t(filterCount > 0 ? "bar.anyLocation" : "bar.prompt");
  }

  const locationText = getLocationText();
  const periodText = period ? t(`common:periods.${period}`) : t("bar.anyPeriod");

  return (
    <Touchable
      aria-label={t("bar.label")}
      aria-valuetext={`${locationText}, ${dateText}, ${periodText}`}
      disabled={isDisabled}
      onPress={onPress}
      className="mx-4 flex-row items-center gap-2 rounded-card border border-outline bg-card px-3 py-2"
    >
      <Icon name="search" size={22} color="brand-text" />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-semibold">
          {locationText}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {`${dateText} · ${periodText}`}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <CountBadge count={filterCount} />
        <Icon name="filter" size={22} />
      </View>
    </Touchable>
  );
}
