import { getReviewDeadline, type Review, type ReviewInput } from "@meumocho/contracts";

import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { lockOwnBooking } from "../bookings/bookingLock";
import { incrementBookingVersions, type BookingRow } from "../bookings/bookingRows";
import { createBookingNotification } from "../notifications/createBookingNotification";
import { adjustOfficeRating } from "./officeRating";

function assertReviewable(booking: BookingRow, authorId: string, now: Date): void {
  if (booking.dentistId !== authorId) {
    throw new ProblemError("wrong_party", "Only the booking's dentist can review it");
  }
  if (booking.status !== "completed") {
    throw new ProblemError(
      "booking_not_completed",
      `A booking in status "${booking.status}" cannot be reviewed`,
    );
  }
  const deadlineAt = getReviewDeadline(booking.endsAt);
  if (deadlineAt <= now) {
    throw new ProblemError(
      "review_window_closed",
      `The review window closed at ${deadlineAt.toISOString()}`,
    );
  }
}

export function createReview(
  dependencies: Dependencies,
  authorId: string,
  bookingId: string,
  { stars, text }: ReviewInput,
): Promise<Review> {
  return dependencies.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, authorId);
    const booking = await lockOwnBooking(dependencies, transaction, authorId, bookingId);
    const now = dependencies.clock.now();
    assertReviewable(booking, authorId, now);

    const review = await transaction
      .insertInto("reviews")
      .values({ bookingId, officeId: booking.officeId, authorId, stars, text, createdAt: now })
      .onConflict((conflict) => conflict.column("bookingId").doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ProblemError("already_reviewed", `Booking ${bookingId} already has a review`),
      );
    await incrementBookingVersions(transaction, [booking]);
    await adjustOfficeRating(transaction, booking.officeId, { stars, reviewCount: 1 });
    await createBookingNotification(dependencies, transaction, {
      type: "review_received",
      userId: booking.ownerId,
      bookingIds: [bookingId],
    });
    return { ...review, createdAt: now.toISOString() };
  });
}
