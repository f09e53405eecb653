import { createJobRunner } from "@meumocho/server/jobs/jobRunner";
import { DAY_MS, MINUTE_MS } from "@meumocho/server/time/durations";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { getPayment } from "../../fakes/paymentProvider/payments";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { setClock } from "../../support/server/setClock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function spyOnGateway(method) {
  return vi.spyOn(server.dependencies.paymentGateway, method);
}

/** Job runners share nothing but the database, as instances do. */
function runJobsOnThreeInstances() {
  return Promise.all([1, 2, 3].map(() => createJobRunner(server.dependencies).runDueJobs()));
}

/** Starts polling, and resolves once the provider hangs on the read of a closed payment. */
async function startPollingWithHangingRead() {
  const { booking } = await createConfirmedBooking(server);
  await server.clock.advance(5 * MINUTE_MS);
  let finishRead;
  spyOnGateway("getPayment").mockImplementation(async (id) => {
    if (id === booking.paymentIntentId) await new Promise((resolve) => (finishRead = resolve));
    return getPayment(server.provider, id);
  });
  const jobRunner = createJobRunner(server.dependencies);
  jobRunner.startPolling();
  onTestFinished(() => {
    finishRead?.();
    return jobRunner.stop();
  });
  await vi.waitUntil(() => finishRead, 5_000);
}

/** Runs every poll of the only payment that falls due within `dayCount` days. */
async function runPolls(dayCount) {
  const endTime = server.clock.now().getTime() + dayCount * DAY_MS;
  for (;;) {
    const { nextPollAt } = await server.dependencies.db
      .selectFrom("payments")
      .select("nextPollAt")
      .executeTakeFirstOrThrow();
    if (nextPollAt === null || nextPollAt > endTime) return;
    await setClock(server, nextPollAt);
    await server.jobRunner.runDueJobs();
  }
}

describe("payment polling", () => {
  it.each([
    ["an open payment", createPendingBooking, 5, "getPayment"],
    ["a paid payment", createConfirmedBooking, 5, "getPayment"],
    ["an ended hold", createPendingBooking, 30, "cancelPayment"],
  ])("reads %s once on three instances", async (_description, createBooking, minutes, method) => {
    await createBooking(server);
    await server.clock.advance(minutes * MINUTE_MS);
    const readSpy = spyOnGateway(method);

    await runJobsOnThreeInstances();

    expect(readSpy).toHaveBeenCalledOnce();
  });

  it("sends a refund once on three instances", async () => {
    const { booking, owner } = await createRequestedBooking(server);
    await owner.post(`/bookings/${booking.id}/decline`);
    const refundSpy = spyOnGateway("createRefund");

    await runJobsOnThreeInstances();

    expect(refundSpy).toHaveBeenCalledOnce();
  });

  it("reads a payment when the lease of a crashed instance ends", async () => {
    const { booking, dentist } = await createPendingBooking(server);
    await payBooking(server, booking, { sendWebhook: false });
    await server.dependencies.pool.query("update payments set leased_until = created_at + '30 s'");

    await advanceClock(server, { seconds: 30 });

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("sends a new refund while the read of a closed payment hangs", async () => {
    const { booking, owner } = await createRequestedBooking(server);
    await startPollingWithHangingRead();

    await owner.post(`/bookings/${booking.id}/decline`);

    await expect
      .poll(() => fetchLedger(server, booking), { timeout: 8_000 })
      .toMatchObject({ refundedCents: 22_000 });
  });

  it("reads a payment 38 times after it is paid", async () => {
    await createConfirmedBooking(server);
    const readSpy = spyOnGateway("getPayment");

    await runPolls(365);

    expect(readSpy).toHaveBeenCalledTimes(38);
  });

  it("reads a payment 17 times while its refund is pending for 10 days", async () => {
    const { booking, owner } = await createRequestedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });
    await owner.post(`/bookings/${booking.id}/decline`);
    const readSpy = spyOnGateway("getPayment");

    await runPolls(10);

    expect(readSpy).toHaveBeenCalledTimes(17);
  });
});
