import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createLateCancelledBooking,
  fetchBooking,
  fetchLedger,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function postRefund({ owner, booking }, amountCents, idempotencyKey = crypto.randomUUID()) {
  const headers = { "idempotency-key": idempotencyKey };
  return owner.post(`/bookings/${booking.id}/refund`, { amountCents }, headers);
}

async function fetchSettledLedger({ booking }) {
  await runDueJobs(server);
  return fetchLedger(server, booking);
}

describe("POST /bookings/:id/refund", () => {
  it("returns the uncancelled booking with a pending refund", async () => {
    const response = await postRefund(await createConfirmedBooking(server), 5_000);

    expect(response.body).toMatchObject({
      status: "confirmed",
      payoutCents: 15_000,
      refunds: [{ cause: "owner", status: "pending", amountCents: 5_000 }],
    });
  });

  it.each([
    ["confirmed", createConfirmedBooking],
    ["completed", createCompletedBooking],
    ["cancelled", createLateCancelledBooking],
  ])(
    "refunds the whole share of a %s booking, and keeps the fee",
    async (status, createBooking) => {
      const context = await createBooking(server);

      await postRefund(context, 20_000);

      expect(await fetchSettledLedger(context)).toMatchObject({
        ownerCents: 0,
        platformCents: 2_000,
      });
      expect((await fetchBooking(context.dentist, context.booking)).status).toBe(status);
    },
  );

  it("notifies the dentist once the refund has succeeded", async () => {
    const context = await createConfirmedBooking(server);

    await postRefund(context, 5_000);
    await runDueJobs(server);

    expect(await listNotifications(context.dentist, "refund_succeeded")).toMatchObject([
      { body: expect.stringContaining("R$\u00a050,00") },
    ]);
  });

  it("answers 422 for one cent more than the rest of the share", async () => {
    const context = await createConfirmedBooking(server);
    await refundExternally(server, context.booking, { ownerCents: 3_000, platformCents: 0 });
    await postRefund(context, 5_000);

    const response = await postRefund(context, 12_001);

    expect(response.body).toMatchObject({ status: 422, code: "refund_exceeds_balance" });
  });

  it("answers 409 while the booking has an unreversed partial chargeback", async () => {
    const context = await createConfirmedBooking(server);
    const chargeback = { ownerCents: 3_000, platformCents: 0, isChargeback: true };
    await refundExternally(server, context.booking, chargeback);

    expect((await postRefund(context, 1_000)).body.code).toBe("refund_blocked");
  });

  it("accepts three of eight concurrent refunds of 6,000 cents", async () => {
    const context = await createConfirmedBooking(server);

    await Promise.all(Array.from({ length: 8 }, () => postRefund(context, 6_000)));

    expect((await fetchSettledLedger(context)).ownerCents).toBe(2_000);
  });

  it("answers 409 for the 31st refund of a booking", async () => {
    const context = await createConfirmedBooking(server);
    for (let count = 0; count < 30; count += 1) await postRefund(context, 1);

    expect((await postRefund(context, 1)).body.code).toBe("refund_limit_reached");
  });
});

describe("a repeated Idempotency-Key", () => {
  it("refunds once, and answers 200 to every concurrent request", async () => {
    const context = await createConfirmedBooking(server);

    const responses = await Promise.all([1, 2, 3].map(() => postRefund(context, 8_000, "key")));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await fetchSettledLedger(context)).ownerCents).toBe(12_000);
  });

  it("answers 422 with another amount", async () => {
    const context = await createConfirmedBooking(server);
    await postRefund(context, 5_000, "key");

    expect((await postRefund(context, 6_000, "key")).body.code).toBe("idempotency_key_reused");
  });
});

describe("a cancellation after an owner's refund of 5,000 cents", () => {
  it.each([
    ["dentist", 15_000],
    ["owner", 17_000],
  ])("by the %s refunds %i cents", async (party, expectedCents) => {
    const context = await createConfirmedBooking(server);
    await postRefund(context, 5_000);

    const { body } = await context[party].post(`/bookings/${context.booking.id}/cancel`);

    expect(body.refunds.map(({ amountCents }) => amountCents)).toEqual([5_000, expectedCents]);
  });

  it("past the refund deadline still sends the unsent refund", async () => {
    const context = await createConfirmedBooking(server);
    await advanceClock(server, { days: 6 });
    await postRefund(context, 5_000);

    await context.dentist.post(`/bookings/${context.booking.id}/cancel`);

    expect((await fetchSettledLedger(context)).ownerCents).toBe(15_000);
  });

  it("sends its own refund although the owner's has failed", async () => {
    const { dentist, owner, booking } = await createConfirmedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await postRefund({ owner, booking }, 5_000);
    await runDueJobs(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });

    await dentist.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect((await fetchBooking(dentist, booking)).refunds).toEqual([
      { cause: "owner", status: "manual_action_required", amountCents: 5_000 },
      { cause: "booking_rules", status: "succeeded", amountCents: 15_000 },
    ]);
  });
});
