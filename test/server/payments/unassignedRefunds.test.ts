import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createConfirmedSeries,
  fetchBooking,
  fetchLedger,
  fetchSeries,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { assignRefund, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const ONE_DATE = { ownerCents: 20_000, platformCents: 2_000 };
const TWO_DATES = { ownerCents: 40_000, platformCents: 4_000 };

/** A confirmed series of three R$220 dates, with `split` refunded in the dashboard. */
async function createRefundedSeries(split) {
  const scenario = await createConfirmedSeries(server);
  await refundExternally(server, scenario.series.bookings[0], split);
  return { ...scenario, bookings: scenario.series.bookings };
}

describe("a partial external refund of a series", () => {
  it("is shown as unassigned, and changes no date", async () => {
    const { owner, series } = await createRefundedSeries(ONE_DATE);

    expect((await fetchSeries(owner, series)).bookings).toMatchObject(
      Array(3).fill({
        status: "confirmed",
        refunds: [],
        payoutCents: 20_000,
        unassignedRefundCents: 22_000,
      }),
    );
  });

  it("is listed in operator.unassigned_refunds with the id of each date", async () => {
    const { bookings } = await createRefundedSeries(ONE_DATE);

    expect(await selectOperatorView(server, "unassigned_refunds")).toMatchObject([
      {
        amount_cents: 22_000,
        cause: "dashboard",
        booking_id_by_date: { "2027-03-15 13:00": bookings[1].id },
      },
    ]);
  });

  it("is listed with all 3 bookings after one moves to the date of another", async () => {
    const { dentist, owner, bookings } = await createRefundedSeries(ONE_DATE);
    const slots = [{ date: "2027-03-15", period: "morning" }];
    await rescheduleBooking({ dentist, owner, booking: bookings[0] }, slots);

    const [refund] = await selectOperatorView(server, "unassigned_refunds");

    expect(Object.keys(refund.booking_id_by_date)).toHaveLength(3);
  });

  it("is counted in the owner's earnings", async () => {
    const { owner, series } = await createRefundedSeries(ONE_DATE);

    const { netCents, items } = await getSuccessBody(owner.get("/me/earnings"));

    expect(netCents).toBe(40_000);
    expect(items).toContainEqual(
      expect.objectContaining({ amountCents: -20_000, unassignedSeriesId: series.id }),
    );
  });

  it("puts the refund of a later cancellation on hold", async () => {
    const { owner, bookings } = await createRefundedSeries(ONE_DATE);

    await owner.post(`/bookings/${bookings[1].id}/cancel`);
    await advanceClock(server, { days: 1 });

    expect((await fetchLedger(server, bookings[1])).refundedCents).toBe(22_000);
    expect((await fetchBooking(owner, bookings[1])).refunds).toEqual([
      { cause: "booking_rules", status: "on_hold", amountCents: 22_000 },
    ]);
  });

  it("notifies the dentist once of a refund on hold", async () => {
    const { dentist, owner, bookings } = await createRefundedSeries(ONE_DATE);

    await owner.post(`/bookings/${bookings[1].id}/cancel`);
    await advanceClock(server, { days: 1 });

    expect(await listNotifications(dentist, "refund_on_hold")).toHaveLength(1);
  });

  it("cancels the other dates if it takes all but the fee kept of a cancelled date", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await dentist.post(`/bookings/${series.bookings[0].id}/cancel`);
    await runDueJobs(server);

    await refundExternally(server, series.bookings[0], TWO_DATES);

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject([
      { statusReason: "dentist_cancelled", refundCents: 20_000 },
      { status: "cancelled", statusReason: "external_refund", refundCents: 22_000 },
      { status: "cancelled", statusReason: "external_refund", refundCents: 22_000 },
    ]);
  });

  it("is not assigned to the only date that is not completed", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 2 });
    await advanceClock(server, { days: 8 });

    await refundExternally(server, series.bookings[0], ONE_DATE);

    expect((await fetchBooking(dentist, series.bookings[1])).status).toBe("confirmed");
  });

  it("is assigned once a second one takes the rest of the payment", async () => {
    const { dentist, series, bookings } = await createRefundedSeries(ONE_DATE);

    await refundExternally(server, bookings[0], TWO_DATES);

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject(
      Array(3).fill({ status: "cancelled", refundCents: 22_000, unassignedRefundCents: 0 }),
    );
  });
});

