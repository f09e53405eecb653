import { randomUUID } from "node:crypto";

import { dismissUnknownRecords } from "@meumocho/server/modules/reconciliation/unknownRecords";
import { describe, expect, it } from "vitest";

import { createRefund } from "../../fakes/paymentProvider/refunds";
import { sendWebhook } from "../../fakes/paymentProvider/webhooks";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  fetchBooking,
  fetchLedger,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { assignRefund, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** The state after a restore: the provider has a refund whose idempotency key matches no row. */
function createUnknownRefund({ paymentIntentId }) {
  const split = { ownerCents: 20_000, platformCents: 0 };
  return createRefund(server.provider, { idempotencyKey: randomUUID(), paymentIntentId, split });
}

async function cancelSeriesDateAgain() {
  const { dentist, series } = await createConfirmedSeries(server);
  const booking = series.bookings[1];
  await createUnknownRefund(booking);
  await dentist.post(`/bookings/${booking.id}/cancel`);
  await runDueJobs(server);
  return { dentist, booking };
}

describe("a refund that was sent after the restored dump", () => {
  it("is not sent again when its series date is cancelled again", async () => {
    const { booking } = await cancelSeriesDateAgain();

    expect((await fetchLedger(server, booking)).refundedCents).toBe(20_000);
  });

  it("is listed in operator.unreconciled_payments", async () => {
    const { booking } = await cancelSeriesDateAgain();

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([
      { payment_intent_id: booking.paymentIntentId, problem: "unknown_refund" },
    ]);
  });

  it("settles the cancelled date once it is assigned", async () => {
    const { dentist, booking } = await cancelSeriesDateAgain();

    await assignRefund(server, booking);

    expect((await fetchBooking(dentist, booking)).refunds).toEqual([
      { cause: "unknown", status: "succeeded", amountCents: 20_000 },
    ]);
    expect(await selectOperatorView(server, "unreconciled_payments")).toEqual([]);
  });

  it("is listed for a single booking too, which needs no assignment", async () => {
    const { booking } = await createConfirmedBooking(server);
    await createUnknownRefund(booking);

    await advanceClock(server, { days: 1 });

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([
      { problem: "unknown_refund" },
    ]);
  });
});

describe("a payment that was made after the restored dump", () => {
  it("is listed in operator.unreconciled_payments after its webhook", async () => {
    await sendWebhook(server.url, { paymentIntentIds: ["pay_lost"] });

    expect(await selectOperatorView(server, "unreconciled_payments")).toMatchObject([
      { payment_id: null, payment_intent_id: "pay_lost", problem: "unknown_payment" },
    ]);
  });

  it("stays dismissed after another webhook", async () => {
    await sendWebhook(server.url, { paymentIntentIds: ["pay_lost"] });
    await dismissUnknownRecords(server.dependencies.db, "pay_lost", server.clock.now());

    await sendWebhook(server.url, { paymentIntentIds: ["pay_lost"] });

    expect(await selectOperatorView(server, "unreconciled_payments")).toEqual([]);
  });
});
