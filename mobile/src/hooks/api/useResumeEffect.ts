import { useEffect, useEffectEvent } from "react";

import { subscribeToResume } from "@/api/subscribeToResume";

/** While `isEnabled`, calls `callback` at once, on reconnection and on return to the foreground. */
export function useResumeEffect(callback: () => void, isEnabled = true): void {
  const handleResume = useEffectEvent(callback);

  useEffect(() => {
    if (isEnabled) return subscribeToResume(() => handleResume());
  }, [isEnabled]);
}
