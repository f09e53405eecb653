import type { Transaction } from "../../db/database";
import type { TransactionDependencies } from "../../dependencies";
import { createNotFoundError } from "../../http/problem";
import { applyTransition } from "./applyTransition";
import { hasRescheduleRequest, listBookingRows, type BookingRow } from "./bookingRows";
import { closeRescheduleRequest } from "./rescheduleRequests";
import { isVisibleTo } from "./visibility";

/** Takes the lock of the payment's office, and returns the payment's bookings. */
export async function lockPaymentBookings(
  transaction: Transaction,
  paymentId: string,
): Promise<BookingRow[]> {
  await transaction
    .selectFrom("offices")
    .select("id")
    .where("id", "=", (builder) =>
      builder.selectFrom("payments").select("officeId").where("payments.id", "=", paymentId),
    )
    .forNoKeyUpdate()
    .execute();
  return listBookingRows(transaction, paymentId);
}

/**
 * `lockPaymentBookings`, after timing out and completing the bookings that are due. Requests call
 * it too, so that a deadline binds at its instant whether or not the polling job has run.
 */
export async function applyDueDeadlines(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  paymentId: string,
): Promise<BookingRow[]> {
  const bookings = await lockPaymentBookings(transaction, paymentId);
  const now = dependencies.clock.now();
  const unansweredBookings = bookings.filter(
    ({ status, responseDeadlineAt }) =>
      status === "requested" && responseDeadlineAt !== null && responseDeadlineAt <= now,
  );
  const endedBookings = bookings.filter(
    ({ status, endsAt }) => status === "confirmed" && endsAt <= now,
  );
  const unansweredReschedules = bookings
    .filter(hasRescheduleRequest)
    .filter(({ rescheduleExpiresAt }) => rescheduleExpiresAt <= now);
  if ([...unansweredBookings, ...endedBookings, ...unansweredReschedules].length === 0) {
    return bookings;
  }

  for (const booking of unansweredReschedules) {
    await closeRescheduleRequest(dependencies, transaction, booking, "reschedule_timed_out");
  }
  await applyTransition(dependencies, transaction, unansweredBookings, "response_timeout");
  await applyTransition(dependencies, transaction, endedBookings, "completed");
  return listBookingRows(transaction, paymentId);
}

/** Locks a booking of which the user is the dentist or the owner, with its deadlines applied. */
export async function lockOwnBooking(
  dependencies: TransactionDependencies,
  transaction: Transaction,
  userId: string,
  bookingId: string,
): Promise<BookingRow> {
  const reference = await transaction
    .selectFrom("bookings")
    .select("paymentId")
    .where("id", "=", bookingId)
    .where(isVisibleTo(userId))
    .executeTakeFirst();
  const bookings = reference
    ? await applyDueDeadlines(dependencies, transaction, reference.paymentId)
    : [];
  const booking = bookings.find(({ id }) => id === bookingId);
  if (!booking) throw createNotFoundError("booking", bookingId);
  return booking;
}
