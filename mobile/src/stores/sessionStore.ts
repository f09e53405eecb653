import type { Language, Role, User, UserChanges } from "@meumocho/contracts";
import isEqual from "fast-deep-equal";

import { createAccountStore } from "@/storage/persistedStore";

interface SessionState {
  /** The app's only copy of the user. It is persisted for an offline cold start. */
  user: User | null;
  preferredRole: Role | null;
  /** The app's language when `recordAppLanguage` last ran. */
  appLanguage: Language | null;
  /** Settings that already apply on this phone, and that the server has not received. */
  unsentChanges: UserChanges | null;
}

const INITIAL_STATE: SessionState = {
  user: null,
  preferredRole: null,
  appLanguage: null,
  unsentChanges: null,
};

/** The fields of `User` that version 0 of this store lacks. */
const ADDED_USER_FIELDS = { pendingEmail: null, preferredRole: null, deviceTimeZone: null };

export const useSessionStore = createAccountStore("session", INITIAL_STATE, {
  version: 1,
  migrate(savedState) {
    const { user, preferredRole } = savedState as Pick<SessionState, "user" | "preferredRole">;
    return { ...INITIAL_STATE, preferredRole, user: user && { ...user, ...ADDED_USER_FIELDS } };
  },
});

/** `user.preferredRole` applies only at sign-in, so another phone's switch changes no tabs here. */
export function setSessionUser(user: User): void {
  useSessionStore.setState((state) => ({
    user,
    preferredRole: selectActiveRole(state) ?? user.preferredRole,
  }));
}

/** Ignores `user` if it is unchanged, or no longer signed in. */
export function updateSessionUser(user: User): void {
  const storedUser = useSessionStore.getState().user;
  if (storedUser?.id === user.id && !isEqual(storedUser, user)) setSessionUser(user);
}

/** `useUserSynchronization` sends `changes` once the phone is online. */
export function enqueueUserChanges(changes: UserChanges): void {
  useSessionStore.setState((state) => ({ unsentChanges: { ...state.unsentChanges, ...changes } }));
}

/** Keeps the queue if it has changed since `sentChanges` was read from it. */
export function dequeueUserChanges(sentChanges: UserChanges): void {
  if (useSessionStore.getState().unsentChanges === sentChanges) {
    useSessionStore.setState({ unsentChanges: null });
  }
}

/** Enqueues `language` only when it changes on this phone, so another phone's choice is kept. */
export function recordAppLanguage(language: Language): void {
  const { appLanguage } = useSessionStore.getState();
  if (appLanguage === language) return;
  useSessionStore.setState({ appLanguage: language });
  if (appLanguage !== null) enqueueUserChanges({ language });
}

export function setActiveRole(role: Role): void {
  useSessionStore.setState({ preferredRole: role });
  enqueueUserChanges({ preferredRole: role });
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
