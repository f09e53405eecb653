import {
  ACTIVE_BOOKING_STATUSES,
  excludeSlots,
  type CancellationBody,
  type DeclineBody,
  type Slot,
} from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { createNotFoundError, ProblemError } from "../../http/problem";
import { blockSlotsOnRelease } from "../availability/occupancies";
import { applyTransition } from "./applyTransition";
import { applyDueDeadlines, lockOwnBooking } from "./bookingLock";
import { listBookingRows, listBookingSlots, type BookingRow } from "./bookingRows";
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

/** `lockOwnBooking` for a series, which has the id of its payment. */
async function lockOwnSeries(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  seriesId: string,
): Promise<BookingRow[]> {
  await transaction
    .selectFrom("bookings")
    .select("id")
    .where("paymentId", "=", seriesId)
    .where(isVisibleTo(userId))
    .executeTakeFirstOrThrow(() => createNotFoundError("series", seriesId));
  return applyDueDeadlines(dependencies, transaction, seriesId);
}

export function answerSeries(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  answer: Answer,
  body: DeclineBody = {},
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockOwnSeries(dependencies, transaction, userId, seriesId);
    await answerRequests(dependencies, transaction, userId, bookings, answer, body);
  });
}

/** Call it inside the transaction, so that throwing rolls the cancellation back. */
function assertExpectedRefund(refundCents: number, expectedRefundCents: number | undefined): void {
  if (expectedRefundCents !== undefined && expectedRefundCents !== refundCents) {
    throw new ProblemError(
      "refund_changed",
      `expectedRefundCents is ${expectedRefundCents}, but the refund is now ${refundCents}`,
    );
  }
}

/** `expectedSlots` can have more slots than `bookings`, such as a series' date that has started. */
async function assertExpectedSlots(
  transaction: Transaction,
  bookings: BookingRow[],
  expectedSlots: Slot[] | undefined,
): Promise<void> {
  if (!expectedSlots) return;
  for (const { id } of bookings) {
    const slots = await listBookingSlots(transaction, id);
    if (excludeSlots(slots, expectedSlots).length > 0) {
      throw new ProblemError("booking_changed", `Booking ${id} has a slot outside expectedSlots`);
    }
  }
}

export function cancelBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  { expectedRefundCents, expectedSlots, blockSlots }: CancellationBody,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const booking = await lockOwnBooking(dependencies, transaction, userId, bookingId);
    await assertExpectedSlots(transaction, [booking], expectedSlots);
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
    assertExpectedRefund(refundCents, expectedRefundCents);
  });
}

/** Ends every active booking that has not started. The owner declines the unanswered ones. */
export function cancelSeries(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  { expectedRefundCents, expectedSlots, blockSlots }: CancellationBody,
): Promise<void> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const bookings = await lockOwnSeries(dependencies, transaction, userId, seriesId);
    const now = dependencies.clock.now();
    const remainingBookings = bookings.filter(
      ({ status, startsAt }) => ACTIVE_BOOKING_STATUSES.includes(status) && startsAt > now,
    );
    if (!remainingBookings[0]) {
      throw new ProblemError(
        "invalid_transition",
        `Series ${seriesId} has no active booking that has not started`,
      );
    }
    await assertExpectedSlots(transaction, remainingBookings, expectedSlots);
    const isOwner = remainingBookings[0].ownerId === userId;
    if (blockSlots && isOwner) {
      await blockSlotsOnRelease(
        transaction,
        remainingBookings.map(({ id }) => id),
      );
    }

    let refundCents = 0;
    for (const status of ACTIVE_BOOKING_STATUSES) {
      const group = remainingBookings.filter((booking) => booking.status === status);
      const ownerEvent = status === "requested" ? "owner_declined" : "owner_cancelled";
      const event = isOwner ? ownerEvent : "dentist_cancelled";
      refundCents += (await applyTransition(dependencies, transaction, group, event)).refundCents;
    }
    assertExpectedRefund(refundCents, expectedRefundCents);
  });
}
