import { PERIODS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui";
import { formatDateRange } from "@/helpers/search/dateRange";
import {
  formatLocation,
  toggleEquipment,
  type Filters,
  type SearchArea,
} from "@/helpers/search/filters";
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
  const formatter = useFormatter();
  const { dateRange, period, equipment } = filters;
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
      {area.bounds && renderActiveFilter(t("map.area"), () => updateSearchArea({ bounds: null }))}
      {locationText !== null &&
        renderActiveFilter(locationText, () => updateFilters({ uf: null, city: null }))}
      {dateRange &&
        renderActiveFilter(formatDateRange(dateRange, formatter), () =>
          updateFilters({ dateRange: null }),
        )}
      {period &&
        renderActiveFilter(t(`common:periods.${period}`), () => updateFilters({ period: null }))}
      {equipment.map((code) =>
        renderActiveFilter(t(`common:equipment.${code}`), () =>
          updateFilters({ equipment: toggleEquipment(equipment, code) }),
        ),
      )}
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
