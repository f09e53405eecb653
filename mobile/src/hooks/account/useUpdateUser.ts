import type { User, UserChanges } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/providers/ApiContext";

import { useSetCurrentUser } from "./useSetCurrentUser";

export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  const api = useApi();
  const setCurrentUser = useSetCurrentUser();

  return useMutation({
    // Updates run in series, so an older response never overwrites a newer one.
    scope: { id: "currentUser" },
    mutationFn: (changes) => api.updateCurrentUser({ body: changes }),
    onSuccess: setCurrentUser,
  });
}
