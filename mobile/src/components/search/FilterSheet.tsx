import { EQUIPMENT_BY_GROUP, EQUIPMENT_GROUPS, PERIODS } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, Sheet, Text } from "@/components/ui";
import {
  countFilters,
  EMPTY_FILTERS,
  toggleEquipment,
  type Filters,
} from "@/helpers/search/filters";
import { updateFilters } from "@/stores/searchStore";

import { DateRangeField } from "./DateRangeField";
import { LocationFields } from "./LocationFields";

interface FilterSheetProps {
  filters: Filters;
  isOpen: boolean;
  onClose(): void;
}

/** Edits a draft, so the results change once, when the user searches. */
export function FilterSheet({ filters, isOpen, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const [changes, setChanges] = useState<Partial<Filters>>({});
  // Remounts LocationFields, which holds the typed city.
  const [clearCount, setClearCount] = useState(0);
  const draft = { ...filters, ...changes };

  function updateDraft(newChanges: Partial<Filters>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  function handleClear(): void {
    setChanges(EMPTY_FILTERS);
    setClearCount(clearCount + 1);
  }

  function handleClose(): void {
    setChanges({});
    onClose();
  }

  function handleApply(): void {
    updateFilters(changes);
    handleClose();
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label={t("filters.clear")}
        variant="ghost"
        isDisabled={countFilters(draft) === 0}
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
      <LocationFields key={clearCount} uf={draft.uf} city={draft.city} onChange={updateDraft} />
      <DateRangeField
        range={draft.dateRange}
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
