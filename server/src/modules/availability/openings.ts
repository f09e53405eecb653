import type { Openings, OpeningsBody } from "@meumocho/contracts";

import { lockOwnOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { assertDatesInRange, toBaseDays } from "./dayLists";

/** Replaces the openings of the dates in `days`. A booking in a period that closes again is kept. */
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

    const dates = days.map((day) => day.date);
    await transaction
      .deleteFrom("openings")
      .where("officeId", "=", officeId)
      .where("date", "in", dates)
      .execute();

    const openedDays = toBaseDays(days);
    const rows = openedDays
      .filter((day) => day.periods.length > 0)
      .map((day) => ({ ...day, officeId }));
    if (rows.length > 0) await transaction.insertInto("openings").values(rows).execute();
    return { days: openedDays };
  });
}
