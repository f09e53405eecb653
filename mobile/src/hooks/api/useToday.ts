import { focusManager } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { getServerTime, subscribeToServerClock } from "@/services/serverClock";

const DATE_CHECK_INTERVAL_MS = 60_000;

function getStartOfToday(): number {
  return new Date(getServerTime()).setHours(0, 0, 0, 0);
}

export function subscribeToDateChecks(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  const unsubscribeFromClock = subscribeToServerClock(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
    unsubscribeFromClock();
  };
}

/**
 * `YYYY-MM-DD` in the phone's time zone. It is checked every minute, on return to the foreground and
 * after each response, and the caller renders again only if the date has changed.
 */
export function useToday(): string {
  const startOfToday = useSyncExternalStore(subscribeToDateChecks, getStartOfToday);
  return dayjs(startOfToday).format("YYYY-MM-DD");
}
