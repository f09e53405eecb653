// The library's own mock is always connected and never calls a listener.
import { useSyncExternalStore } from "react";

let state = { isConnected: true, isInternetReachable: true };
const listeners = new Set<(nextState: typeof state) => void>();

export function setIsConnected(isConnected: boolean) {
  state = { isConnected, isInternetReachable: isConnected };
  for (const listener of listeners) listener(state);
}

export function getIsConnected() {
  return state.isConnected;
}

export function addEventListener(listener: (nextState: typeof state) => void) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export function useNetInfo() {
  return useSyncExternalStore(addEventListener, () => state);
}

export default {
  addEventListener,
  configure: () => {},
  fetch: async () => state,
  refresh: async () => state,
};
