import type { User } from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { updateSessionUser } from "@/stores/sessionStore";

/** Stores the user that a write returned, and cancels a read that could overwrite it. */
export function useSetCurrentUser(): (user: User) => void {
  const queryClient = useQueryClient();

  return (user) => {
    void queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
    queryClient.setQueryData(queryKeys.currentUser, user);
    updateSessionUser(user);
  };
}
