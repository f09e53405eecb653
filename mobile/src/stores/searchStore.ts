import { EMPTY_AREA, EMPTY_FILTERS, type Filters, type SearchArea } from "@/helpers/search/filters";
import { createAccountStore, createMemoryStore } from "@/storage/persistedStore";

export const useSearchFiltersStore = createAccountStore("searchFilters", EMPTY_FILTERS);

/** Never on disk: the position locates the user, and so can the bounds of a map around it. */
export const useSearchAreaStore = createMemoryStore(EMPTY_AREA);

export function updateSearchArea(changes: Partial<SearchArea>): void {
  useSearchAreaStore.setState(changes);
}

export function updateFilters(changes: Partial<Filters>): void {
  if (changes.uf || changes.city) updateSearchArea(EMPTY_AREA);
  useSearchFiltersStore.setState(changes);
}

export function clearFilters(): void {
  updateSearchArea(EMPTY_AREA);
  updateFilters(EMPTY_FILTERS);
}
