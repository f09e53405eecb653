import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList } from "@/components/ui";
import type { OfficeSearch } from "@/hooks/search/useOfficeSearch";
import { clearFilters } from "@/stores/searchStore";

import { OFFICE_CARD_SKELETON, OfficeListCard } from "./OfficeListCard";

export interface ResultsProps {
  search: OfficeSearch;
  /** The height that a floating control covers. */
  bottomOffset: number;
}

export function ResultsList({ search, bottomOffset }: ResultsProps): ReactNode {
  const { t } = useTranslation("search");
  const { query, offices, searchKey, hasFilters, openOffice } = search;
  const clearAction = {
    label: t("filters.clear"),
    variant: "tinted",
    requiresNetwork: true,
    onPress: clearFilters,
  } as const;

  return (
    <PagedList
      // A new `searchKey` resets the scroll position.
      key={searchKey}
      query={query}
      items={offices}
      label={t("results")}
      renderItem={(office) => <OfficeListCard office={office} onOpen={openOffice} />}
      itemSkeleton={OFFICE_CARD_SKELETON}
      bottomOffset={bottomOffset}
      emptyState={
        <EmptyState
          icon="search"
          title={t("empty.title")}
          message={t(hasFilters ? "empty.message" : "empty.unfilteredMessage")}
          action={hasFilters ? clearAction : undefined}
        />
      }
    />
  );
}
