import {
  ACTIVE_BOOKING_STATUSES,
  listUnmetPublishChecks,
  PERIODS,
  type OwnOffice,
  type PayoutAccountStatus,
  type PeriodPrice,
} from "@meumocho/contracts";
import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Database } from "../../db/database";
import type { OfficeRow } from "../../db/locks";
import type { DB } from "../../db/schema";
import { isOpenOnSomeDate } from "../availability/availableSlots";
import { getAverageRating } from "./averageRating";

export interface ExtendedOfficeRow extends OfficeRow {
  payoutAccountStatus: PayoutAccountStatus | null;
  photoCount: number;
  prices: PeriodPrice[];
  /** Among the periods that are open on some date. */
  lowestPriceCents: number | null;
}

/** Offices with their prices and the other inputs of the publish checks. */
export function selectOffices(
  db: Database,
  now: Date,
): SelectQueryBuilder<DB, "offices" | "users", ExtendedOfficeRow> {
  return db
    .selectFrom("offices")
    .innerJoin("users", "users.id", "offices.ownerId")
    .selectAll("offices")
    .select(({ selectFrom }) => [
      "users.payoutAccountStatus",
      sql<number>`(select count(*) from media where office_id = offices.id and kind = 'photo')`.as(
        "photoCount",
      ),
      jsonArrayFrom(
        selectFrom("periodPrices")
          .select(["period", "priceCents"])
          .whereRef("officeId", "=", "offices.id")
          .orderBy(sql`array_position(${PERIODS}::text[], period)`),
      ).as("prices"),
      selectFrom("periodPrices as prices")
        .select(({ fn }) => fn.min("priceCents").as("priceCents"))
        .whereRef("prices.officeId", "=", "offices.id")
        .where(isOpenOnSomeDate(now))
        .as("lowestPriceCents"),
    ]);
}

/** A condition on the enclosing query's `offices` row. While it holds, the address cannot change. */
export function hasActiveFutureBookings(now: Date): Expression<SqlBool> {
  const { exists, selectFrom } = expressionBuilder<DB, "offices">();
  return exists(
    selectFrom("bookings")
      .whereRef("bookings.officeId", "=", "offices.id")
      .where("bookings.status", "in", ACTIVE_BOOKING_STATUSES)
      .where("bookings.endsAt", ">", now),
  );
}

type ComputedFields = Pick<
  OwnOffice,
  "createdAt" | "isBookable" | "isSuspended" | "ratingAvg" | "unmetPublishChecks"
>;

export function computeOfficeFields(row: ExtendedOfficeRow): ComputedFields {
  const payoutVerified = row.payoutAccountStatus === "verified";
  const priceCount = row.prices.length;
  return {
    createdAt: row.createdAt.toISOString(),
    isBookable: row.status === "published" && payoutVerified && row.lowestPriceCents !== null,
    isSuspended: row.suspendedAt !== null,
    ratingAvg: getAverageRating(row),
    unmetPublishChecks: listUnmetPublishChecks({ ...row, priceCount, payoutVerified }),
  };
}
