import type { SearchSort } from "@meumocho/contracts";

import { trimDateRange } from "@/helpers/search/dateRange";
import {
  EMPTY_LOCATION,
  hasCoordinates,
  type Filters,
  type SearchArea,
} from "@/helpers/search/filters";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import {
  useSearchAreaStore,
  useSearchFiltersStore,
  useSearchPreferencesStore,
} from "@/stores/searchStore";

import { useFirstBookableDate } from "./useFirstBookableDate";

export interface SearchCriteria {
  filters: Filters;
  area: SearchArea;
  sort: SearchSort;
  /** `filters.uf` is the state of the user's CRO, and the user has not chosen it. */
  isUfFromCro: boolean;
}

/** The saved criteria, without past dates, and without the location if `area` replaces it. */
export function useSearchCriteria(): SearchCriteria {
  const { croUf } = useCurrentUser();
  const savedFilters = useSearchFiltersStore();
  const area = useSearchAreaStore();
  const savedSort = useSearchPreferencesStore((preferences) => preferences.sort);
  const isCroUfDefault = useSearchPreferencesStore((preferences) => preferences.isCroUfDefault);

  const hasLocation = hasCoordinates(area) || (savedFilters.uf ?? savedFilters.city) !== null;
  const isUfFromCro = isCroUfDefault && !hasLocation && croUf !== null;
  const filters = {
    ...savedFilters,
    ...(hasCoordinates(area) && EMPTY_LOCATION),
    ...(isUfFromCro && { uf: croUf }),
  };
  const firstDate = useFirstBookableDate(filters.uf);

  return {
    filters: { ...filters, dateRange: trimDateRange(filters.dateRange, firstDate) },
    area,
    sort: savedSort === "distance" && area.position === null ? "rating" : savedSort,
    isUfFromCro,
  };
}
