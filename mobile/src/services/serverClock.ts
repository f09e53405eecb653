let offsetMs = 0;
const listeners = new Set<() => void>();

export function synchronizeServerClock(serverInstant: string): void {
  offsetMs = Date.parse(serverInstant) - Date.now();
  for (const listener of listeners) listener();
}

/** Calls `listener` after each synchronisation. Returns the unsubscribe function. */
export function subscribeToServerClock(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The server's time in epoch milliseconds, for deadlines. The phone's clock can be wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
