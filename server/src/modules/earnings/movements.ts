import { addMonths, type EarningsRow, type Page, type PageQuery } from "@meumocho/contracts";
import { sql, type SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import type { DB } from "../../db/schema";
import { readPageRows, toPage } from "../../http/paging";
import { BRASILIA_TIME_ZONE, toInstant, toLocalDate } from "../../time/timeZones";
import type { BookingRow } from "../bookings/bookingRows";
import { selectNickname } from "../offices/nickname";

type Movement = Pick<
  EarningsRow,
  "id" | "kind" | "refundCause" | "amountCents" | "bookingId" | "unassignedSeriesId"
> & {
  /** The platform's share. `amountCents` is the owner's. */
  platformCents: number;
  officeId: string;
  movedAt: Date;
};

/** A movement with its booking. */
export type MovementRecord = Movement &
  Pick<BookingRow, "officeTitle" | "originalSlots" | "startsAt" | "timeZone" | "confirmedAt"> &
  Pick<EarningsRow, "dentistName">;

export type MovementFilter = ({ ownerId: string } | { dentistId: string }) & {
  officeId?: string;
  /** `YYYY-MM`. Both months are included. */
  firstMonth: string;
  lastMonth: string;
};

export function getCurrentMonth(now: Date): string {
  return toLocalDate(now, BRASILIA_TIME_ZONE).slice(0, 7);
}

export function getYearRange(year: number): Pick<MovementFilter, "firstMonth" | "lastMonth"> {
  return { firstMonth: `${year}-01`, lastMonth: `${year}-12` };
}

function getMonthStart(month: string): Date {
  return toInstant(`${month}-01`, "00:00", BRASILIA_TIME_ZONE);
}

/** Each capture, settled refund and reversal of a refund that moved the party's money. */
export function selectMovements(
  db: Database,
  filter: MovementFilter,
): SelectQueryBuilder<DB & { movements: Movement }, "movements", object> {
  const { officeId, firstMonth, lastMonth } = filter;
  const isOwner = "ownerId" in filter;
  const bookingCondition = isOwner
    ? sql`owner_id = ${filter.ownerId}`
    : sql`dentist_id = ${filter.dentistId}`;
  const refundCondition = isOwner
    ? sql`owner_id = ${filter.ownerId} and refunds.owner_cents > 0`
    : sql`payment_id in (select payment_id from bookings where ${bookingCondition})`;
  // An unassigned refund takes a confirmed booking if there is one, which discloses the owner.
  const refunds = sql`(
    select
      refunds.id, cause, refunds.owner_cents, refunds.platform_cents,
      settled_at, reversed_at, office_id,
      coalesce(
        booking_id,
        (select id from bookings where payment_id = payments.id order by confirmed_at, position limit 1)
      ) as booking_id,
      case when booking_id is null and is_series then payments.id end as unassigned_series_id
    from refunds
    join payments on payments.id = payment_id
    where ${refundCondition}
  ) as refunds`;
  // A reversal has no row of its own, so its id is derived from the refund's.
  const movements = sql<Movement>`(
    select id, 'payment' as kind, null as refund_cause,
      subtotal_cents as amount_cents, fee_cents as platform_cents,
      paid_at as moved_at, office_id, id as booking_id, null::uuid as unassigned_series_id
    from bookings
    where ${bookingCondition} and paid_at is not null
    union all
    select id, 'refund', cause, -owner_cents, -platform_cents,
      settled_at, office_id, booking_id, unassigned_series_id
    from ${refunds}
    union all
    select md5(id::text)::uuid, 'refund_reversal', cause, owner_cents, platform_cents,
      reversed_at, office_id, booking_id, unassigned_series_id
    from ${refunds}
  )`;
  const query = db
    .selectFrom(movements.as("movements"))
    .where("movedAt", ">=", getMonthStart(firstMonth))
    .where("movedAt", "<", getMonthStart(addMonths(lastMonth, 1)));
  return officeId ? query.where("movements.officeId", "=", officeId) : query;
}

export function selectMovementRecords(
  db: Database,
  filter: MovementFilter,
): SelectQueryBuilder<DB & { movements: Movement }, "movements" | "bookings", MovementRecord> {
  return selectMovements(db, filter)
    .innerJoin("bookings", "bookings.id", "movements.bookingId")
    .selectAll("movements")
    .select(["officeTitle", "originalSlots", "startsAt", "timeZone", "confirmedAt"])
    .select(({ selectFrom }) =>
      selectFrom("users")
        .select("fullName")
        .whereRef("users.id", "=", "bookings.dentistId")
        .where("deletedAt", "is", null)
        .as("dentistName"),
    );
}

export function getMovementDates({
  movedAt,
  originalSlots,
  startsAt,
  timeZone,
}: MovementRecord): Pick<EarningsRow, "date" | "bookingDate"> {
  return {
    date: toLocalDate(movedAt, BRASILIA_TIME_ZONE),
    // Uses `originalSlots`, so that a reschedule does not change a past statement.
    bookingDate: originalSlots?.[0]?.date ?? toLocalDate(startsAt, timeZone),
  };
}

/** Latest first. */
export async function listEarningsRows(
  db: Database,
  filter: MovementFilter & { ownerId: string },
  pageQuery: PageQuery,
): Promise<Page<EarningsRow>> {
  const query = selectMovementRecords(db, filter).select(({ ref }) =>
    selectNickname(ref("movements.officeId"), filter.ownerId).as("officeNickname"),
  );
  const records = await readPageRows(query, ["movedAt", "movements.id"], "desc", pageQuery);
  const rows = records.map((record) => ({
    ...record,
    ...getMovementDates(record),
    movedAt: record.movedAt.toISOString(),
  }));
  return toPage(rows, pageQuery.limit, ({ movedAt, id }) => [movedAt, id]);
}
