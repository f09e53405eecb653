import type { Problem } from "@meumocho/contracts";

import { createMemoryStore } from "@/storage/persistedStore";

interface AppUpdateState {
  /** From the server's `app_update_required` problem. */
  storeUrls?: Problem["storeUrls"];
  isScreenOpen: boolean;
}

export const useAppUpdateStore = createMemoryStore<AppUpdateState>({ isScreenOpen: false });

/** Opens UpdateRequiredScreen for the first 426 only, so that cached screens stay readable. */
export function recordUpdateRequirement({ storeUrls }: Problem): void {
  if (useAppUpdateStore.getState().storeUrls) return;
  useAppUpdateStore.setState({ storeUrls, isScreenOpen: true });
}

export function openUpdateScreen(): void {
  useAppUpdateStore.setState({ isScreenOpen: true });
}

export function closeUpdateScreen(): void {
  useAppUpdateStore.setState({ isScreenOpen: false });
}
