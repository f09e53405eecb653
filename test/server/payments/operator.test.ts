import { describe, expect, it } from "vitest";

import { createRefund } from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  fetchBooking,
  fetchSeries,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { runOperatorCommand, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function settleRefund(bookingId, reason, ...options) {
  return runOperatorCommand(server, "settle-refund", bookingId, "--reason", reason, ...options);
}

async function createFailedRefund() {
  const scenario = await createRequestedBooking(server);
  await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
  await scenario.owner.post(`/bookings/${scenario.booking.id}/decline`);
  await runDueJobs(server);
  await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });
  return scenario;
}

/** The refunds of the first two of three dates have failed. */
async function createSeriesWithFailedRefunds() {
  const scenario = await createConfirmedSeries(server);
  await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
  for (const { id } of scenario.series.bookings.slice(0, 2)) {
    await scenario.owner.post(`/bookings/${id}/cancel`);
  }
  await runDueJobs(server);
  return scenario;
}

describe("operator.refunds_needing_action", () => {
  it("lists a failed refund with its amount, cause and contact", async () => {
    const { dentist, booking } = await createFailedRefund();

    expect(await selectOperatorView(server, "refunds_needing_action")).toMatchObject([
      {
        booking_id: booking.id,
        amount_cents: 22_000,
        failure_code: "insufficient_balance",
        dentist_email: dentist.user.email,
      },
    ]);
  });
});

describe("operator:settle-refund", () => {
  it("shows the dentist the refund as succeeded", async () => {
    const { dentist, booking } = await createFailedRefund();

    await settleRefund(booking.id, "Bank transfer 8841");
    await advanceClock(server, { days: 1 });

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      refundCents: 22_000,
      refundStatus: "succeeded",
    });
  });

  it("records the reason in operator.booking_history", async () => {
    const { booking } = await createFailedRefund();

    await settleRefund(booking.id, "Bank transfer 8841");

    expect((await selectOperatorView(server, "booking_history")).at(-1)).toMatchObject({
      event: "refund_settled_manually",
      amount_cents: 22_000,
      operator_note: "Bank transfer 8841",
    });
  });

  it("refuses a refund that was made in the dashboard, before its webhook arrives", async () => {
    const { booking } = await createFailedRefund();
    const split = { ownerCents: 20_000, platformCents: 2_000 };
    await createRefund(server.provider, {
      idempotencyKey: null,
      paymentIntentId: booking.paymentIntentId,
      split,
    });

    const settlement = settleRefund(booking.id, "Dashboard");

    await expect(settlement).rejects.toThrow('has no refund in status "manual_action_required"');
  });

  it("refuses a refund that was repeated in the dashboard and is pending there", async () => {
    const { booking } = await createFailedRefund();
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });
    await refundExternally(server, booking, { ownerCents: 20_000, platformCents: 2_000 });

    const settlement = settleRefund(booking.id, "Pix E1");

    await expect(settlement).rejects.toThrow('has no refund in status "manual_action_required"');
  });

  it("refuses while the payment has an unassigned refund", async () => {
    const { series } = await createSeriesWithFailedRefunds();
    const [booking] = series.bookings;
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });
    await refundExternally(server, booking, { ownerCents: 20_000, platformCents: 2_000 });

    const settlement = settleRefund(booking.id, "Pix E1");

    await expect(settlement).rejects.toThrow("has an unassigned refund");
  });

  it.each([
    [[], ["succeeded", "manual_action_required", null]],
    [["--whole-payment"], ["succeeded", "succeeded", null]],
  ])("with options %j leaves a series' refunds as %j", async (options, expectedStatuses) => {
    const { dentist, series } = await createSeriesWithFailedRefunds();

    await settleRefund(series.bookings[0].id, "Pix E1", ...options);

    const { bookings } = await fetchSeries(dentist, series);
    expect(bookings.map((booking) => booking.refundStatus)).toEqual(expectedStatuses);
  });
});

describe("operator.booking_history", () => {
  it("has the booked date", async () => {
    await createRequestedBooking(server, { slots: [{ date: "2027-03-09", period: "evening" }] });

    expect((await selectOperatorView(server, "booking_history"))[0].booked_date).toBe("2027-03-09");
  });

  it("has every date in booked_dates, including the one before a reschedule", async () => {
    const toSlots = (dates) => dates.map((date) => ({ date, period: "afternoon" }));
    const context = await createConfirmedBooking(server, {
      slots: toSlots(["2027-03-09", "2027-03-16"]),
    });

    await rescheduleBooking(context, toSlots(["2027-03-09", "2027-03-17"]));

    expect((await selectOperatorView(server, "booking_history"))[0].booked_dates).toEqual([
      new Date(2027, 2, 9),
      new Date(2027, 2, 16),
      new Date(2027, 2, 17),
    ]);
  });
});

describe("operator.unreconciled_payments", () => {
  it("is empty after a cancellation that refunds only the subtotal", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);

    await dentist.post(`/bookings/${booking.id}/cancel`);

    expect(await selectOperatorView(server, "unreconciled_payments")).toEqual([]);
  });

  it("lists a chargeback on top of a manual refund", async () => {
    const { booking } = await createFailedRefund();
    await settleRefund(booking.id, "Bank transfer 8841");

    await refundExternally(server, booking, { ownerCents: 20_000, platformCents: 2_000 });

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([
      { problem: "refunds_exceed_payment" },
    ]);
  });

  it.each([
    ["update bookings set status = 'declined', status_reason = 'owner_declined'", "refund_missing"],
    ["update bookings set status = 'pending_payment'", "status_differs_from_bookings"],
    ["update payments set owner_cents = 19999", "amount_differs_from_bookings"],
  ])("after `%s` lists %s", async (statement, problem) => {
    await createRequestedBooking(server);

    await server.dependencies.pool.query(statement);

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([{ problem }]);
  });

  it("lists a payment after five failed provider calls", async () => {
    await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { isAvailable: false });

    for (let attempt = 0; attempt < 5; attempt += 1) await advanceClock(server, { minutes: 5 });

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([
      { problem: "provider_calls_failing" },
    ]);
  });
});
