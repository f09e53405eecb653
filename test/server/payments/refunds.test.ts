import { describe, expect, it, vi } from "vitest";

import {
  createRefund,
  listRefunds,
  settlePendingRefunds,
} from "../../fakes/paymentProvider/refunds";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function declineWithBehaviour(behaviour) {
  const scenario = await createRequestedBooking(server);
  await setProviderBehaviour(server.provider, behaviour);
  await scenario.owner.post(`/bookings/${scenario.booking.id}/decline`);
  await runDueJobs(server);
  return scenario;
}

describe("refund status", () => {
  it.each([
    ["succeeded", "succeeded", "reversed"],
    ["pending", "pending", "reversal_pending"],
    ["failed", "manual_action_required", "reversal_pending"],
  ])(
    "for a refund that is %s at the provider is %s, with payout %s",
    async (refundOutcome, refundStatus, payoutStatus) => {
      const { owner, booking } = await declineWithBehaviour({ refundOutcome });

      expect(await fetchBooking(owner, booking)).toMatchObject({
        refundCents: 22_000,
        refundStatus,
        payoutStatus,
      });
    },
  );

  it.each([
    ["succeeded", "succeeded"],
    ["failed", "manual_action_required"],
  ])("follows a pending refund that has %s, without a webhook", async (outcome, expectedStatus) => {
    const { dentist, booking } = await declineWithBehaviour({ refundOutcome: "pending" });
    await settlePendingRefunds(server.provider, outcome);

    await advanceClock(server, { minutes: 1 });

    expect((await fetchBooking(dentist, booking)).refundStatus).toBe(expectedStatus);
  });

  it("is manual_action_required for a Pix payment that is 91 days old", async () => {
    const { owner, booking } = await createConfirmedBooking(server, {
      slots: [{ date: "2027-08-02", period: "morning" }],
    });
    await advanceClock(server, { days: 91 });

    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect((await fetchBooking(owner, booking)).refundStatus).toBe("manual_action_required");
  });

  it("notifies the dentist once of a failed refund", async () => {
    const { dentist } = await declineWithBehaviour({ refundOutcome: "failed" });
    await advanceClock(server, { hours: 1 });

    const { items } = await getSuccessBody(dentist.get("/notifications"));

    expect(items.map((item) => item.type).sort()).toEqual([
      "booking_declined",
      "refund_needs_attention",
    ]);
  });
});

describe("refund retries", () => {
  it("continue through a provider outage of 20 days", async () => {
    const { booking } = await declineWithBehaviour({ isAvailable: false });
    for (let day = 0; day < 20; day += 1) await advanceClock(server, { days: 1 });

    await setProviderBehaviour(server.provider, { isAvailable: true });
    await advanceClock(server, { minutes: 5 });

    expect((await fetchLedger(server, booking)).refundedCents).toBe(22_000);
  });

  it("back off to 3 calls in the 70 seconds after a failure", async () => {
    await declineWithBehaviour({ isAvailable: false });
    const getPaymentSpy = vi.spyOn(server.dependencies.paymentGateway, "getPayment");

    for (let step = 0; step < 7; step += 1) await advanceClock(server, { seconds: 10 });

    expect(getPaymentSpy).toHaveBeenCalledTimes(3);
  });

  it("do not repeat a refund whose response was lost, after its idempotency key expires", async () => {
    const { owner, series } = await createConfirmedSeries(server);
    const [booking] = series.bookings;
    vi.spyOn(server.dependencies.paymentGateway, "createRefund").mockImplementationOnce(
      async (request) => {
        await createRefund(server.provider, request);
        throw new Error("createRefund timed out");
      },
    );
    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    await advanceClock(server, { hours: 25 });

    const refunds = await listRefunds(server.provider, booking.paymentIntentId);
    expect(refunds).toHaveLength(1);
    expect((await fetchBooking(owner, booking)).refundStatus).toBe("succeeded");
  });
});