describe("assignRefundManually", () => {
  it.each([
    ["the cancelled date", 1, 22_000],
    ["another date", 0, 44_000],
  ])("to %s (index %i) leaves %i cents refunded in all", async (_name, index, expectedCents) => {
    const { owner, bookings } = await createRefundedSeries(ONE_DATE);
    await owner.post(`/bookings/${bookings[1].id}/cancel`);

    await assignRefund(server, bookings[index]);

    expect((await fetchLedger(server, bookings[1])).refundedCents).toBe(expectedCents);
  });

  it("cancels a date whose total it covers, and no other", async () => {
    const { owner, series, bookings } = await createRefundedSeries(ONE_DATE);

    await assignRefund(server, bookings[1]);

    expect((await fetchSeries(owner, series)).bookings).toMatchObject([
      { status: "confirmed", payoutCents: 20_000 },
      { status: "cancelled", statusReason: "external_refund", payoutCents: 0 },
      { status: "confirmed", payoutCents: 20_000 },
    ]);
  });

  it("leaves the failed refund of another date owed", async () => {
    const { owner, series } = await createConfirmedSeries(server);
    const { bookings } = series;
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await owner.post(`/bookings/${bookings[2].id}/cancel`);
    await runDueJobs(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "succeeded" });
    await refundExternally(server, bookings[0], ONE_DATE);

    await assignRefund(server, bookings[0]);

    expect(await selectOperatorView(server, "refunds_needing_action")).toMatchObject([
      { booking_id: bookings[2].id, amount_cents: 22_000 },
    ]);
  });

  it("keeps the refund on its date when another date is cancelled", async () => {
    const { dentist, series, bookings } = await createRefundedSeries({
      ownerCents: 5_000,
      platformCents: 0,
    });
    await assignRefund(server, bookings[0]);

    await dentist.post(`/bookings/${bookings[2].id}/cancel`);
    await runDueJobs(server);

    expect((await fetchSeries(dentist, series)).bookings).toMatchObject([
      { refundCents: 5_000 },
      { refundCents: null },
      { refundCents: 20_000 },
    ]);
  });

  it.each([
    [undefined, 22_000, 22_000],
    [5_000, 5_000, 39_000],
  ])(
    "with amountCents %s assigns %i of 44000 cents and leaves %i",
    async (amountCents, refundCents, unassignedRefundCents) => {
      const { dentist, bookings } = await createRefundedSeries(TWO_DATES);

      await assignRefund(server, bookings[0], amountCents);

      expect(await fetchBooking(dentist, bookings[0])).toMatchObject({
        refundCents,
        unassignedRefundCents,
      });
    },
  );

  it("lets the other dates be refunded in full after the owner paid one date's fee", async () => {
    const { owner, bookings } = await createRefundedSeries({
      ownerCents: 22_000,
      platformCents: 0,
    });
    await assignRefund(server, bookings[0]);

    for (const { id } of bookings.slice(1)) await owner.post(`/bookings/${id}/cancel`);
    await runDueJobs(server);

    expect((await fetchLedger(server, bookings[0])).refundedCents).toBe(66_000);
  });

  it("does not repeat the owner's notification", async () => {
    const { owner, bookings } = await createRefundedSeries(TWO_DATES);

    await assignRefund(server, bookings[0]);

    expect(await listNotifications(owner, "payout_refunded")).toMatchObject([
      { body: expect.stringMatching(/R\$\s?400[.,]00/) },
    ]);
  });

  it("refuses more than the booking's total", async () => {
    const { bookings } = await createRefundedSeries(TWO_DATES);

    await expect(assignRefund(server, bookings[0], 22_001)).rejects.toThrow("the maximum is 22000");
  });

  it.each([
    [ONE_DATE, "has no unassigned refund"],
    [TWO_DATES, "is already refunded in full"],
    [{ ownerCents: 44_000, platformCents: 0 }, "is already refunded in full"],
  ])("refuses to repeat an assignment from %j", async (split, expectedMessage) => {
    const { bookings } = await createRefundedSeries(split);
    await assignRefund(server, bookings[0]);

    await expect(assignRefund(server, bookings[0])).rejects.toThrow(expectedMessage);
  });
});
