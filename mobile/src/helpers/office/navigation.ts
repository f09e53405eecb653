import { router } from "expo-router";

import type { SlotFilter } from "./availability";

export function openOffice(id: string, slotFilter: SlotFilter = {}): void {
  router.navigate({ pathname: "/offices/[id]", params: { id, ...slotFilter } });
}
