// The booking costs R$200 plus a fee of R$20.
import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  fetchLedger,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createRefundedBooking(split) {
  const context = await createConfirmedBooking(server);
  await refundExternally(server, context.booking, split);
  return context;
}

/** Sends the server's own refunds first. The next poll finds the reversal. */
async function reverseDashboardRefund() {
  await runDueJobs(server);
  await server.dependencies.pool.query(
    "update fake_provider.refunds set status = 'failed' where idempotency_key is null",
  );
  await advanceClock(server, { days: 1 });
}

describe("a reversed dashboard refund of R$50", () => {
  const split = { ownerCents: 5_000, platformCents: 0 };

  it("is not repeated after an owner refund of R$30", async () => {
    const { owner, booking } = await createRefundedBooking(split);
    await getSuccessBody(owner.post(`/bookings/${booking.id}/refund`, { amountCents: 3_000 }));

    await reverseDashboardRefund();

    expect((await fetchLedger(server, booking)).refundedCents).toBe(3_000);
  });

  it("is not repeated after an operator refund of R$30", async () => {
    const { booking } = await createRefundedBooking(split);
    await runOperatorCommand(server, "refund-booking", booking.id, "--amount-cents=3000");

    await reverseDashboardRefund();

    expect((await fetchLedger(server, booking)).refundedCents).toBe(3_000);
  });

  it("is repeated if a later cancellation grants the total of R$220", async () => {
    const { owner, booking } = await createRefundedBooking(split);
    await getSuccessBody(owner.post(`/bookings/${booking.id}/refund`, { amountCents: 3_000 }));
    await getSuccessBody(owner.post(`/bookings/${booking.id}/cancel`));

    await reverseDashboardRefund();

    expect((await fetchLedger(server, booking)).refundedCents).toBe(22_000);
  });
});

it("a reversed dashboard refund of the fee is not repeated after a refund of the subtotal", async () => {
  const { dentist, booking } = await createRefundedBooking({ ownerCents: 0, platformCents: 2_000 });
  await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

  await reverseDashboardRefund();

  expect((await fetchLedger(server, booking)).refundedCents).toBe(20_000);
});
