import type { Quote, QuoteRequest } from "@meumocho/contracts";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

/**
 * Fetched once per mount at most. A background refetch could change the total unnoticed or, after
 * a lost checkout response, report the dentist's own hold as unavailable slots.
 */
export function useQuote(request: QuoteRequest, initialData?: Quote): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.checkoutQuote(request),
    queryFn: ({ signal }) => api.quoteCheckout({ body: request, signal }),
    initialData,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
