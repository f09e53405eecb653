import type { Role, User } from "@meumocho/contracts";

import { createAccountStore } from "@/storage/persistedStore";

interface SessionState {
  /** The last known user, which keeps a cold start without a network signed in. */
  user: User | null;
  preferredRole: Role | null;
}

export const useSessionStore = createAccountStore<SessionState>("session", {
  user: null,
  preferredRole: null,
});

export function setSessionUser(user: User): void {
  useSessionStore.setState({ user });
}

/** Ignores a user who is no longer signed in. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) setSessionUser(user);
}

export function setActiveRole(role: Role): void {
  useSessionStore.setState({ preferredRole: role });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.user !== null);
}

/** The role whose tabs are shown. Null when signed out, and before role choice. */
export function selectActiveRole({ user, preferredRole }: SessionState): Role | null {
  return user?.roles.find((role) => role === preferredRole) ?? user?.roles[0] ?? null;
}

export function useActiveRole(): Role | null {
  return useSessionStore(selectActiveRole);
}
