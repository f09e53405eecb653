import type { Language } from "@meumocho/contracts";

import { createDeviceStore } from "@/storage/persistedStore";
import type { ColorScheme } from "@/tokens/colors";

export interface Preferences {
  language: Language | "system";
  theme: ColorScheme | "system";
}

export const usePreferencesStore = createDeviceStore<Preferences>("preferences", {
  language: "system",
  theme: "system",
});

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
