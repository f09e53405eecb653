import { sql } from "kysely";

import type { Database } from "../../db/database";
import { lockOffice } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import type { PollingJob } from "../../jobs/types";
import { selectAvailableDates } from "../availability/availableSlots";
import { createNotification } from "../notifications/createNotification";
import { IS_ACCEPTING_BOOKINGS } from "../officeAccess/bookingConditions";
import { hasBlockWithOwner } from "../officeAccess/blockConditions";

/** Bounds the cost of one poll. With more alerts than this, a full scan takes several polls. */
const BATCH_SIZE = 500;

/** The last alert of this instance's previous batch. Undefined restarts the scan. */
let scanCursor: { expiresAt: Date; id: string } | undefined;

async function readNextBatch({ clock, db }: Dependencies): Promise<{ id: string; date: string }[]> {
  // In `expiresAt` order a batch has few distinct dates, each of which is evaluated for every alert.
  let query = db
    .selectFrom("slotAlerts")
    .select(["id", "date", "expiresAt"])
    .where("expiresAt", ">", clock.now())
    .orderBy("expiresAt")
    .orderBy("id")
    .limit(BATCH_SIZE);
  if (scanCursor) {
    const { expiresAt, id } = scanCursor;
    query = query.where(sql<boolean>`(expires_at, id) > (${expiresAt}, ${id})`);
  }
  const alerts = await query.execute();
  scanCursor = alerts.length === BATCH_SIZE ? alerts.at(-1) : undefined;
  return alerts;
}

/** The elements of `alerts` whose dentist could book the slot now. */
async function filterBookableAlerts(
  db: Database,
  alerts: { id: string; date: string }[],
): Promise<{ id: string }[]> {
  if (alerts.length === 0) return [];
  const dates = [...new Set(alerts.map((alert) => alert.date))];
  const { rows } = await sql<{ id: string }>`
    select alerts.id
    from slot_alerts as alerts
    join users as dentists on dentists.id = alerts.user_id
    join offices on offices.id = alerts.office_id
    join users as owners on owners.id = offices.owner_id
    join period_prices as prices on prices.office_id = offices.id and prices.period = alerts.period
    where alerts.id = any (${alerts.map((alert) => alert.id)}::uuid[])
      and 'dentist' = any (dentists.roles) and dentists.suspended_at is null
      and ${IS_ACCEPTING_BOOKINGS}
      and alerts.date in ${selectAvailableDates(dates)}
      and not ${hasBlockWithOwner(sql.ref("dentists.id"))}`.execute(db);
  return rows;
}

function sendAlert(dependencies: Dependencies, alertId: string): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const alert = await transaction
      .selectFrom("slotAlerts")
      .selectAll()
      .where("id", "=", alertId)
      .executeTakeFirst();
    if (!alert) return;

    const office = await lockOffice(transaction, alert.officeId);
    const [bookableAlert] = await filterBookableAlerts(transaction, [alert]);
    if (!bookableAlert) return;

    // The alert can be deleted concurrently, because its deletion does not take the office lock.
    const { numDeletedRows } = await transaction
      .deleteFrom("slotAlerts")
      .where("id", "=", alertId)
      .executeTakeFirst();
    if (numDeletedRows === 0n) return;

    await createNotification(dependencies, transaction, {
      type: "slot_available",
      userId: alert.userId,
      officeId: office.id,
      officeTitle: office.title,
      slots: [{ date: alert.date, period: alert.period }],
    });
  });
}

/** Polls availability, so that the code that releases a slot has no dependency on alerts. */
export const slotAlertJob: PollingJob = {
  name: "send-slot-alerts",
  findDueIds: async (dependencies) =>
    filterBookableAlerts(dependencies.db, await readNextBatch(dependencies)),
  process: sendAlert,
};
