import { parseCep, type AddressSuggestion, type Page } from "@meumocho/contracts";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

const SUGGESTION_COUNT = 5;

export interface AddressSearch {
  /** A street or a CEP. */
  text: string;
  city: string | null;
  uf: string | null;
}

/** The server searches a CEP in the whole country, and a street only within a city. */
export function canSearchAddresses({ text, city }: AddressSearch): boolean {
  return parseCep(text).success || (Boolean(city) && text.trim() !== "");
}

/** Each text has its own query, so a late response to an earlier text is never shown. */
export function useAddressSuggestions({
  text,
  city,
  uf,
}: AddressSearch): UseQueryResult<Page<AddressSuggestion>> {
  const api = useApi();
  const query = { q: text, city, uf, limit: SUGGESTION_COUNT };

  return useQuery({
    queryKey: queryKeys.addressSuggestions(query),
    queryFn: ({ signal }) => api.listAddresses({ query, signal }),
    placeholderData: keepPreviousData,
  });
}
