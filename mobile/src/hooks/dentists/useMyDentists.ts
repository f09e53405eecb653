import type { TrustedDentist } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useRelationshipRefetch } from "@/hooks/moderation/useUserBlocks";
import { useApi } from "@/providers/ApiContext";

export function useTrustedDentists(): PagedQuery<TrustedDentist> {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.bookings.trustedDentists,
    queryFn: ({ pageParam, signal }) =>
      api.listTrustedDentists({ query: { cursor: pageParam }, signal }),
  });
}

/** The variable is the new value of `isTrusted`. */
export function useSetTrust(dentistId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const request = { params: { dentistId } };
  return useMutation({
    mutationFn: (isTrusted) =>
      isTrusted ? api.trustDentist(request) : api.untrustDentist(request),
    // Also after a failure: the response may be lost, or another phone has blocked the dentist.
    onSettled: useRelationshipRefetch(),
  });
}

export function useBlockDentist(bookingId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.blockDentist({ params: { id: bookingId } }),
    onSuccess: useRelationshipRefetch(),
  });
}
