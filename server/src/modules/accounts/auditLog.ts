import { sql, type RawBuilder } from "kysely";

import type { Database, Transaction } from "../../db/database";

/** Matches the audit rows whose `arguments` name the user, or a booking, office, review or report of theirs. */
function concernsUser(userId: string): RawBuilder<boolean> {
  return sql`subject_id in (
    select ${userId}::uuid
    union all select id from bookings where dentist_id = ${userId} or owner_id = ${userId}
    union all select id from offices where owner_id = ${userId}
    union all select id from reviews where author_id = ${userId}
    union all select id from reports where reporter_id = ${userId}
  )`;
}

/** The commands that named the user. Without `reason`, which can describe another user. */
export function listOperatorActions(db: Database, userId: string): Promise<object[]> {
  return db
    .selectFrom("auditLog")
    .select(["command", "arguments", "createdAt"])
    .where("subjectId", "=", userId)
    .orderBy("id")
    .execute();
}

/** Keeps each row's command, ids, amount and time. */
export async function anonymizeAuditLog(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable("auditLog")
    .set({ arguments: sql`arguments - 'email'`, reason: null })
    .where(concernsUser(userId))
    .execute();
}
