import { PERIODS, type PeriodPrice } from "@meumocho/contracts";
import { sql } from "kysely";

import type { Dependencies } from "../../dependencies";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { getOwnOffice } from "../officeAccess/officeLookups";

const MIN_OTHER_OWNER_COUNT = 5;

/** Over the published offices of other verified owners in the city of `officeId`. */
export async function listMedianPrices(
  { db }: Dependencies,
  ownerId: string,
  officeId: string,
): Promise<PeriodPrice[]> {
  const { cityCode } = await getOwnOffice(db, ownerId, officeId);
  if (cityCode === null) return [];

  const medianCents = sql`percentile_cont(0.5) within group (order by price_cents)`;
  // Both tables have an index on `cityCode`, so both are filtered by it.
  return db
    .selectFrom("offices")
    .innerJoin("users as owners", "owners.id", "offices.ownerId")
    .innerJoin("periodPrices", "periodPrices.officeId", "offices.id")
    .select(["period", sql<number>`ceil(${medianCents})::integer`.as("priceCents")])
    .where("offices.cityCode", "=", cityCode)
    .where("periodPrices.cityCode", "=", cityCode)
    .where(IS_ACCEPTING_BOOKINGS)
    .where("ownerId", "<>", ownerId)
    .groupBy("period")
    .having(({ fn }) => fn.count("ownerId").distinct(), ">=", MIN_OTHER_OWNER_COUNT)
    .orderBy(sql`array_position(${PERIODS}::text[], period)`)
    .execute();
}
