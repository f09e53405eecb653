import { getSuccessBody } from "./apiClient";
import { createConfirmedBooking } from "./bookings";

/** `createConfirmedBooking`, after which the owner trusts the dentist. */
export async function createTrustedDentist(server, options = {}) {
  const context = await createConfirmedBooking(server, options);
  await getSuccessBody(context.owner.put(`/me/trusted-dentists/${context.dentist.id}`));
  return context;
}

export function blockDentist({ owner, booking }) {
  return getSuccessBody(owner.post(`/bookings/${booking.id}/block-dentist`));
}

/** `createConfirmedBooking`, after which the owner blocks the dentist. */
export async function createBlockedDentist(server, options = {}) {
  const context = await createConfirmedBooking(server, options);
  await blockDentist(context);
  return context;
}
