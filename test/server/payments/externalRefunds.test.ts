import { describe, expect, it } from "vitest";

import {
  createRefund,
  listRefunds,
  settlePendingRefunds,
} from "../../fakes/paymentProvider/refunds";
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
import { listNotifications } from "../../support/factories/notifications";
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

  it("notifies the owner of the amount taken from their share", async () => {
    const { owner, booking } = await createConfirmedBooking(server);

    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 500 });

    expect(await listNotifications(owner, "payout_refunded")).toMatchObject([
      { body: expect.stringMatching(/R\$\s?50[.,]00/) },
    ]);
  });

  it("does not notify the owner of a refund of the fee", async () => {
    const { owner, booking } = await createConfirmedBooking(server);

    await refundExternally(server, booking, { ownerCents: 0, platformCents: 2_000 });

    expect(await listNotifications(owner, "payout_refunded")).toEqual([]);
  });

  it("caps a later refund of the subtotal at the owner's remaining share", async () => {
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
      refunds: expect.arrayContaining([
        { cause: "dashboard", status: "succeeded", amountCents: 2_200 },
        { cause: "booking_rules", status: "manual_action_required", amountCents: 19_800 },
      ]),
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

describe("a pending external refund", () => {
  async function createPendingExternalRefund() {
    const scenario = await createConfirmedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });
    await refundExternally(server, scenario.booking, WHOLE_PAYMENT);
    await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });
    return scenario;
  }

  it("does not cancel the booking", async () => {
    const { dentist, booking } = await createPendingExternalRefund();

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      status: "confirmed",
      refundStatus: "pending",
    });
  });

  it("is deducted from the refund of a later cancellation", async () => {
    const { owner, booking } = await createPendingExternalRefund();

    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect(await listRefunds(server.provider, booking.paymentIntentId)).toHaveLength(1);
  });

  it("is replaced by the cancellation's refund if it fails", async () => {
    const { dentist, booking } = await createPendingExternalRefund();
    await dentist.post(`/bookings/${booking.id}/cancel`);

    await settlePendingRefunds(server.provider, "failed");
    await advanceClock(server, { minutes: 1 });

    expect((await fetchLedger(server, booking)).refundedCents).toBe(20_000);
  });
});
