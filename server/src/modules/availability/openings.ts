import {
  BASE_PERIODS,
  getBasePeriods,
  type CalendarDay,
  type OpeningChangeBody,
  type Openings,
  type OpeningsBody,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { lockOwnOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { listCalendarDays } from "./calendarDays";
import { assertDatesInRange, toBaseDays } from "./dayLists";

/** Replaces the openings of the dates in `days`. A booking in a period that closes again is kept. */
async function writeOpenings(
  transaction: Transaction,
  officeId: string,
  days: Openings["days"],
): Promise<void> {
  const dates = days.map((day) => day.date);
  await transaction
    .deleteFrom("openings")
    .where("officeId", "=", officeId)
    .where("date", "in", dates)
    .execute();

  const rows = days.filter((day) => day.periods.length > 0).map((day) => ({ ...day, officeId }));
  if (rows.length > 0) await transaction.insertInto("openings").values(rows).execute();
}

export function replaceOpenings(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  { days }: OpeningsBody,
): Promise<Openings> {
  return db.transaction().execute(async (transaction) => {
    const office = await lockOwnOffice(transaction, ownerId, officeId);
    if (days.length === 0) return { days: [] };
    assertDatesInRange(days, office, clock.now());

    const openedDays = toBaseDays(days);
    await writeOpenings(transaction, officeId, openedDays);
    return { days: openedDays };
  });
}

/** Writes only `periods`, so it keeps another phone's changes to the others. Returns the changed day. */
export async function changeOpening(
  { clock, db }: Dependencies,
  ownerId: string,
  officeId: string,
  { date, periods, isOpen }: OpeningChangeBody,
): Promise<CalendarDay[]> {
  await db.transaction().execute(async (transaction) => {
    const office = await lockOwnOffice(transaction, ownerId, officeId);
    assertDatesInRange([{ date }], office, clock.now(), () => "date");

    const opening = await transaction
      .selectFrom("openings")
      .select("periods")
      .where("officeId", "=", officeId)
      .where("date", "=", date)
      .executeTakeFirst();
    const changedPeriods = periods.flatMap(getBasePeriods);
    const openPeriods = BASE_PERIODS.filter((period) =>
      changedPeriods.includes(period) ? isOpen : opening?.periods.includes(period),
    );
    await writeOpenings(transaction, officeId, [{ date, periods: openPeriods }]);
  });
  return listCalendarDays(db, officeId, [date]);
}
