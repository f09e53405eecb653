import type { Language } from "@meumocho/contracts";

import type { ColorScheme } from "@/tokens/colors";

import { createDeviceStore } from "./persistedStore";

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
