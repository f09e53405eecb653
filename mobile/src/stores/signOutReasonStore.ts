import { createMemoryStore } from "@/storage/persistedStore";

type SignOutReason = "sessionEnded" | "accountDeleted";

const useSignOutReasonStore = createMemoryStore<{ reason: SignOutReason | null }>({ reason: null });

/** Call it after the sign-out, which resets this store. Sign in shows the reason. */
export function setSignOutReason(reason: SignOutReason): void {
  useSignOutReasonStore.setState({ reason });
}

export function useSignOutReason(): SignOutReason | null {
  return useSignOutReasonStore((state) => state.reason);
}
