import type { Badges } from "@meumocho/contracts";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { queryKeys } from "@/api/queryKeys";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { useApi } from "@/providers/ApiContext";

const POLL_INTERVAL_MS = 60_000;
const EMPTY_BADGES: Badges = { unreadNotificationCount: 0, pendingRequestCount: 0 };

function useBadgesQuery({ enabled }: { enabled: boolean }): UseQueryResult<Badges> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.notifications.badges,
    queryFn: ({ signal }) => api.getBadges({ signal }),
    refetchInterval: POLL_INTERVAL_MS,
    enabled,
  });
}

/** Reads the counts that `useRefetchOnNewNotification` polls. */
export function useBadges(): Badges {
  return useBadgesQuery({ enabled: false }).data ?? EMPTY_BADGES;
}

/** Without push, an increase of `unreadNotificationCount` is the only signal of a booking change. */
export function useRefetchOnNewNotification(): void {
  const queryClient = useQueryClient();
  const { data, isFetchedAfterMount } = useBadgesQuery({ enabled: true });
  // The persisted count is ignored, because a launch refetches every query anyway.
  const unreadNotificationCount = isFetchedAfterMount ? data?.unreadNotificationCount : undefined;
  const previousCountRef = useRef(Infinity);

  useEffect(() => {
    if (unreadNotificationCount === undefined) return;
    if (unreadNotificationCount > previousCountRef.current) {
      const { notifications, bookings, offices } = queryKeys;
      for (const queryKey of [notifications.inboxes, bookings.all, offices.calendars]) {
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }
    previousCountRef.current = unreadNotificationCount;
  }, [queryClient, unreadNotificationCount]);
}
