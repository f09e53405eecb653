import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { applyTransition } from "./applyTransition";
import { applyDueDeadlines, lockOwnBooking } from "./bookingLock";
import { listBookingRows, type BookingRow } from "./bookingRows";
import { isVisibleTo } from "./visibility";

type Answer = "owner_accepted" | "owner_declined";

async function answerRequests(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  bookings: BookingRow[],
  answer: Answer,
): Promise<void> {
  if (bookings.some((booking) => booking.ownerId !== userId)) {
    throw new ProblemError("wrong_party", "Only the office's owner can answer a request");
  }
  const requests = bookings.filter((booking) => booking.status === "requested");
  if (requests.length === 0) {
    throw new ProblemError("invalid_transition", `Event "${answer}" requires status "requested"`);
  }
  await applyTransition(dependencies, transaction, requests, answer);
}

export function answerBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  answer: Answer,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    await answerRequests(dependencies, transaction, userId, [booking], answer);
  });
}

/** A series has the id of its payment. */
export function answerSeries(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  answer: Answer,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom("bookings")
      .select("id")
      .where("paymentId", "=", seriesId)
      .where(isVisibleTo(userId))
      .executeTakeFirstOrThrow(() => createNotFoundError("series", seriesId));
    const bookings = await applyDueDeadlines(dependencies, transaction, seriesId);
    await answerRequests(dependencies, transaction, userId, bookings, answer);
  });
}

export function cancelBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  expectedRefundCents: number | undefined,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    // The amount of an unpaid series is fixed at the provider, so it is cancelled as a whole.
    const bookings =
      booking.status === "pending_payment"
        ? await listBookingRows(transaction, booking.paymentId)
        : [booking];
    const event = booking.dentistId === userId ? "dentist_cancelled" : "owner_cancelled";

    const { refundCents } = await applyTransition(dependencies, transaction, bookings, event);
    // Throwing rolls the cancellation back.
    if (expectedRefundCents !== undefined && expectedRefundCents !== refundCents) {
      throw new ProblemError(
        "refund_changed",
        `expectedRefundCents is ${expectedRefundCents}, but the refund is now ${refundCents}`,
      );
    }
  });
}
