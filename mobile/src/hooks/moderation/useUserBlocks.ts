import type { UserBlock } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

/** Identifies an office or a review of another user. */
export interface ContentReference {
  kind: "office" | "review";
  id: string;
}

export function useUserBlocks(): PagedQuery<UserBlock> {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.offices.userBlocks,
    queryFn: ({ pageParam, signal }) =>
      api.listUserBlocks({ query: { cursor: pageParam }, signal }),
  });
}

/** Returns a function that refetches the queries that depend on user blocks and trusted dentists. */
export function useRelationshipRefetch(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
      queryClient.invalidateQueries({ queryKey: queryKeys.bookings.all }),
    ]);
}

export function useBlockAuthor(): UseMutationResult<void, Error, ContentReference> {
  const api = useApi();
  const refetchRelationships = useRelationshipRefetch();
  return useMutation({
    mutationFn: ({ kind, id }) =>
      kind === "office"
        ? api.blockOfficeOwner({ params: { id } })
        : api.blockReviewAuthor({ params: { id } }),
    onSuccess: () => void refetchRelationships(),
  });
}

export function useDeleteUserBlock(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.deleteUserBlock({ params: { id } }),
    // Also after a failure: the block may be gone although the response was lost.
    onSettled: useRelationshipRefetch(),
  });
}
