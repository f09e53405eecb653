// Adds the fields that responses saved by an earlier version lack, so that they still open offline.
import type { Booking, BookingSeries, Page } from "@meumocho/contracts";
import { partialMatchKey, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { queryKeys } from "./queryKeys";

type SavedBooking = Omit<Booking, "version" | "refunds" | "unassignedRefundCents">;

function migrateBooking(booking: SavedBooking): Booking {
  const { refundCents: amountCents, refundStatus: status } = booking;
  return {
    version: 0,
    refunds: status && amountCents ? [{ cause: "unknown", status, amountCents }] : [],
    unassignedRefundCents: 0,
    ...booking,
  };
}

function migrateData(queryKey: QueryKey, data: unknown): unknown {
  if (partialMatchKey(queryKey, queryKeys.bookings.allDetails)) {
    return migrateBooking(data as SavedBooking);
  }
  if (partialMatchKey(queryKey, queryKeys.bookings.allSeries)) {
    const series = data as BookingSeries;
    return { ...series, bookings: series.bookings.map(migrateBooking) };
  }
  if (partialMatchKey(queryKey, queryKeys.bookings.allLists)) {
    const list = data as InfiniteData<Page<SavedBooking>>;
    const pages = list.pages.map((page) => ({ ...page, items: page.items.map(migrateBooking) }));
    return { ...list, pages };
  }
  return data;
}

export function migrateCache(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: { ...state, data: migrateData(query.queryKey, state.data) },
  }));
  return { ...client, clientState: { ...client.clientState, queries } };
}
