import type { Database } from "../../db/database";

/** The elements of `dates` on which a period of the office is blocked, held or booked. */
export async function listOccupiedDates(
  db: Database,
  officeId: string,
  dates: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom("slotOccupancies")
    .select("date")
    .distinct()
    .where("officeId", "=", officeId)
    .where("date", "=", ({ fn, val }) => fn.any(val(dates)))
    .orderBy("date")
    .execute();
  return rows.map(({ date }) => date);
}
