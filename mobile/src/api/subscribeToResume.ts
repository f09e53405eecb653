import { focusManager, onlineManager } from "@tanstack/react-query";

/**
 * Calls `callback` now, on reconnection and on return to the foreground, unless the app is offline
 * or in the background. Returns the unsubscribe function.
 */
export function subscribeToResume(callback: () => void): () => void {
  function handleChange(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) callback();
  }

  handleChange();
  const unsubscribeFromConnectivity = onlineManager.subscribe(handleChange);
  const unsubscribeFromFocus = focusManager.subscribe(handleChange);
  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromFocus();
  };
}
