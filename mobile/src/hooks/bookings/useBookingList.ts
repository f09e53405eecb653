import {
  MAX_PAGE_SIZE,
  type Booking,
  type BookingSegment,
  type Page,
  type Role,
} from "@meumocho/contracts";
import { useIsFocused } from "expo-router";

import { listBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { HIGH_PRIORITY_PERSISTED_QUERY, PERSISTED_QUERY } from "@/api/queryPersistence";
import { groupBookings, groupRequests, type BookingGroup } from "@/helpers/bookings/groups";
import { getListPollInterval } from "@/helpers/bookings/polling";
import { getNextSlot, isInSegment } from "@/helpers/bookings/status";
import { usePagedQuery, type PagedQuery } from "@/hooks/api/usePagedQuery";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useApi } from "@/providers/ApiContext";
import { useSessionStore } from "@/stores/sessionStore";

/** All pages are fetched: offline use needs every upcoming booking, and an answer covers a whole series. */
const UNPAGED_SEGMENTS: readonly BookingSegment[] = ["upcoming", "requests"];

type ObserverOptions = Pick<
  Parameters<typeof usePagedQuery<Booking>>[0],
  "enabled" | "refetchInterval" | "notifyOnChangeProps"
>;

export function useSegmentQuery(
  role: Role,
  segment: BookingSegment,
  options: ObserverOptions,
): PagedQuery<Booking> {
  const api = useApi();
  const isNeededOffline = segment !== "past";

  function fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Booking>> {
    const limit = isNeededOffline ? MAX_PAGE_SIZE : undefined;
    // A dentist's list is not saved, because `bookingCache` could not evict an address from it.
    const isSaved = role === "advertiser" && isNeededOffline && !cursor;
    const storageKey = isSaved ? `ownerBookings:${segment}` : undefined;
    return api.listBookings({ query: { role, segment, cursor, limit }, signal, storageKey });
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
    ...(isNeededOffline ? HIGH_PRIORITY_PERSISTED_QUERY : PERSISTED_QUERY),
    ...options,
    queryKey: queryKeys.bookings.list(role, segment),
    queryFn: ({ pageParam, signal }) =>
      UNPAGED_SEGMENTS.includes(segment) ? fetchAllPages(signal) : fetchPage(pageParam, signal),
  });
}

interface BookingList {
  query: PagedQuery<Booking>;
  groups: BookingGroup[];
}

/** Refetches each time its screen gains focus. */
export function useBookingList(role: Role, segment: BookingSegment): BookingList {
  const now = useServerTime(60_000);
  const query = useSegmentQuery(role, segment, {
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => getListPollInterval(listBookings(state.data)),
  });
  // Another response can change a booking's status before this list is read again.
  const bookings = (query.data ?? []).filter((booking) => isInSegment(booking, segment));
  if (segment !== "past") {
    // The server orders by `startsAt`, which is in the past for a booking in progress.
    const getNextStart = (booking: Booking): number =>
      Date.parse((getNextSlot(booking, now) ?? booking).startsAt);
    bookings.sort((first, second) => getNextStart(first) - getNextStart(second));
  }
  return {
    query,
    groups: segment === "requests" ? groupRequests(bookings) : groupBookings(bookings),
  };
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
