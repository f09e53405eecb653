import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { getServerTime, subscribeToServerClock } from "@/services/serverClock";

/** The server's time in epoch milliseconds. Each tick renders the caller, so keep that small. */
export function useServerTime(intervalMs: number): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const updateTime = (): void => setServerTime(getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    // Timers are suspended in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    // Until the first response, `getServerTime` is the phone's time.
    const unsubscribeFromClock = subscribeToServerClock(() => {
      const now = getServerTime();
      setServerTime((time) => (Math.abs(now - time) > intervalMs ? now : time));
    });
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
      unsubscribeFromClock();
    };
  }, [intervalMs]);

  return serverTime;
}
