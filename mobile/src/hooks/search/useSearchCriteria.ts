import { trimDateRange } from "@/helpers/search/dateRange";
import { hasCoordinates, type Filters, type SearchArea } from "@/helpers/search/filters";
import { useSearchAreaStore, useSearchFiltersStore } from "@/stores/searchStore";

import { useFirstBookableDate } from "./useFirstBookableDate";

export interface SearchCriteria {
  filters: Filters;
  area: SearchArea;
}

/** The remembered filters as they apply now: without past dates, or a location that `area` replaces. */
export function useSearchCriteria(): SearchCriteria {
  const savedFilters = useSearchFiltersStore();
  const area = useSearchAreaStore();
  const firstDate = useFirstBookableDate();

  const filters = {
    ...savedFilters,
    ...(hasCoordinates(area) && { uf: null, city: null }),
    dateRange: trimDateRange(savedFilters.dateRange, firstDate),
  };
  return { filters, area };
}
