import type { PollingJob } from "../../jobs/types";
import { lockPaymentBookings } from "../bookings/bookingLock";
import { reconcilePayment } from "./reconcilePayment";
import { expireHeldBookings } from "./recordPayment";

export const holdExpiryJob: PollingJob = {
  name: "hold-expiry",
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
    } finally {
      // The hold ends even if the provider is unreachable. Money found later is refunded.
      await dependencies.db.transaction().execute(async (transaction) => {
        await expireHeldBookings(
          dependencies,
          transaction,
          await lockPaymentBookings(transaction, paymentId),
        );
      });
    }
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
