import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";

const STORE_KEY_PREFIX = "store:";
const DEVICE_KEY_PREFIX = `${STORE_KEY_PREFIX}device:`;
const ACCOUNT_KEY_PREFIX = `${STORE_KEY_PREFIX}account:`;

type Store<State> = UseBoundStore<StoreApi<State>>;

interface StoreMigration<State> {
  /** The version of `State`. A store without a migration has version 0. */
  version: number;
  /** Converts the state that an earlier version saved. */
  migrate(savedState: unknown, savedVersion: number): State;
}

// An in-memory copy of AsyncStorage. Route modules load lazily, and a store that is created after
// launch must have its saved state on the first render.
let savedValues = new Map<string, string | null>();
const reloadFunctions: (() => unknown)[] = [];

const storage: StateStorage = {
  getItem: (key) => savedValues.get(key) ?? null,
  setItem(key, value) {
    savedValues.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem(key) {
    savedValues.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

function createPersistedStore<State extends object>(
  key: string,
  initialState: State,
  migration?: StoreMigration<State>,
): Store<State> {
  const store = create<State>()(
    persist(() => initialState, {
      ...migration,
      name: key,
      storage: createJSONStorage(() => storage),
      merge: (savedState) => ({ ...initialState, ...(savedState as Partial<State> | undefined) }),
    }),
  );
  reloadFunctions.push(store.persist.rehydrate);
  return store;
}

/** JSON state that survives a restart, and returns to `initialState` on sign-out. */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
  migration?: StoreMigration<State>,
): Store<State> {
  return createPersistedStore(ACCOUNT_KEY_PREFIX + name, initialState, migration);
}

/** State that is lost on a restart, and returns to `initialState` on sign-out. */
export function createMemoryStore<State extends object>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  reloadFunctions.push(() => store.setState(initialState, true));
  return store;
}

/** JSON state that also survives a sign-out, so it must hold no account data. */
export function createDeviceStore<State extends object>(
  name: string,
  initialState: State,
): Store<State> {
  return createPersistedStore(DEVICE_KEY_PREFIX + name, initialState);
}

function replaceSavedValues(entries: Iterable<readonly [string, string | null]>): void {
  savedValues = new Map(entries);
  for (const reloadStore of reloadFunctions) reloadStore();
}

export async function restoreStores(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const storeKeys = keys.filter((key) => key.startsWith(STORE_KEY_PREFIX));
  replaceSavedValues(await AsyncStorage.multiGet(storeKeys));
}

/** Resets every account store, and deletes every AsyncStorage key except the device stores'. */
export async function clearAccountStorage(): Promise<void> {
  replaceSavedValues([...savedValues].filter(([key]) => key.startsWith(DEVICE_KEY_PREFIX)));
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => AsyncStorage.removeItem(key)));
}
