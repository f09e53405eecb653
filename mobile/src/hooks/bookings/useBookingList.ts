import {
  MAX_PAGE_SIZE,
  type Booking,
  type BookingSegment,
  type Page,
  type Role,
} from "@meumocho/contracts";
import { useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { evictOutdatedBookings, listPageItems, updateCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { HIGH_PRIORITY_PERSISTED_QUERY, PERSISTED_QUERY } from "@/api/queryPersistence";
import { groupBookings, type BookingGroup } from "@/helpers/bookings/groups";
import { getListPollInterval } from "@/helpers/bookings/polling";
import { isInSegment } from "@/helpers/bookings/status";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useApi } from "@/providers/ApiContext";
import { useSessionStore } from "@/stores/sessionStore";

/** Read to their end: offline needs every upcoming booking, and an answer covers a whole series. */
const UNPAGED_SEGMENTS: readonly BookingSegment[] = ["upcoming", "requests"];

type ObserverOptions = Pick<
  Parameters<typeof usePagedQuery<Booking>>[0],
  "enabled" | "refetchInterval" | "notifyOnChangeProps"
>;

function useSegmentQuery(
  role: Role,
  segment: BookingSegment,
  options: ObserverOptions,
): PagedQuery<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isEssential = segment !== "past";

  async function fetchPage(
    cursor: string | undefined,
    signal: AbortSignal,
  ): Promise<Page<Booking>> {
    const limit = isEssential ? MAX_PAGE_SIZE : undefined;
    const page = await api.listBookings({ query: { role, segment, cursor, limit }, signal });
    updateCachedBookings(queryClient, page.items);
    return page;
  }

  async function fetchAllPages(signal: AbortSignal): Promise<Page<Booking>> {
    let page = await fetchPage(undefined, signal);
    const items = [...page.items];
    while (page.nextCursor !== null) {
      page = await fetchPage(page.nextCursor, signal);
      items.push(...page.items);
    }
    return { items, nextCursor: null };
  }

  return usePagedQuery({
    ...(isEssential ? HIGH_PRIORITY_PERSISTED_QUERY : PERSISTED_QUERY),
    ...options,
    queryKey: queryKeys.bookings.list(role, segment),
    async queryFn({ pageParam, signal }) {
      const page = UNPAGED_SEGMENTS.includes(segment)
        ? await fetchAllPages(signal)
        : await fetchPage(pageParam, signal);
      const isWholeSegment = !pageParam && page.nextCursor === null;
      if (isWholeSegment) evictOutdatedBookings(queryClient, { role, segment }, page.items);
      return page;
    },
  });
}

interface BookingList {
  query: PagedQuery<Booking>;
  groups: BookingGroup[];
}

/** Refetches each time that its screen comes to the front. */
export function useBookingList(role: Role, segment: BookingSegment): BookingList {
  const query = useSegmentQuery(role, segment, {
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => getListPollInterval(listPageItems(state.data)),
  });
  // Another response can change a booking's status before this list is read again.
  const bookings = (query.data ?? []).filter((booking) => isInSegment(booking, segment));
  return { query, groups: groupBookings(bookings) };
}

/** Keeps the upcoming bookings of both roles cached, whether or not Bookings is ever opened. */
export function useBookingPrefetch(): void {
  const roles = useSessionStore((state) => state.user?.roles);

  function getOptions(role: Role): ObserverOptions {
    return { enabled: roles?.includes(role) ?? false, notifyOnChangeProps: [] };
  }

  useSegmentQuery("dentist", "upcoming", getOptions("dentist"));
  useSegmentQuery("advertiser", "requests", getOptions("advertiser"));
  useSegmentQuery("advertiser", "confirmed", getOptions("advertiser"));
}
