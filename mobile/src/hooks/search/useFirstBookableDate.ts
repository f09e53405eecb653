import type { Uf } from "@meumocho/contracts";
import { useSyncExternalStore } from "react";

import { getFirstBookableDate } from "@/helpers/search/dateRange";
import { subscribeToDateChecks } from "@/hooks/api/useToday";
import { getServerTime } from "@/services/serverClock";

/** `getFirstBookableDate` by the server's clock. */
export function useFirstBookableDate(uf: Uf | null): string {
  return useSyncExternalStore(subscribeToDateChecks, () =>
    getFirstBookableDate(getServerTime(), uf),
  );
}
