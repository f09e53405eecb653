// Modules stay loaded between app launches, so this records each store in order to reset it.
import type { StateCreator, StoreApi } from "zustand/vanilla";

const zustand = jest.requireActual<typeof import("zustand/vanilla")>("zustand/vanilla");
const inMemoryStores: StoreApi<unknown>[] = [];

export function createStore(createState: StateCreator<unknown>) {
  const store = zustand.createStore(createState);
  if (!("persist" in store)) inMemoryStores.push(store);
  return store;
}

/** Persisted stores need no reset, because the app rehydrates them on launch. */
export function resetInMemoryStores() {
  for (const store of inMemoryStores) store.setState(store.getInitialState(), true);
}
