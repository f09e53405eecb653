import { expressionBuilder } from "kysely";

import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema";

const builder = expressionBuilder<DB, "payments">();
const hasUnsettledRefund = builder.exists(
  builder
    .selectFrom("refunds")
    .select("refunds.id")
    .whereRef("refunds.paymentId", "=", "payments.id")
    .where("refunds.status", "in", ["owed", "manual_action_required", "pending"]),
);

/** Copies a deleted dentist's `email` to each payment that has an unsettled refund. */
export async function saveRefundContact(
  transaction: Transaction,
  dentist: { id: string; email: string },
): Promise<void> {
  await transaction
    .updateTable("payments")
    .set({ refundContactEmail: dentist.email })
    .where("id", "in", ({ selectFrom }) =>
      selectFrom("bookings").select("paymentId").where("bookings.dentistId", "=", dentist.id),
    )
    .where(hasUnsettledRefund)
    .execute();
}

export async function eraseUnusedRefundContact(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  await transaction
    .updateTable("payments")
    .set({ refundContactEmail: null })
    .where("id", "=", paymentId)
    .where("refundContactEmail", "is not", null)
    .where(builder.not(hasUnsettledRefund))
    .execute();
}

/** A provider can put the name of the payer or of the payee in `pixCode` and `checkoutUrl`. */
export async function anonymizePayments(transaction: Transaction, userId: string): Promise<void> {
  const paymentIds = transaction
    .selectFrom("bookings")
    .select("paymentId")
    .where(({ or }) => or({ dentistId: userId, ownerId: userId }));
  await transaction
    .updateTable("payments")
    .set({ pixCode: null, checkoutUrl: null })
    .where("id", "in", paymentIds)
    .execute();
}
