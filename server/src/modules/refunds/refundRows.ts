import type { Selectable } from "kysely";

import type { Database } from "../../db/database";
import type { Refunds } from "../../db/schema";

export type RefundRow = Selectable<Refunds>;

export function listRefundRows(db: Database, paymentId: string): Promise<RefundRow[]> {
  return db
    .selectFrom("refunds")
    .selectAll()
    .where("paymentId", "=", paymentId)
    .orderBy("sequenceNumber")
    .execute();
}
