import { sumCents } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createBookingNotification } from "../notifications/createBookingNotification";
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
  if (amounts.length === 0) return;

  const createdAt = dependencies.clock.now();
  await transaction
    .insertInto("bookingEvents")
    .values(amounts.map((amount) => ({ ...amount, type, createdAt })))
    .execute();
  await createBookingNotification(dependencies, transaction, {
    type: type === "refund_failed" ? "refund_needs_attention" : "refund_succeeded",
    userId: payment.dentistId,
    bookingIds: amounts.map((amount) => amount.bookingId),
    amountCents: sumCents(amounts.map((amount) => amount.amountCents)),
  });
}
