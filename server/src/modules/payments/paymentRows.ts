import type { Selectable } from "kysely";

import type { Database } from "../../db/database";
import type { Payments, Refunds } from "../../db/schema";

export type PaymentRow = Selectable<Payments>;
export type RefundRow = Selectable<Refunds>;

export function getPaymentRow(db: Database, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("id", "=", paymentId)
    .executeTakeFirstOrThrow();
}

export function listRefundRows(db: Database, paymentId: string): Promise<RefundRow[]> {
  return db
    .selectFrom("refunds")
    .selectAll()
    .where("paymentId", "=", paymentId)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** Makes the reconciliation job take the payment up, to cancel it or to send its refunds. */
export async function schedulePaymentPoll(
  db: Database,
  paymentId: string,
  nextPollAt: Date,
): Promise<void> {
  await db.updateTable("payments").set({ nextPollAt }).where("id", "=", paymentId).execute();
}
