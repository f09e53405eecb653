let offsetMs = 0;

export function synchronizeServerClock(serverInstant: string): void {
  offsetMs = Date.parse(serverInstant) - Date.now();
}

/** Epoch milliseconds by the server's clock. Compare deadlines with this: the phone's can be wrong. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
