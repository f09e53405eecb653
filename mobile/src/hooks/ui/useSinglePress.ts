import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS } from "@/constants/doubleTap";

interface Point {
  pageX: number;
  pageY: number;
}

// Shared by every control: the first tap can put another card, dialog or screen at its position.
let lastTap: (Point & { time: number }) | null = null;

function recordTap({ pageX, pageY }: Point): void {
  lastTap = { pageX, pageY, time: performance.now() };
}

function isSecondTap({ pageX, pageY }: Point): boolean {
  if (!lastTap || performance.now() - lastTap.time >= DOUBLE_TAP_TIMEOUT_MS) return false;
  return Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <= DOUBLE_TAP_RADIUS;
}

/**
 * Ignores the second tap of a double tap, whichever control received the first. If `onPress` returns
 * a promise, this control ignores presses until it settles, and the timeout then starts again.
 * With `isRepeatable`, a tap on this control never counts as a first tap.
 */
export function useSinglePress(
  onPress: () => unknown,
  isRepeatable = false,
): (event?: GestureResponderEvent) => void {
  const isPendingRef = useRef(false);

  return (event) => {
    // A press from a keyboard or a screen reader has no position.
    const point = event?.nativeEvent;
    if (isPendingRef.current || (point && isSecondTap(point))) return;

    function startTimeout(): void {
      if (point && !isRepeatable) recordTap(point);
    }

    const result = onPress();
    startTimeout();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => {
      isPendingRef.current = false;
      startTimeout();
    });
  };
}
