import type { Quote, QuoteRequest } from "@meumocho/contracts";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";

/**
 * Read once for each visit, and never in the background: the total would change unnoticed, and
 * after a lost response the dentist's own hold would make the slots look taken.
 */
export function useQuote(request: QuoteRequest): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.checkoutQuote(request),
    queryFn: ({ signal }) => api.quoteCheckout({ body: request, signal }),
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
