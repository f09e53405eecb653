import type { Badges, InboxNotification, Page, PageQuery } from "@meumocho/contracts";
import { sql } from "kysely";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { decodeCursor, toPage } from "../../http/paging";
import { createNotFoundError } from "../../http/problem";
import { getLinkedSlot, selectNotifications } from "./notificationQueries";
import { renderNotification } from "./renderNotification";

const sequenceNumberSchema = z.int().positive();

export async function listNotifications(
  { db }: Dependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxNotification>> {
  const lastSequenceNumber = decodeCursor(cursor, sequenceNumberSchema);
  let query = selectNotifications(db)
    .where("notifications.userId", "=", userId)
    .orderBy("sequenceNumber", "desc")
    .limit(limit + 1);
  if (lastSequenceNumber) query = query.where("sequenceNumber", "<", lastSequenceNumber);

  const page = toPage(await query.execute(), limit, (row) => row.sequenceNumber);
  const items = page.items.map((row) => ({
    id: row.id,
    type: row.type,
    bookingId: row.bookingId,
    officeId: row.officeId,
    slot: getLinkedSlot(row),
    agendaDate: row.agenda?.date,
    ...renderNotification(row),
    readAt: row.readAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

export async function markNotificationRead(
  { clock, db }: Dependencies,
  userId: string,
  notificationId: string,
): Promise<void> {
  await db
    .updateTable("notifications")
    .set(({ fn, val }) => ({ readAt: fn.coalesce("readAt", val(clock.now())) }))
    .where("id", "=", notificationId)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("notification", notificationId));
}

export async function markAllNotificationsRead(
  { clock, db }: Dependencies,
  userId: string,
): Promise<void> {
  await db
    .updateTable("notifications")
    .set({ readAt: clock.now() })
    .where("userId", "=", userId)
    .where("readAt", "is", null)
    .execute();
}

export function getBadges({ clock, db }: Dependencies, userId: string): Promise<Badges> {
  const unreadNotifications = db
    .selectFrom("notifications")
    .select(({ fn }) => fn.countAll<number>().as("unreadNotificationCount"))
    .where("userId", "=", userId)
    .where("readAt", "is", null);
  // The dates of a requested series count once, and each reschedule request counts by itself.
  const requestId = sql`case status when 'requested' then payment_id else id end`;
  const pendingRequests = db
    .selectFrom("bookings")
    .select(({ fn }) => fn.count<number>(requestId).distinct().as("pendingRequestCount"))
    .where("ownerId", "=", userId)
    .where((builder) =>
      builder.or([
        builder("status", "=", "requested").and("responseDeadlineAt", ">", clock.now()),
        builder("rescheduleExpiresAt", ">", clock.now()),
      ]),
    );
  return db
    .selectFrom([unreadNotifications.as("unread"), pendingRequests.as("pending")])
    .selectAll()
    .executeTakeFirstOrThrow();
}
