import { useApi } from "@/providers/ApiContext";
import { updateSessionUser, useSessionStore } from "@/stores/sessionStore";

/** Returns a function that reads the user from the server. A failed read keeps the stored user. */
export function useRefreshUser(): () => Promise<void> {
  const api = useApi();

  return async () => {
    const userAtRequest = useSessionStore.getState().user;
    const user = await api.getCurrentUser().catch(() => null);
    // A write that finished during the request has stored a newer user.
    if (user && useSessionStore.getState().user === userAtRequest) updateSessionUser(user);
  };
}
