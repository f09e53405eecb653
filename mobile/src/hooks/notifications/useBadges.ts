import type { Badges } from "@meumocho/contracts";
import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

const POLL_INTERVAL_MS = 60_000;
const EMPTY_BADGES: Badges = { unreadNotificationCount: 0, pendingRequestCount: 0 };

export function useBadges(): Badges {
  const api = useApi();

  const { data = EMPTY_BADGES } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.notifications.badges,
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn({ client, queryKey, signal }) {
      const badges = await api.getBadges({ signal });
      const previousBadges = client.getQueryData<Badges>(queryKey) ?? badges;
      // On a phone without push, a higher count is the only sign that a booking has changed.
      if (badges.unreadNotificationCount > previousBadges.unreadNotificationCount) {
        for (const staleKey of [queryKeys.notifications.inboxes, queryKeys.bookings.all]) {
          void client.invalidateQueries({ queryKey: staleKey }, { cancelRefetch: false });
        }
      }
      return badges;
    },
  });
  return data;
}
