import { getSuccessBody } from "./apiClient";
import { createCompletedBooking } from "./bookings";

/** A completed booking and its `review`. The other options go to `createCompletedBooking`. */
export async function createReviewedBooking(
  server,
  { stars = 4, text = "Sala impecável.", ...options } = {},
) {
  const context = await createCompletedBooking(server, options);
  const review = await getSuccessBody(
    context.dentist.post(`/bookings/${context.booking.id}/review`, { stars, text }),
  );
  return { ...context, review };
}

/** `createReviewedBooking`, after which the owner replies with `replyText`. */
export async function createRepliedReview(
  server,
  { replyText = "Volte sempre!", ...options } = {},
) {
  const context = await createReviewedBooking(server, options);
  await getSuccessBody(
    context.owner.put(`/reviews/${context.review.id}/reply`, { text: replyText }),
  );
  return context;
}
