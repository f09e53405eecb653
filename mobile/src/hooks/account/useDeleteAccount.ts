import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApi, useSessionManager } from "@/providers/ApiContext";
import { setSignOutReason } from "@/stores/signOutReasonStore";

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { signOut } = useSessionManager();

  return useMutation({
    async mutationFn() {
      await api.deleteAccount();
      await signOut();
      setSignOutReason("accountDeleted");
    },
  });
}
