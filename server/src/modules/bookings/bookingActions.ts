import type { CancellationBody, DeclineBody } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { blockSlotsOnRelease } from "../availability/occupancies";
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
  { blockSlots }: DeclineBody,
): Promise<void> {
  if (bookings.some((booking) => booking.ownerId !== userId)) {
    throw new ProblemError("wrong_party", "Only the office's owner can answer a request");
  }
  const requests = bookings.filter((booking) => booking.status === "requested");
  if (requests.length === 0) {
    throw new ProblemError("invalid_transition", `Event "${answer}" requires status "requested"`);
  }
  if (blockSlots) {
    await blockSlotsOnRelease(
      transaction,
      requests.map(({ id }) => id),
    );
  }
  await applyTransition(dependencies, transaction, requests, answer);
}

export function answerBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  answer: Answer,
  body: DeclineBody = {},
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    await answerRequests(dependencies, transaction, userId, [booking], answer, body);
  });
}

/** A series has the id of its payment. */
export function answerSeries(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  answer: Answer,
  body: DeclineBody = {},
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom("bookings")
      .select("id")
      .where("paymentId", "=", seriesId)
      .where(isVisibleTo(userId))
      .executeTakeFirstOrThrow(() => createNotFoundError("series", seriesId));
    const bookings = await applyDueDeadlines(dependencies, transaction, seriesId);
    await answerRequests(dependencies, transaction, userId, bookings, answer, body);
  });
}

export function cancelBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  { expectedRefundCents, blockSlots }: CancellationBody,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    // The amount of an unpaid series is fixed at the provider, so it is cancelled as a whole.
    const bookings =
      booking.status === "pending_payment"
        ? await listBookingRows(transaction, booking.paymentId)
        : [booking];
    const event = booking.dentistId === userId ? "dentist_cancelled" : "owner_cancelled";
    if (blockSlots && event === "owner_cancelled") {
      await blockSlotsOnRelease(transaction, [booking.id]);
    }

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
