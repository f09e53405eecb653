import { addDays } from "@meumocho/contracts";

import { createApiClient, getSuccessBody } from "./apiClient";
import { advanceClockTo, getServerTime } from "./clock";
import { createPublishedOffice } from "./offices";
import { createDentist } from "./users";

/** The date `dayCount` days after today in São Paulo, by the server's clock. */
export async function getFutureDate(server, dayCount) {
  const today = (await getServerTime(server)).toLocaleDateString("en-CA", {
    timeZone: "America/Sao_Paulo",
  });
  return addDays(today, dayCount);
}

/** Makes the booking's payment succeed at the fake provider. */
export function payBooking(server, booking, { sendWebhook = true } = {}) {
  return getSuccessBody(
    createApiClient(server).post(`/dev/payments/${booking.paymentIntentId}/succeed`, {
      sendWebhook,
    }),
  );
}

/** A refund from the fake provider's dashboard, or with `split.isChargeback` a chargeback. */
export function refundExternally(server, booking, split) {
  return getSuccessBody(
    createApiClient(server).post(`/dev/payments/${booking.paymentIntentId}/refund`, split),
  );
}

/** Fails the newest succeeded refund of the booking's payment. */
export function reverseRefund(server, booking) {
  return getSuccessBody(
    createApiClient(server).post(`/dev/payments/${booking.paymentIntentId}/reverse-refund`),
  );
}

/** The fake provider's ledger of the booking's payment. */
export function fetchLedger(server, booking) {
  return getSuccessBody(createApiClient(server).get(`/dev/payments/${booking.paymentIntentId}`));
}

export function fetchBooking(client, booking) {
  return getSuccessBody(client.get(`/bookings/${booking.id}`));
}

async function createParties(server, options) {
  const [{ owner, office }, dentist] = await Promise.all([
    options.office ? options : createPublishedOffice(server, { owner: options.owner }),
    options.dentist ?? createDentist(server),
  ]);
  return { dentist, owner, office };
}

/**
 * Options: `dentist`, `owner`, `office` (with its `owner`), `slots` and `method`.
 * The default is one R$200 afternoon in seven days, by Pix.
 */
export async function createPendingBooking(server, options = {}) {
  const parties = await createParties(server, options);
  const slots = options.slots ?? [{ date: await getFutureDate(server, 7), period: "afternoon" }];
  const body = { officeId: parties.office.id, slots, method: options.method ?? "pix" };
  return { ...parties, booking: await getSuccessBody(parties.dentist.post("/bookings", body)) };
}

export async function createRequestedBooking(server, options = {}) {
  const { booking, ...parties } = await createPendingBooking(server, options);
  await payBooking(server, booking);
  return { ...parties, booking: await fetchBooking(parties.dentist, booking) };
}

export async function createConfirmedBooking(server, options = {}) {
  const { booking, ...parties } = await createPendingBooking(server, options);
  await payBooking(server, booking);
  await getSuccessBody(parties.owner.post(`/bookings/${booking.id}/accept`));
  return { ...parties, booking: await fetchBooking(parties.dentist, booking) };
}

/** Advances the clock to the end of the booking. */
export async function createCompletedBooking(server, options = {}) {
  const { booking, ...parties } = await createConfirmedBooking(server, options);
  await advanceClockTo(server, booking.endsAt);
  return { ...parties, booking: await fetchBooking(parties.dentist, booking) };
}

/** Advances the clock to the refund deadline, where the dentist cancels for no refund. */
export async function createLateCancelledBooking(server) {
  const { booking, ...parties } = await createConfirmedBooking(server);
  await advanceClockTo(server, booking.refundDeadlineAt);
  const cancellation = parties.dentist.post(`/bookings/${booking.id}/cancel`);
  return { ...parties, booking: await getSuccessBody(cancellation) };
}

/** `weekCount` weekly afternoons, starting in seven days. */
export async function createPendingSeries(server, { weekCount = 3, ...options } = {}) {
  const parties = await createParties(server, options);
  const firstDate = await getFutureDate(server, 7);
  const slots = Array.from({ length: weekCount }, (_, week) => ({
    date: addDays(firstDate, week * 7),
    period: "afternoon",
  }));
  const body = { officeId: parties.office.id, slots, method: options.method ?? "pix" };
  return {
    ...parties,
    series: await getSuccessBody(parties.dentist.post("/booking-series", body)),
  };
}

export function fetchSeries(client, series) {
  return getSuccessBody(client.get(`/booking-series/${series.id}`));
}

export async function createRequestedSeries(server, options = {}) {
  const { series, ...parties } = await createPendingSeries(server, options);
  await payBooking(server, series.bookings[0]);
  return { ...parties, series: await fetchSeries(parties.dentist, series) };
}

export async function createConfirmedSeries(server, options = {}) {
  const { series, ...parties } = await createPendingSeries(server, options);
  await payBooking(server, series.bookings[0]);
  await getSuccessBody(parties.owner.post(`/booking-series/${series.id}/accept`));
  return { ...parties, series: await fetchSeries(parties.dentist, series) };
}
