import type { User, UserChanges } from "@meumocho/contracts";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";
import { updateSessionUser } from "@/stores/sessionStore";

export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    // Updates run in series, so an older response never overwrites a newer one.
    scope: { id: "currentUser" },
    mutationFn: (changes) => api.updateCurrentUser({ body: changes }),
    onSuccess(user) {
      void queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      queryClient.setQueryData(queryKeys.currentUser, user);
      updateSessionUser(user);
    },
  });
}
