import type { OfficeCard } from "@meumocho/contracts";
import { hashKey } from "@tanstack/react-query";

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
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

import { useSearchCriteria, type SearchCriteria } from "./useSearchCriteria";

export interface OfficeSearch extends SearchCriteria {
  query: PagedQuery<OfficeCard>;
  offices: OfficeCard[];
  /** Changes with the criteria. */
  searchKey: string;
  hasFilters: boolean;
  openOffice(officeId: string): void;
}

export function useOfficeSearch(): OfficeSearch {
  const api = useApi();
  const { filters, area } = useSearchCriteria();
  const searchQuery = buildSearchQuery(filters, area);
  const queryKey = queryKeys.offices.search(searchQuery);

  const query = usePagedQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.searchOffices({ query: { ...searchQuery, cursor: pageParam }, signal }),
    // Coordinates and distances stay off the disk. The default `gcTime` drops earlier searches.
    meta: hasCoordinates(area) ? undefined : PERSISTED_QUERY.meta,
  });

  return {
    filters,
    area,
    query,
    offices: removeDuplicateOffices(query.data ?? []),
    searchKey: hashKey(queryKey),
    hasFilters: countFilters(filters) > 0 || area.bounds !== null,
    openOffice: (id) => openOffice(id, buildSlotFilter(filters)),
  };
}
