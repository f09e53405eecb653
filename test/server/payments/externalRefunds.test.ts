import { describe, expect, it } from "vitest";

import { createRefund, listRefunds } from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
  fetchSeries,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const WHOLE_PAYMENT = { ownerCents: 20_000, platformCents: 2_000 };

describe("an external refund of the whole payment", () => {
  it.each([
    ["requested", createRequestedBooking],
    ["confirmed", createConfirmedBooking],
  ])("cancels a %s booking", async (_status, createBooking) => {
    const { dentist, booking } = await createBooking(server);

    await refundExternally(server, booking, WHOLE_PAYMENT);

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      status: "cancelled",
      statusReason: "external_refund",
      refundCents: 22_000,
      refundStatus: "succeeded",
      payoutStatus: "reversed",
    });
  });

  it("leaves a completed booking completed", async () => {
    const { dentist, booking } = await createCompletedBooking(server);

    await refundExternally(server, booking, WHOLE_PAYMENT);

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      status: "completed",
      refundCents: 22_000,
    });
  });

  it("cancels every date of a series", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 2 });

    await refundExternally(server, series.bookings[0], {
      ownerCents: 40_000,
      platformCents: 4_000,
    });

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject([
      { status: "cancelled", refundCents: 22_000 },
      { status: "cancelled", refundCents: 22_000 },
    ]);
  });

  it("is found within a day when its webhook is lost", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await createRefund(server.provider, {
      idempotencyKey: null,
      paymentIntentId: booking.paymentIntentId,
      split: WHOLE_PAYMENT,
    });

    await advanceClock(server, { days: 1 });

    expect((await fetchBooking(dentist, booking)).statusReason).toBe("external_refund");
  });

  it("replaces a refund that was waiting for the end of an outage", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { isAvailable: false });
    await owner.post(`/bookings/${booking.id}/decline`);
    await refundExternally(server, booking, WHOLE_PAYMENT);

    await setProviderBehaviour(server.provider, { isAvailable: true });
    await advanceClock(server, { minutes: 5 });

    expect(await fetchBooking(owner, booking)).toMatchObject({
      refundCents: 22_000,
      refundStatus: "succeeded",
    });
    expect(await listRefunds(server.provider, booking.paymentIntentId)).toHaveLength(1);
  });
});

describe("a partial external refund", () => {
  it("keeps the booking confirmed, with a partially reversed payout", async () => {
    const { owner, booking } = await createConfirmedBooking(server);

    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 500 });

    expect(await fetchBooking(owner, booking)).toMatchObject({
      status: "confirmed",
      refundCents: 5_500,
      payoutStatus: "partially_reversed",
      payoutCents: 15_000,
    });
  });

  it("caps a later refund of the subtotal at what the owner still holds", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 500 });

    await getSuccessBody(
      dentist.post(`/bookings/${booking.id}/cancel`, { expectedRefundCents: 15_000 }),
    );
    await runDueJobs(server);

    expect(await fetchLedger(server, booking)).toEqual({
      paidCents: 22_000,
      refundedCents: 20_500,
      ownerCents: 0,
      platformCents: 1_500,
    });
  });

  it("is attributed to the ended date of a series", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 2 });
    await dentist.post(`/bookings/${series.bookings[1].id}/cancel`);

    await refundExternally(server, series.bookings[0], { ownerCents: 0, platformCents: 2_000 });

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject([
      { refundCents: null },
      { refundCents: 22_000 },
    ]);
  });

  it("counts towards the date of a series whose own refund it capped", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server, { weekCount: 2 });
    await dentist.post(`/bookings/${series.bookings[0].id}/cancel`);
    await refundExternally(server, series.bookings[0], { ownerCents: 5_000, platformCents: 0 });

    await owner.post(`/bookings/${series.bookings[1].id}/cancel`);

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject([
      { refundCents: 20_000 },
      { refundCents: 22_000 },
    ]);
  });

  it("leaves the rest of a failed refund owed", async () => {
    const { owner, booking } = await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });

    await refundExternally(server, booking, { ownerCents: 2_000, platformCents: 200 });

    expect(await fetchBooking(owner, booking)).toMatchObject({
      refundCents: 22_000,
      refundStatus: "manual_action_required",
    });
  });

  it("settles a failed refund of the same amount, although it is split proportionally", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });

    await refundExternally(server, booking, { ownerCents: 18_182, platformCents: 1_818 });

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      refundCents: 20_000,
      refundStatus: "succeeded",
    });
  });
});
