import {
  addMonths,
  sumCents,
  type Earnings,
  type EarningsFilter,
  type MonthTotals,
  type OwnerStatistics,
  type PageQuery,
} from "@meumocho/contracts";
import { sql } from "kysely";

import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { BRASILIA_TIME_ZONE } from "../../time/timeZones";
import {
  getCurrentMonth,
  listEarningsRows,
  selectMovements,
  type MovementFilter,
} from "./movements";

const HISTORY_MONTH_COUNT = 6;

/** Includes the offices without a movement, except drafts. */
function listOfficeTotals(
  db: Database,
  filter: MovementFilter & { ownerId: string },
): Promise<Earnings["offices"]> {
  const sums = selectMovements(db, filter)
    .select(({ fn }) => ["officeId", fn.sum<number>("amountCents").as("cents")])
    .groupBy("officeId");
  const query = db
    .selectFrom("offices")
    .leftJoin(sums.as("sums"), "sums.officeId", "offices.id")
    .select(({ fn, lit }) => [
      "id as officeId",
      fn.coalesce("nickname", "title").as("name"),
      fn.coalesce("cents", lit(0)).as("netCents"),
    ])
    .where("ownerId", "=", filter.ownerId)
    .where("status", "<>", "draft")
    .orderBy("netCents", "desc")
    .orderBy("name");
  return (filter.officeId ? query.where("id", "=", filter.officeId) : query).execute();
}

export async function getEarnings(
  { clock, db }: Dependencies,
  ownerId: string,
  query: EarningsFilter & PageQuery,
): Promise<Earnings> {
  const currentMonth = getCurrentMonth(clock.now());
  const { month = currentMonth, officeId } = query;
  const filter = { ownerId, officeId, firstMonth: month, lastMonth: month };
  const page = await listEarningsRows(db, filter, query);

  const firstMonth = addMonths(month, 1 - HISTORY_MONTH_COUNT);
  const sums = await selectMovements(db, { ...filter, firstMonth })
    .select(({ fn }) => [
      sql<string>`to_char(moved_at at time zone ${BRASILIA_TIME_ZONE}, 'YYYY-MM')`.as("month"),
      "kind",
      fn.sum<number>("amountCents").as("cents"),
    ])
    .groupBy(["month", "kind"])
    .execute();

  function getMonthTotals(totalsMonth: string): MonthTotals {
    const monthSums = sums.filter((sum) => sum.month === totalsMonth);
    const grossCents = monthSums.find(({ kind }) => kind === "payment")?.cents ?? 0;
    const netCents = sumCents(monthSums.map(({ cents }) => cents));
    return { month: totalsMonth, grossCents, refundedCents: grossCents - netCents, netCents };
  }

  return {
    ...getMonthTotals(month),
    currentMonth,
    history: Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
      getMonthTotals(addMonths(firstMonth, index)),
    ),
    offices: await listOfficeTotals(db, filter),
    ...page,
  };
}

export async function getCurrentMonthEarnings(
  { clock, db }: Dependencies,
  ownerId: string,
): Promise<OwnerStatistics["earnings"]> {
  const month = getCurrentMonth(clock.now());
  const { netCents } = await selectMovements(db, { ownerId, firstMonth: month, lastMonth: month })
    .select(({ fn, lit }) => fn.coalesce(fn.sum<number>("amountCents"), lit(0)).as("netCents"))
    .executeTakeFirstOrThrow();
  return { month, netCents };
}
