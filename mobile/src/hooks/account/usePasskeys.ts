import { MAX_PASSKEYS, type Passkey } from "@meumocho/contracts";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { ignoreNotFound } from "@/api/ApiError";
import { queryKeys } from "@/api/queryKeys";
import { usePasskeyCeremonies } from "@/hooks/auth/usePasskeyCeremonies";
import { useApi } from "@/providers/ApiContext";

import { useRefreshUser } from "./useRefreshUser";

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.passkeys,
    queryFn: ({ signal }) => api.listPasskeys({ query: { limit: MAX_PASSKEYS }, signal }),
    select: (page) => page.items,
  });
}

/** Runs after a failure too: a write whose response was lost has still changed the list. */
function usePasskeyInvalidation(): () => Promise<void> {
  const queryClient = useQueryClient();
  const refreshUser = useRefreshUser();
  return () => {
    void refreshUser();
    return queryClient.invalidateQueries({ queryKey: queryKeys.passkeys });
  };
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { addPasskey } = usePasskeyCeremonies();
  return useMutation({ mutationFn: addPasskey, onSettled: usePasskeyInvalidation() });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => api.removePasskey({ params: { id } }).catch(ignoreNotFound),
    onSettled: usePasskeyInvalidation(),
  });
}
