import type { LocationSuggestion, SearchSort } from "@meumocho/contracts";

import {
  EMPTY_AREA,
  EMPTY_FILTERS,
  isSameLocation,
  type Filters,
  type SearchArea,
} from "@/helpers/search/filters";
import { createAccountStore, createMemoryStore } from "@/storage/persistedStore";

const MAX_RECENT_LOCATION_COUNT = 4;

interface SearchPreferences {
  sort: SearchSort;
  /** The last chosen first. */
  recentLocations: LocationSuggestion[];
  /** Until the user sets or clears a location, search covers the state of their CRO. */
  isCroUfDefault: boolean;
}

export const useSearchFiltersStore = createAccountStore("searchFilters", EMPTY_FILTERS);

export const useSearchPreferencesStore = createAccountStore<SearchPreferences>(
  "searchPreferences",
  {
    sort: "rating",
    recentLocations: [],
    isCroUfDefault: true,
  },
);

/** Not persisted: `position` locates the user, and so can the `bounds` of a map around it. */
export const useSearchAreaStore = createMemoryStore(EMPTY_AREA);

export function updateSearchArea(changes: Partial<SearchArea>): void {
  useSearchAreaStore.setState(changes);
}

export function dismissCroUfDefault(): void {
  useSearchPreferencesStore.setState({ isCroUfDefault: false });
}

export function updateFilters(changes: Partial<Filters>): void {
  if (changes.uf || changes.city) updateSearchArea(EMPTY_AREA);
  if (changes.uf !== undefined) dismissCroUfDefault();
  useSearchFiltersStore.setState(changes);
}

export function clearFilters(): void {
  updateSearchArea(EMPTY_AREA);
  updateFilters(EMPTY_FILTERS);
}

export function setSearchSort(sort: SearchSort): void {
  useSearchPreferencesStore.setState({ sort });
}

export function addRecentLocation(location: LocationSuggestion): void {
  useSearchPreferencesStore.setState(({ recentLocations }) => {
    const otherLocations = recentLocations.filter((other) => !isSameLocation(other, location));
    return { recentLocations: [location, ...otherLocations].slice(0, MAX_RECENT_LOCATION_COUNT) };
  });
}
