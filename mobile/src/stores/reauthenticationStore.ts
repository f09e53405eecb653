import { createMemoryStore } from "@/storage/persistedStore";

interface ReauthenticationState {
  /** One for each API call that waits for the dialog. */
  resolvers: ((isConfirmed: boolean) => void)[];
}

const useReauthenticationStore = createMemoryStore<ReauthenticationState>({ resolvers: [] });

/** Opens ReauthenticationDialog. Resolves with false when the user cancels it. */
export function requestReauthentication(): Promise<boolean> {
  return new Promise((resolve) => {
    useReauthenticationStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] }));
  });
}

export function finishReauthentication(isConfirmed: boolean): void {
  const { resolvers } = useReauthenticationStore.getState();
  useReauthenticationStore.setState({ resolvers: [] });
  for (const resolve of resolvers) resolve(isConfirmed);
}

export function useIsReauthenticating(): boolean {
  return useReauthenticationStore((state) => state.resolvers.length > 0);
}
