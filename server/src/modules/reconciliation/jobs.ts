import { isDatabaseUnavailableError } from "../../db/errors";
import type { PollingJob } from "../../jobs/types";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { reconcilePayment } from "./reconcilePayment";
import { expireHeldBookings } from "./recordPayment";

export const holdExpiryJob: PollingJob = {
  name: "hold-expiry",
  // If the provider hangs, each hold waits for its timeout, and the slots stay held meanwhile.
  concurrency: 50,
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("bookings")
      .innerJoin("payments", "payments.id", "bookings.paymentId")
      .select("payments.id")
      .distinct()
      .where("bookings.status", "=", "pending_payment")
      .where("payments.expiresAt", "<=", clock.now())
      .execute(),
  async process(dependencies, paymentId) {
    try {
      // A payment that succeeded at the last second makes its bookings requested here.
      await reconcilePayment(dependencies, paymentId);
    } catch (error) {
      // The provider may have answered "succeeded", so the next run must ask again.
      if (isDatabaseUnavailableError(error)) throw error;
      // The hold ends even if the provider is unreachable. Money found later is refunded.
      dependencies.logger.error({ error, paymentId }, "hold expires without reconciliation");
    }
    await dependencies.db.transaction().execute(async (transaction) => {
      const bookings = await lockPaymentBookings(transaction, paymentId);
      await expireHeldBookings(dependencies, transaction, bookings);
    });
  },
};

export const paymentReconciliationJob: PollingJob = {
  name: "payment-reconciliation",
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("payments")
      .select("id")
      .where("nextPollAt", "<=", clock.now())
      .orderBy("nextPollAt")
      .execute(),
  process: reconcilePayment,
};
