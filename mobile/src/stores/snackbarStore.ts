import { AccessibilityInfo } from "react-native";

import { createMemoryStore } from "@/storage/persistedStore";

export const useSnackbarStore = createMemoryStore<{ id: number; message: string | null }>({
  id: 0,
  message: null,
});

/** Shows and announces the result of an action. A failure belongs in ErrorNotice, which persists. */
export function showSnackbar(message: string): void {
  useSnackbarStore.setState(({ id }) => ({ id: id + 1, message }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
