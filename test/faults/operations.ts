import { addDays, getIsoWeekday, PERIODS } from "@meumocho/contracts";
import { isDatabaseUnavailableError } from "@meumocho/server/db/errors";

import { succeedPayment } from "../fakes/paymentProvider/payments";
import { createRefund, reverseLastRefund } from "../fakes/paymentProvider/refunds";
import { createWebhook } from "../fakes/paymentProvider/webhooks";
import { TINY_PHOTO } from "../support/factories/offices";
import { runOperatorCommand } from "../support/server/operator";
import { openSlot } from "./ownerOperations";
import { CLOSED_WEEKDAY } from "./population";
import { countOperation } from "./report";
import { sendOnce, sendWithRetries } from "./retryingClient";

// Each function is one operation: it retries until it has an answer, and records an acknowledged write.

/** With the last week of a series, dates stay inside the 180-day booking window. */
const DATE_COUNT = 160;
/** Concurrent checkouts choose among this many office-days, so that they often collide. */
const CONTENDED_DAY_COUNT = 6;

function listTrustedDentists({ acknowledged }, owner) {
  return acknowledged.trusts.filter((trust) => trust.owner === owner).map(({ dentist }) => dentist);
}

/** Returns undefined if the checkout is refused. */
export async function createCheckout(client, { isSeries }) {
  const { run, random } = client;
  const { dentists, firstDate, ownedOffices } = run.population;
  run.checkoutCount += 1;
  const dayIndex = run.checkoutCount + random.sampleInteger(1, CONTENDED_DAY_COUNT);
  const { office, owner } = ownedOffices[dayIndex % ownedOffices.length];
  const date = addDays(firstDate, Math.floor(dayIndex / ownedOffices.length) % DATE_COUNT);
  const period = random.sampleItem(PERIODS);
  const slots = (isSeries ? [0, 7, 14] : [0]).map((days) => ({
    date: addDays(date, days),
    period,
  }));
  const trustedDentists = listTrustedDentists(run, owner);
  const isTrusted = trustedDentists.length > 0 && random.sampleBoolean(0.2);
  const dentist = random.sampleItem(isTrusted ? trustedDentists : dentists);
  if (getIsoWeekday(date) === CLOSED_WEEKDAY && random.sampleBoolean(0.7)) {
    await Promise.all(slots.map((slot) => openSlot(client, { office, owner }, slot)));
  }

  const path = isSeries ? "/booking-series" : "/bookings";
  const request = { officeId: office.id, slots, method: random.sampleItem(["pix", "card"]) };
  const { ok, body } = await sendWithRetries(client, dentist, "POST", path, request);
  countOperation(client, isSeries ? "book a series" : "book");
  if (!ok) return undefined;

  const bookings = (isSeries ? body.bookings : [body]).map((booking) => ({
    ...booking,
    isTrusted,
  }));
  run.acknowledged.bookings.push(...bookings);
  return { bookings, dentist, office, owner, seriesId: isSeries ? body.id : null };
}

/** No webhook is retried, so one that fails is lost too. */
function sendWebhooks(client, paymentIntentId, webhookCount) {
  const webhook = createWebhook({ paymentIntentIds: [paymentIntentId] });
  return Promise.all(
    Array.from({ length: webhookCount }, () =>
      sendOnce(client, "POST", "/webhooks/payments", webhook),
    ),
  );
}

/** The payment succeeds at the provider. */
export async function payCheckout(client, checkout, { webhookCount }) {
  const [{ paymentIntentId }] = checkout.bookings;
  await succeedPayment(client.run.deployment.devServer.provider, paymentIntentId);
  await sendWebhooks(client, paymentIntentId, webhookCount);
  countOperation(client, `pay, with webhooks sent: ${webhookCount}`);
}

/** Refunds part of a booking, one booking or the whole payment, in the dashboard or by chargeback. */
export async function refundExternally(client, { bookings }) {
  const { random, run } = client;
  const [{ paymentIntentId, subtotalCents, feeCents }] = bookings;
  const bookingCount = random.sampleItem([0.25, 1, bookings.length]);
  const split = {
    ownerCents: Math.floor(subtotalCents * bookingCount),
    platformCents: Math.floor(feeCents * bookingCount),
  };
  const isChargeback = random.sampleBoolean(0.3);
  const request = { idempotencyKey: null, paymentIntentId, split, isChargeback };
  await createRefund(run.deployment.devServer.provider, request);
  await sendWebhooks(client, paymentIntentId, random.sampleItem([0, 1, 1, 2]));
  countOperation(client, isChargeback ? "charge back" : "refund in the dashboard");
}

export async function reverseRefund(client, checkout) {
  const [{ paymentIntentId }] = checkout.bookings;
  await reverseLastRefund(client.run.deployment.devServer.provider, paymentIntentId);
  await sendWebhooks(client, paymentIntentId, client.random.sampleInteger(0, 2));
  countOperation(client, "reverse a refund");
}

