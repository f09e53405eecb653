import { HOLD_MINUTES } from "@meumocho/contracts";
import type { Insertable } from "kysely";

import type { Transaction } from "../../db/database";
import type { Payments } from "../../db/schema";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../../time/durations";
import type { PaymentRow } from "./paymentRows";

/** Longer than the provider timeout, so that polling does not overlap the request's own call. */
const FIRST_POLL_DELAY_MS = 15 * SECOND_MS;

/** Inserts a pending payment whose hold starts at `createdAt`. */
export function insertPayment(
  transaction: Transaction,
  payment: Omit<Insertable<Payments>, "expiresAt" | "nextPollAt">,
): Promise<PaymentRow> {
  return transaction
    .insertInto("payments")
    .values({
      ...payment,
      expiresAt: addMilliseconds(payment.createdAt, HOLD_MINUTES[payment.method] * MINUTE_MS),
      nextPollAt: addMilliseconds(payment.createdAt, FIRST_POLL_DELAY_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
