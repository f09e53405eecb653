// Payments and refunds that this server made and has no row for, as after a restore.
// `operator.unreconciled_payments` lists each until it is dismissed.
import type { Database } from "../../db/database";

/** A dismissed payment stays dismissed when the webhook of its refund arrives. */
export async function reportUnknownPayment(
  db: Database,
  paymentIntentId: string,
  foundAt: Date,
): Promise<void> {
  await db
    .insertInto("unknownProviderRecords")
    .values({ paymentIntentId, problem: "unknown_payment", foundAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function reportUnknownRefund(
  db: Database,
  paymentIntentId: string,
  foundAt: Date,
): Promise<void> {
  await db
    .insertInto("unknownProviderRecords")
    .values({ paymentIntentId, problem: "unknown_refund", foundAt })
    .onConflict((conflict) =>
      conflict.columns(["paymentIntentId", "problem"]).doUpdateSet({ foundAt, dismissedAt: null }),
    )
    .execute();
}

/** Returns false if `paymentIntentId` has no undismissed record. */
export async function dismissUnknownRecords(
  db: Database,
  paymentIntentId: string,
  dismissedAt: Date,
  operatorNote?: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("unknownProviderRecords")
    .set({ dismissedAt, operatorNote })
    .where("paymentIntentId", "=", paymentIntentId)
    .where("dismissedAt", "is", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
