import {
  compareSlots,
  MAX_SLOT_ALERTS_PER_USER,
  type Page,
  type Slot,
  type SlotAlert,
} from "@meumocho/contracts";
import type { SelectQueryBuilder } from "kysely";

import type { Database } from "../../db/database";
import { lockUser } from "../../db/locks";
import type { DB } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, createValidationError, ProblemError } from "../../http/problem";
import { toInstant } from "../../time/timeZones";
import { DEFAULT_TIME_ZONE, getBookingWindow } from "../availability/bookingWindow";
import { IS_ACCEPTING_SLOT_ALERTS } from "../officeAccess/bookingConditions";
import { assertRowQuota } from "../rateLimits/rowQuota";

/** The alerts that the user can list and remove. Only these count toward the limit. */
function selectActiveAlerts(
  db: Database,
  userId: string,
  now: Date,
): SelectQueryBuilder<DB, "slotAlerts" | "offices", object> {
  return db
    .selectFrom("slotAlerts")
    .innerJoin("offices", "offices.id", "slotAlerts.officeId")
    .where("userId", "=", userId)
    .where("expiresAt", ">", now)
    .where("offices.suspendedAt", "is", null);
}

/**
 * Accepts a slot that is already bookable, because the caller's calendar can be stale: the job then
 * notifies. A user block is not checked here, so that the response does not reveal one.
 */
export function createSlotAlert(
  { clock, db }: Dependencies,
  userId: string,
  officeId: string,
  { date, period }: Slot,
): Promise<SlotAlert> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const office = await transaction
      .selectFrom("offices")
      .innerJoin("users as owners", "owners.id", "offices.ownerId")
      .select(["ownerId", "title", "timeZone"])
      .where("offices.id", "=", officeId)
      .where(IS_ACCEPTING_SLOT_ALERTS)
      .executeTakeFirstOrThrow(() => createNotFoundError("office", officeId));
    if (office.ownerId === userId) {
      throw new ProblemError("own_office", `Office ${officeId} belongs to the caller`);
    }

    const now = clock.now();
    const timeZone = office.timeZone ?? DEFAULT_TIME_ZONE;
    const { firstDate, lastDate } = getBookingWindow(now, timeZone);
    if (date < firstDate || date > lastDate) {
      throw createValidationError([{ field: "date", code: "date_out_of_range" }]);
    }

    const expiresAt = toInstant(date, "00:00", timeZone);
    const { id } = await transaction
      .insertInto("slotAlerts")
      .values({ userId, officeId, date, period, createdAt: now, expiresAt })
      .onConflict((conflict) =>
        conflict.columns(["userId", "officeId", "date", "period"]).doUpdateSet({ expiresAt }),
      )
      .returning("id")
      .executeTakeFirstOrThrow();
    const activeAlerts = selectActiveAlerts(transaction, userId, now);
    await assertRowQuota(activeAlerts, MAX_SLOT_ALERTS_PER_USER, "slot_alert_limit_reached");
    return { id, officeId, officeTitle: office.title, date, period };
  });
}

export async function listSlotAlerts(
  { clock, db }: Dependencies,
  userId: string,
): Promise<Page<SlotAlert>> {
  const alerts = await selectActiveAlerts(db, userId, clock.now())
    .select(["slotAlerts.id", "officeId", "title as officeTitle", "date", "period"])
    .orderBy("officeId")
    .execute();
  return { items: alerts.toSorted(compareSlots), nextCursor: null };
}

export async function deleteSlotAlert(
  { db }: Dependencies,
  userId: string,
  alertId: string,
): Promise<void> {
  await db
    .deleteFrom("slotAlerts")
    .where("id", "=", alertId)
    .where("userId", "=", userId)
    .execute();
}
