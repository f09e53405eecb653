// A booking is cached in its detail, its series and the lists. These functions keep the copies
// equal, because offline any one of them may be all that there is to read.
import type {
  Booking,
  BookingDetail,
  BookingSegment,
  BookingSeries,
  BookingStatus,
  Page,
  Role,
} from "@meumocho/contracts";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { isInSegment } from "@/helpers/bookings/status";

import { queryKeys } from "./queryKeys";

type BookingPages = InfiniteData<Page<Booking>>;

const LIST_QUERIES = { queryKey: queryKeys.bookings.allLists };
const DETAIL_QUERIES = { queryKey: queryKeys.bookings.allDetails };
const SERIES_QUERIES = { queryKey: queryKeys.bookings.allSeries };

/** A booking never returns to a lower stage, so a copy that does comes from a delayed response. */
const LIFECYCLE_STAGES: Record<BookingStatus, number> = {
  pending_payment: 0,
  requested: 1,
  confirmed: 2,
  declined: 3,
  cancelled: 3,
  completed: 3,
  expired: 3,
};

export function listPageItems(data: BookingPages | undefined): Booking[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function listCachedCopies(queryClient: QueryClient): Booking[] {
  const lists = queryClient.getQueriesData<BookingPages>(LIST_QUERIES);
  const series = queryClient.getQueriesData<BookingSeries>(SERIES_QUERIES);
  const details = queryClient.getQueriesData<BookingDetail>(DETAIL_QUERIES);
  return [
    ...lists.flatMap(([, data]) => listPageItems(data)),
    ...series.flatMap(([, data]) => data?.bookings ?? []),
    ...details.flatMap(([, data]) => data ?? []),
  ];
}

/** Every cached booking, once. */
export function listCachedBookings(queryClient: QueryClient): Booking[] {
  return [...new Map(listCachedCopies(queryClient).map((copy) => [copy.id, copy])).values()];
}

/** Office detail shows a dentist the address of their booking, so it cannot outlive that booking. */
function resetOfficeDetails(queryClient: QueryClient, endedCopies: Booking[]): void {
  const officeIds = endedCopies
    .filter((copy) => copy.viewerRole === "dentist" && copy.address !== null)
    .map((copy) => copy.officeId);
  for (const officeId of new Set(officeIds)) {
    void queryClient.resetQueries({ queryKey: queryKeys.offices.detail(officeId) });
  }
}

/** Writes the bookings of a response over their cached copies. */
export function updateCachedBookings(queryClient: QueryClient, bookings: readonly Booking[]): void {
  const updateById = new Map(bookings.map((booking) => [booking.id, booking]));

  function hasUpdate(copy: Booking): boolean {
    return updateById.has(copy.id);
  }

  function applyUpdate<Copy extends Booking>(copy: Copy): Copy {
    const update = updateById.get(copy.id);
    if (!update || LIFECYCLE_STAGES[update.status] < LIFECYCLE_STAGES[copy.status]) return copy;
    return { ...copy, ...update };
  }

  resetOfficeDetails(
    queryClient,
    listCachedCopies(queryClient).filter((copy) => updateById.get(copy.id)?.address === null),
  );
  // An updater that returns undefined leaves its query untouched.
  queryClient.setQueriesData<BookingDetail>(DETAIL_QUERIES, (detail) =>
    detail && hasUpdate(detail) ? applyUpdate(detail) : undefined,
  );
  queryClient.setQueriesData<BookingSeries>(SERIES_QUERIES, (series) => {
    if (!series?.bookings.some(hasUpdate)) return undefined;
    return { ...series, bookings: series.bookings.map(applyUpdate) };
  });
  queryClient.setQueriesData<BookingPages>(LIST_QUERIES, (list) => {
    if (!list || !listPageItems(list).some(hasUpdate)) return undefined;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.map(applyUpdate) }));
    return { ...list, pages };
  });
}

/**
 * `bookings` is the whole of a segment. A cached copy that it lacks has an outdated status and may
 * hold an address that is no longer the viewer's to see. An open screen refetches its own copy.
 */
export function evictOutdatedBookings(
  queryClient: QueryClient,
  { role, segment }: { role: Role; segment: BookingSegment },
  bookings: readonly Booking[],
): void {
  const currentIds = new Set(bookings.map((booking) => booking.id));

  function isOutdated(copy: Booking): boolean {
    return copy.viewerRole === role && isInSegment(copy, segment) && !currentIds.has(copy.id);
  }

  resetOfficeDetails(queryClient, listCachedCopies(queryClient).filter(isOutdated));
  for (const [queryKey, detail] of queryClient.getQueriesData<BookingDetail>(DETAIL_QUERIES)) {
    if (detail && isOutdated(detail)) queryClient.removeQueries({ queryKey, type: "inactive" });
  }
  for (const [queryKey, series] of queryClient.getQueriesData<BookingSeries>(SERIES_QUERIES)) {
    if (series?.bookings.some(isOutdated)) {
      queryClient.removeQueries({ queryKey, type: "inactive" });
    }
  }
}
