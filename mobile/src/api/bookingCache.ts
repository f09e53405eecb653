// A booking is cached in its detail, its series and the lists. Offline, any of these copies may be
// the only one, so every response is written to all of them. No other module writes them.
import type {
  Booking,
  BookingDetail,
  BookingSegment,
  BookingSeries,
  Role,
} from "@meumocho/contracts";
import { partialMatchKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

import { isInSegment } from "@/helpers/bookings/status";

import { listItems, mapItems, type PagedData } from "./pagedData";
import { queryKeys } from "./queryKeys";

type BookingPages = PagedData<Booking>;
type BookingData = BookingPages | BookingSeries | BookingDetail;

const { allLists, allSeries, allDetails } = queryKeys.bookings;
const BOOKING_QUERY_KEYS = [allLists, allSeries, allDetails];

export function listBookings(data: BookingData | undefined): Booking[] {
  if (data === undefined) return [];
  if ("pages" in data) return listItems(data);
  return "bookings" in data ? data.bookings : [data];
}

function mapBookings(data: BookingData, mapBooking: (booking: Booking) => Booking): BookingData {
  if ("pages" in data) return mapItems(data, mapBooking);
  if ("bookings" in data) return { ...data, bookings: data.bookings.map(mapBooking) };
  return { ...mapBooking(data), events: data.events };
}

/** Every cached copy of a booking, with the key of the query that holds it. */
function listCopies(
  queryClient: QueryClient,
  prefixes: QueryKey[] = BOOKING_QUERY_KEYS,
): { queryKey: QueryKey; copy: Booking }[] {
  return prefixes
    .flatMap((queryKey) => queryClient.getQueriesData<BookingData>({ queryKey }))
    .flatMap(([queryKey, data]) => listBookings(data).map((copy) => ({ queryKey, copy })));
}

/** Every cached booking, once. */
export function listCachedBookings(queryClient: QueryClient): Booking[] {
  return [...new Map(listCopies(queryClient).map(({ copy }) => [copy.id, copy])).values()];
}

function excludeBookings(bookings: readonly Booking[], excluded: readonly Booking[]): Booking[] {
  const excludedIds = new Set(excluded.map((booking) => booking.id));
  return bookings.filter((booking) => !excludedIds.has(booking.id));
}

function isInList(booking: Booking, listKey: QueryKey): boolean {
  const [role, segment] = listKey.slice(allLists.length) as [Role, BookingSegment];
  return booking.viewerRole === role && isInSegment(booking, segment);
}

/** Replaces each of `bookings` that a delayed response has made older than its cached copy. */
function selectLatestVersions(bookings: readonly Booking[], cachedBookings: Booking[]): Booking[] {
  const cachedById = new Map(cachedBookings.map((copy) => [copy.id, copy]));
  return bookings.map((booking) => {
    const copy = cachedById.get(booking.id);
    // Contacts and `arrivalInstructions` change without a new `version`, so the response wins a tie.
    return copy && copy.version > booking.version ? copy : booking;
  });
}

function writeCopies(queryClient: QueryClient, bookings: Booking[]): void {
  const bookingById = new Map(bookings.map((booking) => [booking.id, booking]));
  const copies = listCopies(queryClient).filter(({ copy }) => bookingById.has(copy.id));

  for (const queryKey of new Set(copies.map((entry) => entry.queryKey))) {
    queryClient.setQueryData<BookingData>(
      queryKey,
      (data) => data && mapBookings(data, (copy) => bookingById.get(copy.id) ?? copy),
    );
  }
}

/**
 * A detail or series that belongs in a complete `list` but is absent from it has an outdated status,
 * and may hold an address that the viewer can no longer see. An active query refetches its own copy.
 */
function evictOutdatedCopies(
  queryClient: QueryClient,
  listKey: QueryKey,
  list: BookingPages,
): void {
  if (list.pages.at(-1)?.nextCursor !== null) return;
  const listedIds = new Set(listBookings(list).map((booking) => booking.id));

  for (const { queryKey, copy } of listCopies(queryClient, [allSeries, allDetails])) {
    if (isInList(copy, listKey) && !listedIds.has(copy.id)) {
      queryClient.removeQueries({ queryKey, type: "inactive" });
    }
  }
}

function filterBookingsWithAddress(bookings: Booking[]): Booking[] {
  return bookings.filter(({ viewerRole, address }) => viewerRole === "dentist" && address !== null);
}

/** Applies the response of every booking query to the other copies, for the life of `queryClient`. */
export function subscribeToBookingQueries(queryClient: QueryClient): void {
  // The state before the current event, which has already replaced its query's data.
  let cachedBookings: Booking[] = [];

  queryClient.getQueryCache().subscribe((event) => {
    const { queryKey } = event.query;
    if (event.type !== "updated") return;
    if (!BOOKING_QUERY_KEYS.some((prefix) => partialMatchKey(queryKey, prefix))) return;

    // `manual` marks a `setQueryData` call, as opposed to a response.
    if (event.action.type === "success" && !event.action.manual) {
      const data: BookingData = event.action.data;
      writeCopies(queryClient, selectLatestVersions(listBookings(data), cachedBookings));
      if ("pages" in data) evictOutdatedCopies(queryClient, queryKey, data);
    }

    // Office detail repeats a booking's address, so it is reset when the booking loses its own.
    const previousBookings = filterBookingsWithAddress(cachedBookings);
    cachedBookings = listCachedBookings(queryClient);
    const currentBookings = filterBookingsWithAddress(cachedBookings);
    for (const { officeId } of excludeBookings(previousBookings, currentBookings)) {
      void queryClient.resetQueries({ queryKey: queryKeys.offices.detail(officeId) });
    }
  });
}

/** The queries, other than booking lists, whose data depends on the status of `booking`. */
function listDependentKeys({ officeId, viewerRole }: Booking): QueryKey[] {
  const { bookings, notifications, offices } = queryKeys;
  // A dentist's only dependent query is the availability, which Office detail refetches on focus.
  if (viewerRole === "dentist") return [];
  return [notifications.badges, offices.calendars, offices.detail(officeId), bookings.earnings({})];
}

/**
 * Caches the bookings that a mutation created or changed. It refetches the lists that they now
 * belong in but are absent from, and their dependent queries.
 */
export function storeChangedBookings(queryClient: QueryClient, bookings: readonly Booking[]): void {
  const [firstBooking] = bookings;
  if (!firstBooking) return;

  const latestBookings = selectLatestVersions(bookings, listCachedBookings(queryClient));
  if ("events" in firstBooking) {
    queryClient.setQueryData(queryKeys.bookings.detail(firstBooking.id), firstBooking);
  }
  writeCopies(queryClient, latestBookings);

  const staleKeys = listDependentKeys(firstBooking);
  for (const [listKey, list] of queryClient.getQueriesData<BookingPages>({ queryKey: allLists })) {
    const unlistedBookings = excludeBookings(bookings, listBookings(list));
    if (unlistedBookings.some((booking) => isInList(booking, listKey))) staleKeys.push(listKey);
  }
  for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
}
