import type { User, UserChanges } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { isOutcomeUnknown } from "@/api/ApiError";
import { useApi } from "@/providers/ApiContext";
import { updateSessionUser } from "@/stores/sessionStore";

import { useRefreshUser } from "./useRefreshUser";

/** A write whose response is the changed user, which it stores. */
export function useUserMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<User>,
): UseMutationResult<User, Error, Variables> {
  const refreshUser = useRefreshUser();

  return useMutation({
    // Writes run in series, so an older response never overwrites a newer one.
    scope: { id: "currentUser" },
    mutationFn,
    onSuccess: (user) => updateSessionUser(user),
    onError(error) {
      if (isOutcomeUnknown(error)) void refreshUser();
    },
  });
}

export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  return useUserMutation((changes: UserChanges) => api.updateCurrentUser({ body: changes }));
}
