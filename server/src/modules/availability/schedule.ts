import { toSchedule, toStoredSchedule, type Period, type Schedule } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";

/** Bookings in periods that the new schedule closes are kept. */
export async function replaceSchedule(
  { db }: Dependencies,
  ownerId: string,
  officeId: string,
  schedule: Schedule<Period>,
): Promise<Schedule> {
  const storedSchedule = await db
    .updateTable("offices")
    .set(toStoredSchedule(schedule))
    .where("id", "=", officeId)
    .where("ownerId", "=", ownerId)
    .returning(["closedWeeklyPeriods", "closedOnHolidays"])
    .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
  return toSchedule(storedSchedule);
}
