// Bookings and notifications have no limit, so the export reads them a page at a time.
import { bookingSchema, ROLES, type Page, type PageQuery } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { listBookings } from "../bookings/bookingQueries";
import type { Viewer } from "../bookings/bookingView";
import { listNotifications } from "../notifications/inbox";

/** A page is serialised without yielding to the event loop, so a large one delays other requests. */
const PAGE_SIZE = 25;

async function* iteratePages<Item>(
  getPage: (query: PageQuery) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await getPage({ cursor, limit: PAGE_SIZE });
    if (items.length > 0) yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** Uses the API's own view of a booking, which withholds what the user may not see. */
export async function* iterateBookings(
  dependencies: Dependencies,
  viewer: Viewer,
): AsyncGenerator<object> {
  for (const role of ROLES) {
    const pages = iteratePages((query) => listBookings(dependencies, viewer, { ...query, role }));
    for await (const bookings of pages) {
      const bookingIds = bookings.map(({ id }) => id);
      const events = await dependencies.db
        .selectFrom("bookingEvents")
        .select(["bookingId", "type", "amountCents", "slotChange", "createdAt"])
        .where("bookingId", "in", bookingIds)
        .orderBy("id")
        .execute();
      yield* bookings.map((booking) => ({
        ...bookingSchema.parse(booking),
        events: events.filter(({ bookingId }) => bookingId === booking.id),
      }));
    }
  }
}

export async function* iterateNotifications(
  dependencies: Dependencies,
  userId: string,
): AsyncGenerator<object> {
  const pages = iteratePages((query) => listNotifications(dependencies, userId, query));
  for await (const notifications of pages) yield* notifications;
}
