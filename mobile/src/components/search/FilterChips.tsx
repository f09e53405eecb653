import { PERIODS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import {
  EMPTY_LOCATION,
  formatLocation,
  toggleEquipment,
  type Filters,
  type SearchArea,
} from "@/helpers/search/filters";
import { useDateRangeText } from "@/hooks/search/useDateRangeText";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { updateFilters, updateSearchArea } from "@/stores/searchStore";

interface FilterChipsProps {
  filters: Filters;
  area: SearchArea;
  isDisabled: boolean;
}

/** A removable chip for each active filter, then shortcuts to the periods while none is chosen. */
export function FilterChips({ filters, area, isDisabled }: FilterChipsProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { formatCompactMoney } = useFormatter();
  const { dateRange, period, maxPriceCents, equipment } = filters;
  const dateText = useDateRangeText(dateRange);
  const locationText = formatLocation(filters);

  function renderActiveFilter(label: string, onRemove: () => void): ReactNode {
    return (
      <Chip
        key={label}
        role="button"
        label={label}
        accessibilityLabel={t("filters.remove", { label })}
        trailingIcon="close"
        isSelected
        isDisabled={isDisabled}
        onPress={onRemove}
      />
    );
  }

  return (
    <>
      {/* The price and equipment come first, because SearchSummaryButton shows the others. */}
      {maxPriceCents !== null &&
        renderActiveFilter(
          t("filters.priceLimit", { price: formatCompactMoney(maxPriceCents) }),
          () => updateFilters({ maxPriceCents: null }),
        )}
      {equipment.map((code) =>
        renderActiveFilter(t(`common:equipment.${code}`), () =>
          updateFilters({ equipment: toggleEquipment(equipment, code) }),
        ),
      )}
      {period &&
        renderActiveFilter(t(`common:periods.${period}`), () => updateFilters({ period: null }))}
      {dateText !== undefined &&
        renderActiveFilter(dateText, () => updateFilters({ dateRange: null }))}
      {locationText !== null &&
        renderActiveFilter(locationText, () => updateFilters(EMPTY_LOCATION))}
      {area.bounds && renderActiveFilter(t("map.area"), () => updateSearchArea({ bounds: null }))}
      {period === null &&
        PERIODS.map((option) => (
          <Chip
            key={option}
            role="button"
            label={t(`common:periods.${option}`)}
            isDisabled={isDisabled}
            onPress={() => updateFilters({ period: option })}
          />
        ))}
    </>
  );
}
