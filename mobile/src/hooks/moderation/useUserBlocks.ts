import type { UserBlock } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";

/** Something that another user wrote. */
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

export function useBlockAuthor(): UseMutationResult<void, Error, ContentReference> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, id }) =>
      kind === "office"
        ? api.blockOfficeOwner({ params: { id } })
        : api.blockReviewAuthor({ params: { id } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}

export function useDeleteUserBlock(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.deleteUserBlock({ params: { id } }),
    // Also after a failure: the block may be gone although the response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.offices.all }),
  });
}
