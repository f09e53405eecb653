import { MAX_UNPAID_CHECKOUTS, type BookingStatusReason } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import { ProblemError } from "../../http/problem";
import { addMilliseconds, DAY_MS, SECOND_MS } from "../../time/durations";

// A hold is unpaid and a cancelled request is refunded in full, so these limits bound how long one
// account can keep slots unavailable at no cost.

const MAX_ABANDONED_CHECKOUTS_PER_DAY = 10;
/** A late payment replaces "hold_expired" with "payment_after_expiry" or "slot_unavailable". */
const ABANDONMENT_REASONS: BookingStatusReason[] = [
  "dentist_cancelled",
  "hold_expired",
  "payment_after_expiry",
  "slot_unavailable",
];

export async function assertBelowUnpaidCheckoutLimit(
  transaction: Transaction,
  dentistId: string,
): Promise<void> {
  const unpaidCheckouts = await transaction
    .selectFrom("bookings")
    .select("paymentId")
    .distinct()
    .where("dentistId", "=", dentistId)
    .where("status", "=", "pending_payment")
    .execute();
  if (unpaidCheckouts.length >= MAX_UNPAID_CHECKOUTS) {
    throw new ProblemError(
      "too_many_unpaid_checkouts",
      `A dentist can have at most ${MAX_UNPAID_CHECKOUTS} unpaid checkouts`,
    );
  }
}

/** A checkout is abandoned if it was not paid in time, or its dentist cancelled an unconfirmed date. */
export async function assertBelowAbandonedCheckoutLimit(
  transaction: Transaction,
  dentistId: string,
  now: Date,
): Promise<void> {
  const oldestCountedCheckout = await transaction
    .selectFrom("payments")
    .select("createdAt")
    .where("dentistId", "=", dentistId)
    .where("createdAt", ">", addMilliseconds(now, -DAY_MS))
    .where("paymentIntentId", "is not", null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("bookings")
          .whereRef("bookings.paymentId", "=", "payments.id")
          .where("confirmedAt", "is", null)
          .where("statusReason", "in", ABANDONMENT_REASONS),
      ),
    )
    .orderBy("createdAt", "desc")
    .offset(MAX_ABANDONED_CHECKOUTS_PER_DAY - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCountedCheckout) return;

  const retryAt = addMilliseconds(oldestCountedCheckout.createdAt, DAY_MS);
  throw new ProblemError(
    "too_many_abandoned_checkouts",
    `A dentist can abandon at most ${MAX_ABANDONED_CHECKOUTS_PER_DAY} checkouts in 24 hours`,
    {
      retryAt: retryAt.toISOString(),
      retryAfterSeconds: Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS),
    },
  );
}
