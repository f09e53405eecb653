import { getSuccessBody } from "./apiClient";
import { createConfirmedBooking, getFutureDate } from "./bookings";

// `context` is the `{ dentist, owner, office, booking }` that the booking factories return.

export function requestReschedule({ dentist, booking }, slots) {
  return getSuccessBody(dentist.post(`/bookings/${booking.id}/reschedule`, { slots }));
}

export function acceptReschedule({ owner, booking }) {
  return getSuccessBody(owner.post(`/bookings/${booking.id}/reschedule/accept`));
}

export function withdrawReschedule({ dentist, booking }) {
  return getSuccessBody(dentist.delete(`/bookings/${booking.id}/reschedule`));
}

/** Returns the owner's view of the moved booking. */
export async function rescheduleBooking(context, slots) {
  await requestReschedule(context, slots);
  return acceptReschedule(context);
}

/** `createConfirmedBooking` with an open request for `newSlots`, by default a morning in nine days. */
export async function createRescheduleRequest(server, { newSlots, ...options } = {}) {
  const context = await createConfirmedBooking(server, options);
  const slots = newSlots ?? [{ date: await getFutureDate(server, 9), period: "morning" }];
  return { ...context, booking: await requestReschedule(context, slots) };
}
