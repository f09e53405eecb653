import { useRef } from "react";

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Makes a double tap act once. Presses are ignored until the promise that `onPress` returns has
 * settled or, if it returns none, for the double tap timeout.
 */
export function useSinglePress(onPress: () => unknown): () => void {
  const lockedUntilRef = useRef(0);

  return () => {
    if (performance.now() < lockedUntilRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      lockedUntilRef.current = Infinity;
      void result.finally(() => {
        lockedUntilRef.current = 0;
      });
    } else {
      lockedUntilRef.current = performance.now() + DOUBLE_TAP_TIMEOUT_MS;
    }
  };
}