/** Runs an operator command on one of the checkout's bookings. */
export async function runBookingCommand(client, checkout, commandName, ...options) {
  const { id } = client.random.sampleItem(checkout.bookings);
  try {
    await runOperatorCommand(client.run.deployment.devServer, commandName, id, ...options);
    countOperation(client, `operator:${commandName}`);
  } catch (error) {
    const isRefused =
      error.problem || /has no unassigned refund|is already refunded/.test(error.message);
    // An instance that lost its connection holds the office lock for longer than the statement timeout.
    if (!isRefused && !isDatabaseUnavailableError(error)) throw error;
  }
}

/** Refunds 40% of the share, so that a third refund of one booking must be refused. */
export async function refundAsOwner(client, { bookings, owner }) {
  const { id, subtotalCents } = client.random.sampleItem(bookings);
  const body = { amountCents: Math.floor(subtotalCents * 0.4) };
  const { ok } = await sendWithRetries(client, owner, "POST", `/bookings/${id}/refund`, body);
  countOperation(client, "refund as the owner");
  if (ok) client.run.acknowledged.events.push({ bookingIds: [id], event: "owner_refunded" });
}

const ACTIONS = {
  owner_accepted: { party: "owner", verb: "accept" },
  owner_declined: { party: "owner", verb: "decline" },
  owner_cancelled: { party: "owner", verb: "cancel" },
  dentist_cancelled: { party: "dentist", verb: "cancel" },
};

export async function changeBooking(client, checkout, event: keyof typeof ACTIONS) {
  const { party, verb } = ACTIONS[event];
  const { id } = client.random.sampleItem(checkout.bookings);
  const path = `/bookings/${id}/${verb}`;
  const { ok, body } = await sendWithRetries(client, checkout[party], "POST", path);
  countOperation(client, verb);
  if (ok) {
    const refundCents = body.refunds.find(({ cause }) => cause === "booking_rules")?.amountCents;
    client.run.acknowledged.events.push({ bookingIds: [id], event, refundCents });
  }
}

/** `changeBooking` for the whole series, if the checkout is one. */
export async function changeCheckout(client, checkout, event: keyof typeof ACTIONS) {
  if (!checkout.seriesId) return changeBooking(client, checkout, event);

  const { party, verb } = ACTIONS[event];
  const path = `/booking-series/${checkout.seriesId}/${verb}`;
  const { ok, body } = await sendWithRetries(client, checkout[party], "POST", path);
  countOperation(client, `${verb} a series`);
  if (!ok) return;

  // An owner's cancellation declines a series that is still unanswered.
  const isDeclined = party === "owner" && body.bookings.some(({ status }) => status === "declined");
  client.run.acknowledged.events.push({
    bookingIds: checkout.bookings.map(({ id }) => id),
    event: isDeclined ? "owner_declined" : event,
  });
}

const RESCHEDULE_ACTIONS = {
  reschedule_requested: { party: "dentist", method: "POST", subpath: "" },
  reschedule_withdrawn: { party: "dentist", method: "DELETE", subpath: "" },
  reschedule_accepted: { party: "owner", method: "POST", subpath: "/accept" },
  reschedule_declined: { party: "owner", method: "POST", subpath: "/decline" },
};

/** Requests new slots for one booking, and sends `answers` concurrently. With none, it times out. */
export async function rescheduleBooking(client, checkout, answers) {
  const { random, run } = client;
  const booking = random.sampleItem(checkout.bookings);
  const date = addDays(booking.slots[0].date, random.sampleInteger(0, 2));
  const slots = [{ date, period: random.sampleItem(PERIODS) }];
  // The audit expects these slots if the timeline has an acceptance, acknowledged or not.
  booking.requestedSlots = slots;

  async function sendAction(event, body) {
    const { party, method, subpath } = RESCHEDULE_ACTIONS[event];
    const path = `/bookings/${booking.id}/reschedule${subpath}`;
    const { ok } = await sendWithRetries(client, checkout[party], method, path, body);
    countOperation(client, event);
    if (ok) run.acknowledged.events.push({ bookingIds: [booking.id], event });
  }

  await sendAction("reschedule_requested", { slots });
  await Promise.all(answers.map((event) => sendAction(event, { expectedSlots: slots })));
}

export async function uploadPhoto(client) {
  const { office, owner } = client.random.sampleItem(client.run.population.ownedOffices);
  const form = new FormData();
  form.set("file", new Blob([TINY_PHOTO]), "photo.png");
  const path = `/offices/${office.id}/media`;
  const { ok, body } = await sendWithRetries(client, owner, "POST", path, form);
  countOperation(client, "upload a photo");
  if (ok) client.run.acknowledged.media.push(body);
}
