import { SEARCH_SORTS, type SearchSort } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, OptionSheet } from "@/components/ui";
import type { NearMe } from "@/hooks/search/useNearMe";
import { setSearchSort } from "@/stores/searchStore";

interface SortChipProps {
  sort: SearchSort;
  nearMe: NearMe;
  isDisabled: boolean;
}

/** Sorting by distance requires the phone's position, so selecting it enables "Near me". */
export function SortChip({ sort, nearMe, isDisabled }: SortChipProps): ReactNode {
  const { t } = useTranslation("search");
  const [isOpen, setIsOpen] = useState(false);
  const sorts = SEARCH_SORTS.filter((option) => option !== "distance" || nearMe.isAvailable);

  function handleChange(newSort: SearchSort): void {
    if (newSort === "distance" && !nearMe.isActive) nearMe.toggleNearMe();
    else setSearchSort(newSort);
  }

  return (
    <>
      <Chip
        role="button"
        icon="sort"
        label={t(`sort.labels.${sort}`)}
        accessibilityLabel={t("sort.current", { option: t(`sort.options.${sort}`) })}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t("sort.title")}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={sorts.map((value) => ({ value, label: t(`sort.options.${value}`) }))}
        value={sort}
        onChange={handleChange}
      />
    </>
  );
}
