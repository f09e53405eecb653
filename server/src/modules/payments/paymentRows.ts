import type { Selectable } from "kysely";

import type { Database } from "../../db/database";
import type { Payments } from "../../db/schema";

export type PaymentRow = Selectable<Payments>;

export function getPaymentRow(db: Database, paymentId: string): Promise<PaymentRow> {
  return db
    .selectFrom("payments")
    .selectAll()
    .where("id", "=", paymentId)
    .executeTakeFirstOrThrow();
}

export async function markPaymentPaid(
  db: Database,
  paymentId: string,
  paidAt: Date,
): Promise<void> {
  await db
    .updateTable("payments")
    .set({ status: "succeeded", paidAt })
    .where("id", "=", paymentId)
    .execute();
}

/** Stores the outcome of a successful read of the provider. */
export async function recordPollSuccess(
  db: Database,
  paymentId: string,
  outcome: Pick<PaymentRow, "status" | "nextPollAt">,
): Promise<void> {
  await db
    .updateTable("payments")
    .set({ ...outcome, pollFailureCount: 0 })
    .where("id", "=", paymentId)
    .execute();
}

export async function recordPollFailure(
  db: Database,
  payment: PaymentRow,
  nextPollAt: Date,
): Promise<void> {
  await db
    .updateTable("payments")
    .set({ pollFailureCount: payment.pollFailureCount + 1, nextPollAt })
    .where("id", "=", payment.id)
    .execute();
}

/** Makes the payment due for reconciliation at `nextPollAt`, which cancels it or sends its refunds. */
export async function schedulePaymentPoll(
  db: Database,
  paymentId: string,
  nextPollAt: Date,
): Promise<void> {
  await db.updateTable("payments").set({ nextPollAt }).where("id", "=", paymentId).execute();
}
