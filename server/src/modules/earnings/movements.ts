import { addMonths, type EarningsRow } from "@meumocho/contracts";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB } from "../../db/schema";
import { toInstant, toLocalDate } from "../../time/timeZones";

export const BRASILIA_TIME_ZONE = "America/Sao_Paulo";

type Movement = Pick<
  EarningsRow,
  "id" | "kind" | "refundCause" | "amountCents" | "bookingId" | "unassignedSeriesId"
> & {
  officeId: string;
  movedAt: Date;
};

export interface MovementFilter {
  ownerId: string;
  officeId?: string;
  /** `YYYY-MM`. Both months are included. */
  firstMonth: string;
  lastMonth: string;
}

export function getCurrentMonth(now: Date): string {
  return toLocalDate(now, BRASILIA_TIME_ZONE).slice(0, 7);
}

function getMonthStart(month: string): Date {
  return toInstant(`${month}-01`, "00:00", BRASILIA_TIME_ZONE);
}

/** The owner's share of each capture, settled refund and reversal of a refund. */
export function selectMovements(
  db: Database,
  { ownerId, officeId, firstMonth, lastMonth }: MovementFilter,
): SelectQueryBuilder<DB & { movements: Movement }, "movements", object> {
  const refunds = sql`(
    select
      refunds.id, cause, refunds.owner_cents, settled_at, reversed_at, office_id,
      coalesce(
        booking_id,
        (select id from bookings where payment_id = payments.id and position = 1)
      ) as booking_id,
      case when booking_id is null and is_series then payments.id end as unassigned_series_id
    from refunds
    join payments on payments.id = payment_id
    where owner_id = ${ownerId} and refunds.owner_cents > 0
  ) as refunds`;
  // A reversal has no row of its own, so its id is derived from the refund's.
  const movements = sql<Movement>`(
    select id, 'payment' as kind, null as refund_cause, subtotal_cents as amount_cents,
      paid_at as moved_at, office_id, id as booking_id, null::uuid as unassigned_series_id
    from bookings
    where owner_id = ${ownerId} and paid_at is not null
    union all
    select id, 'refund', cause, -owner_cents,
      settled_at, office_id, booking_id, unassigned_series_id
    from ${refunds}
    union all
    select md5(id::text)::uuid, 'refund_reversal', cause, owner_cents,
      reversed_at, office_id, booking_id, unassigned_series_id
    from ${refunds}
  )`;
  const query = db
    .selectFrom(movements.as("movements"))
    .where("movedAt", ">=", getMonthStart(firstMonth))
    .where("movedAt", "<", getMonthStart(addMonths(lastMonth, 1)));
  return officeId ? query.where("movements.officeId", "=", officeId) : query;
}

/** Latest first. `page.after` is the `movedAt` and `id` of the previous page's last row. */
export async function listEarningsRows(
  db: Database,
  filter: MovementFilter,
  page?: { limit: number; after?: [string, string] },
): Promise<EarningsRow[]> {
  let query = selectMovements(db, filter)
    .innerJoin("bookings", "bookings.id", "movements.bookingId")
    .leftJoin("users", (join) =>
      join.onRef("users.id", "=", "bookings.dentistId").on("users.deletedAt", "is", null),
    )
    .select(["movements.id", "kind", "refundCause", "amountCents", "movedAt"])
    .select(["bookingId", "unassignedSeriesId", "originalSlots"])
    .select(["officeTitle", "startsAt", "timeZone", "users.fullName as dentistName"])
    .orderBy("movedAt", "desc")
    .orderBy("movements.id", "desc");
  if (page) query = query.limit(page.limit);
  if (page?.after) {
    query = query.where(sql<boolean>`(moved_at, movements.id) < (${sql.join(page.after)})`);
  }

  return (await query.execute()).map(({ movedAt, originalSlots, startsAt, timeZone, ...row }) => ({
    ...row,
    movedAt: movedAt.toISOString(),
    date: toLocalDate(movedAt, BRASILIA_TIME_ZONE),
    // A statement is history, so a reschedule does not change it.
    bookingDate: originalSlots?.[0]?.date ?? toLocalDate(startsAt, timeZone),
  }));
}
