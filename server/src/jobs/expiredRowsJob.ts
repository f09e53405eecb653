import { sql } from "kysely";

import type { PollingJob } from "./types";

const EXPIRING_TABLES = [
  "sessions",
  "deleted_account_sessions",
  "email_codes",
  "security_notices",
  "passkey_challenges",
  "rate_limit_counters",
  "slot_alerts",
];
const BATCH_SIZE = 5_000;

/** Code that depends on an expiry checks `expires_at` itself. The job's ids are table names. */
export const deleteExpiredRowsJob: PollingJob = {
  name: "delete-expired-rows",
  findDueIds: async () => EXPIRING_TABLES.map((tableName) => ({ id: tableName })),
  async process({ clock, db }, tableName) {
    const table = sql.table(tableName);
    // Skipping locked rows rules out a deadlock with a request or with another instance.
    await sql`
      delete from ${table} where ctid = any (array(
        select ctid from ${table} where expires_at <= ${clock.now()}
        limit ${BATCH_SIZE} for update skip locked
      ))`.execute(db);
  },
};
