import type { OfficeCard, SearchPage } from "@meumocho/contracts";
import { hashKey, useInfiniteQuery } from "@tanstack/react-query";
import { useLayoutEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { openOffice } from "@/helpers/office/navigation";
import {
  buildSearchQuery,
  buildSlotFilter,
  countFilters,
  hasCoordinates,
} from "@/helpers/search/filters";
import { removeDuplicateOffices } from "@/helpers/search/removeDuplicateOffices";
import type { PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";
import { dismissCroUfDefault } from "@/stores/searchStore";

import { useSearchCriteria, type SearchCriteria } from "./useSearchCriteria";

export interface OfficeSearch extends SearchCriteria {
  query: PagedQuery<SearchPage>;
  offices: OfficeCard[];
  /** Identifies the search criteria. */
  searchKey: string;
  hasFilters: boolean;
  /** `filters.city`, if no municipality has that name. */
  unknownCity: string | null;
  openOffice(officeId: string): void;
}

export function useOfficeSearch(): OfficeSearch {
  const api = useApi();
  const criteria = useSearchCriteria();
  const { filters, area, sort, isUfFromCro } = criteria;
  const searchQuery = buildSearchQuery(filters, area, sort);
  const queryKey = queryKeys.offices.search(searchQuery);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.searchOffices({ query: { ...searchQuery, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages,
    // Coordinates and distances are not persisted. The default `gcTime` drops earlier searches.
    meta: hasCoordinates(area) ? undefined : PERSISTED_QUERY.meta,
  });
  const pages = query.data ?? [];

  const isCroUfEmpty = isUfFromCro && countFilters(filters) === 1 && pages[0]?.items.length === 0;
  // A layout effect, so that the empty state is not painted before the search of all states.
  useLayoutEffect(() => {
    if (isCroUfEmpty) dismissCroUfDefault();
  }, [isCroUfEmpty]);

  return {
    ...criteria,
    query,
    offices: removeDuplicateOffices(pages.flatMap((page) => page.items)),
    searchKey: hashKey(queryKey),
    hasFilters: countFilters(filters) > 0 || hasCoordinates(area),
    unknownCity: pages[0]?.isCityUnknown ? filters.city : null,
    openOffice: (id) => openOffice(id, buildSlotFilter(filters)),
  };
}
