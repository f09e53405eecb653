import { EQUIPMENT_BY_GROUP, EQUIPMENT_GROUPS, PERIODS } from "@meumocho/contracts";
import { hashKey } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, Sheet, Text } from "@/components/ui";
import {
  countFilters,
  EMPTY_FILTERS,
  hasCoordinates,
  toggleEquipment,
  type Filters,
} from "@/helpers/search/filters";
import type { OfficeSearch } from "@/hooks/search/useOfficeSearch";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { clearFilters, updateFilters } from "@/stores/searchStore";

import { DateRangeField } from "./DateRangeField";
import { LocationFields } from "./LocationFields";

const PRICE_LIMITS_CENTS = [10_000, 15_000, 20_000, 25_000, 30_000, 40_000, 60_000, 100_000];

interface FilterSheetProps {
  search: OfficeSearch;
  isOpen: boolean;
  onClose(): void;
}

/** Edits a draft, so the results change once, when the user searches. */
export function FilterSheet({ search, isOpen, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const { formatCompactMoney } = useFormatter();
  const { filters, area, isUfFromCro, query } = search;
  const [changes, setChanges] = useState<Partial<Filters>>({});
  // Remounts LocationFields, which holds the typed city.
  const [clearCount, setClearCount] = useState(0);
  const isCleared = clearCount > 0;
  // The user did not choose the CRO's state, so it does not restrict a typed city.
  const uf = isUfFromCro && changes.city ? null : filters.uf;
  const draft = { ...filters, uf, ...changes };
  const hasFilters = countFilters(draft) > 0 || (hasCoordinates(area) && !isCleared);

  function updateDraft(newChanges: Partial<Filters>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  function handleClear(): void {
    setChanges(EMPTY_FILTERS);
    setClearCount(clearCount + 1);
  }

  function handleClose(): void {
    setChanges({});
    setClearCount(0);
    onClose();
  }

  function handleApply(): void {
    if (isCleared) clearFilters();
    // The saved state can differ from the one shown, while an area replaces it.
    updateFilters(changes.city ? { ...changes, uf: draft.uf } : changes);
    // Equal filters have the same query key, so they need an explicit refetch.
    if (hashKey([draft]) === hashKey([filters])) void query.refetch();
    handleClose();
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label={t("filters.clear")}
        variant="ghost"
        isDisabled={!hasFilters}
        onPress={handleClear}
        className="shrink"
      />
      <Button
        label={t("filters.apply")}
        icon="search"
        requiresNetwork
        onPress={handleApply}
        className="grow"
      />
    </View>
  );

  return (
    <Sheet
      title={t("filters.title")}
      isFullHeight
      isOpen={isOpen}
      onClose={handleClose}
      footer={footer}
    >
      <LocationFields key={clearCount} location={draft} onChange={updateDraft} />
      <DateRangeField
        range={draft.dateRange}
        uf={draft.uf}
        onChange={(dateRange) => updateDraft({ dateRange })}
      />
      <ChipGroup title={t("filters.period")}>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            role="radio"
            label={t(`common:periods.${period}`)}
            isSelected={draft.period === period}
            onPress={() => updateDraft({ period: draft.period === period ? null : period })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t("filters.maxPrice")}>
        {PRICE_LIMITS_CENTS.map((cents) => (
          <Chip
            key={cents}
            role="radio"
            label={formatCompactMoney(cents)}
            accessibilityLabel={t("filters.priceLimit", { price: formatCompactMoney(cents) })}
            isSelected={draft.maxPriceCents === cents}
            onPress={() =>
              updateDraft({ maxPriceCents: draft.maxPriceCents === cents ? null : cents })
            }
          />
        ))}
      </ChipGroup>
      <View className="h-px bg-divider" />
      <Text role="heading" className="font-semibold">
        {t("filters.equipment")}
      </Text>
      {EQUIPMENT_GROUPS.map((group) => (
        <ChipGroup key={group} title={t(`common:equipmentGroups.${group}`)}>
          {EQUIPMENT_BY_GROUP[group].map((code) => (
            <Chip
              key={code}
              label={t(`common:equipment.${code}`)}
              isSelected={draft.equipment.includes(code)}
              onPress={() => updateDraft({ equipment: toggleEquipment(draft.equipment, code) })}
            />
          ))}
        </ChipGroup>
      ))}
    </Sheet>
  );
}

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="label" className="font-medium">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
