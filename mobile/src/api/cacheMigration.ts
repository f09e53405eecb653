// Adds the fields that responses saved by an earlier version lack, so that they still open offline.
// Each function puts its defaults first, so a current response is unchanged.
import type { Booking, BookingDetail, BookingSeries, EarningsRow, Page } from "@meumocho/contracts";
import { partialMatchKey, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { queryKeys } from "./queryKeys";

function migrateOffice(office: object | undefined): object {
  return { nickname: null, ...office };
}

function migrateBooking(booking: Partial<Booking>): object {
  const { refundCents: amountCents, refundStatus: status } = booking;
  return {
    version: 0,
    refunds: status && amountCents ? [{ cause: "unknown", status, amountCents }] : [],
    unassignedRefundCents: 0,
    isOwnerDeleted: false,
    isOtherPartyBlocked: false,
    dentistHistory: null,
    isOfficeSuspended: false,
    report: null,
    reportDeadlineAt: null,
    originalSlots: null,
    rescheduleRequest: null,
    ...booking,
    office: migrateOffice(booking.office),
  };
}

function migrateBookingDetail(booking: BookingDetail): object {
  const events = booking.events.map((event: object) => ({ slotChange: null, ...event }));
  return { ...migrateBooking(booking), events };
}

function migrateSeries(series: BookingSeries): object {
  return { ...series, bookings: series.bookings.map(migrateBooking) };
}

function migrateEarningsRow(row: Partial<EarningsRow>): object {
  return {
    refundCause: row.kind === "payment" ? null : "unknown",
    unassignedSeriesId: null,
    officeNickname: null,
    ...row,
  };
}

function migrateNotification(notification: object): object {
  return { officeId: null, ...notification };
}

function migrateReview(review: object): object {
  return { reply: null, isOwnReplyHidden: false, ...review };
}

/** A card with a null `lowestPricePeriod` shows its price without a period. */
function migrateOfficeCard(card: object): object {
  return { lowestPricePeriod: null, ...card };
}

/** Version 0.1.0 listed only bookable favourites. */
function migrateFavourite(card: object): object {
  return { isBookable: true, ...migrateOfficeCard(card) };
}

function migrateList(
  data: unknown,
  migrateItem: (item: object) => object,
  pageDefaults: object = {},
): object {
  const list = data as InfiniteData<Page<object>>;
  const pages = list.pages.map((page) => ({
    ...pageDefaults,
    ...page,
    items: page.items.map(migrateItem),
  }));
  return { ...list, pages };
}

function migrateData(queryKey: QueryKey, data: unknown): unknown {
  const { bookings, notifications, offices } = queryKeys;
  const hasPrefix = (prefix: QueryKey): boolean => partialMatchKey(queryKey, prefix);

  if (hasPrefix(bookings.allDetails)) return migrateBookingDetail(data as BookingDetail);
  if (hasPrefix(bookings.allSeries)) return migrateSeries(data as BookingSeries);
  if (hasPrefix(bookings.allLists)) return migrateList(data, migrateBooking);
  if (hasPrefix(bookings.earnings({}))) {
    return migrateList(data, migrateEarningsRow, { offices: [] });
  }
  if (hasPrefix(notifications.inboxes)) return migrateList(data, migrateNotification);
  if (hasPrefix(offices.allDetails)) return migrateOffice(data as object);
  if (hasPrefix(offices.ownPages)) return migrateList(data, migrateOffice);
  if (hasPrefix(offices.allReviews)) return migrateList(data, migrateReview);
  if (hasPrefix(offices.favourites)) return migrateList(data, migrateFavourite);
  if (hasPrefix(offices.searches)) {
    return migrateList(data, migrateOfficeCard, { isCityUnknown: false });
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
