import type { PollingJob } from "../../jobs/types";
import { applyDueDeadlines } from "./bookingLock";

/** Times out unanswered requests and reschedules, and completes bookings whose last slot has ended. */
export const bookingDeadlineJob: PollingJob = {
  name: "booking-deadlines",
  findDueIds: ({ clock, db }) =>
    db
      .selectFrom("bookings")
      .select("paymentId as id")
      .distinct()
      .where((builder) =>
        builder.or([
          builder("status", "=", "requested").and("responseDeadlineAt", "<=", clock.now()),
          builder("rescheduleExpiresAt", "<=", clock.now()),
          builder("status", "=", "confirmed").and("endsAt", "<=", clock.now()),
        ]),
      )
      .execute(),
  async process(dependencies, paymentId) {
    await dependencies.db
      .transaction()
      .execute((transaction) => applyDueDeadlines(dependencies, transaction, paymentId));
  },
};
