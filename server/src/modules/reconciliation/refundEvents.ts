import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotification } from "../notifications/createNotification";
import type { PaymentRow } from "../payments/paymentRows";

export interface RefundAmount {
  bookingId: string;
  amountCents: number;
  operatorNote?: string;
}

/** Adds a refund's outcome to each booking's timeline, and notifies the dentist once. */
export async function recordRefundEvents(
  dependencies: Dependencies,
  transaction: Transaction,
  payment: PaymentRow,
  type: "refund_succeeded" | "refund_failed" | "refund_settled_manually",
  amounts: RefundAmount[],
): Promise<void> {
  const [firstAmount] = amounts;
  if (!firstAmount) return;

  const createdAt = dependencies.clock.now();
  await transaction
    .insertInto("bookingEvents")
    .values(amounts.map((amount) => ({ ...amount, type, createdAt })))
    .execute();
  await createNotification(dependencies, transaction, {
    type: type === "refund_failed" ? "refund_needs_attention" : "refund_succeeded",
    userId: payment.dentistId,
    bookingId: firstAmount.bookingId,
    bookingCount: amounts.length,
  });
}
