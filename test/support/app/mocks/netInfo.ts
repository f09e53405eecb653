// The library's own mock is always connected and never calls a listener.
let state = { isConnected: true };
const listeners = new Set<(nextState: typeof state) => void>();

export function setIsConnected(isConnected: boolean) {
  state = { isConnected };
  for (const listener of listeners) listener(state);
}

export function getIsConnected() {
  return state.isConnected;
}

function addEventListener(listener: (nextState: typeof state) => void) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export default { addEventListener, configure: () => {} };
