import { useEffect, useState } from "react";

import { getServerTime } from "@/services/serverClock";

/** The server's time in epoch milliseconds. Each tick renders the caller, so keep that small. */
export function useServerTime(intervalMs: number): number {
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    const timer = setInterval(() => setServerTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return serverTime;
}
