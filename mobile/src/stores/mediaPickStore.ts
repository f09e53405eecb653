import { createAccountStore, createMemoryStore } from "@/storage/persistedStore";

/** The office for which the camera or the picker is open. */
const useOpenPickStore = createAccountStore<{ officeId: string | null }>("openPick", {
  officeId: null,
});
/** The office for which it was open when the previous launch was killed. */
const useInterruptedPickStore = createMemoryStore<{ officeId: string | null }>({ officeId: null });

export function setOpenPick(officeId: string | null): void {
  useOpenPickStore.setState({ officeId });
}

/** Call it at launch. Returns the office id of a pick that was left open, once. */
export function markPickInterrupted(): string | null {
  const { officeId } = useOpenPickStore.getState();
  if (officeId === null) return null;
  setOpenPick(null);
  useInterruptedPickStore.setState({ officeId });
  return officeId;
}

/** Returns true once for the office that `markPickInterrupted` returned. */
export function consumeInterruptedPick(officeId: string): boolean {
  if (useInterruptedPickStore.getState().officeId !== officeId) return false;
  useInterruptedPickStore.setState({ officeId: null });
  return true;
}
