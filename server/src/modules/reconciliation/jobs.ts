import { expressionBuilder, type Expression, type SqlBool } from "kysely";

import { isDatabaseUnavailableError } from "../../db/errors";
import type { DB } from "../../db/schema";
import type { Dependencies } from "../../dependencies";
import type { PollingJob } from "../../jobs/types";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { runWithPollLease } from "../payments/pollLease";
import { reconcilePayment } from "./reconcilePayment";
import { expireHeldBookings } from "./recordPayment";

const builder = expressionBuilder<DB, "payments">();

const isPending = builder("payments.status", "=", "pending");

const hasHeldBooking = builder.exists(
  builder
    .selectFrom("bookings")
    .whereRef("bookings.paymentId", "=", "payments.id")
    .where("bookings.status", "=", "pending_payment"),
);

const hasRefundInProgress = builder.exists(
  builder
    .selectFrom("refunds")
    .whereRef("refunds.paymentId", "=", "payments.id")
    .where("refunds.status", "in", ["owed", "pending"]),
);

async function expireHold(dependencies: Dependencies, paymentId: string): Promise<void> {
  try {
    // If the payment succeeded just before `expiresAt`, this moves its bookings to "requested".
    await reconcilePayment(dependencies, paymentId);
  } catch (error) {
    // The provider may have answered "succeeded", so the next run must read the payment again.
    if (isDatabaseUnavailableError(error)) throw error;
    // The hold ends even if the provider is unreachable. A payment found later is refunded.
    dependencies.logger.error({ error, paymentId }, "hold expires without reconciliation");
  }
  await dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockPaymentBookings(transaction, paymentId);
    await expireHeldBookings(dependencies, transaction, bookings);
  });
}

export const holdExpiryJob: PollingJob = {
  name: "hold-expiry",
  // High, because during a provider outage each hold waits for a timeout before it is released.
  concurrency: 50,
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("payments")
      .select("id")
      .where(hasHeldBooking)
      .where("expiresAt", "<=", clock.now())
      .execute(),
  process: (dependencies, paymentId) =>
    runWithPollLease(dependencies, paymentId, hasHeldBooking, () =>
      expireHold(dependencies, paymentId),
    ),
};

function isPollDue(now: Date): Expression<SqlBool> {
  return builder("payments.nextPollAt", "<=", now);
}

function createReconciliationJob(name: string, filter: Expression<SqlBool>): PollingJob {
  return {
    name,
    findDueIds: ({ clock, db }) =>
      db
        .selectFrom("payments")
        .select("id")
        .where(isPollDue(clock.now()))
        .where(filter)
        .orderBy("nextPollAt")
        .execute(),
    process: (dependencies, paymentId) =>
      runWithPollLease(dependencies, paymentId, isPollDue(dependencies.clock.now()), () =>
        reconcilePayment(dependencies, paymentId),
      ),
  };
}

/** Each job has its own timer and concurrency, so a backlog in one does not delay the others. */
export const reconciliationJobs = [
  createReconciliationJob("refund-reconciliation", hasRefundInProgress),
  createReconciliationJob("open-payment-reconciliation", isPending),
  createReconciliationJob(
    "closed-payment-reconciliation",
    builder.not(isPending.or(hasRefundInProgress)),
  ),
];
