import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingBooking,
  fetchBooking,
  fetchLedger,
  fetchSeries,
  refundExternally,
} from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { runOperatorCommand } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function refundBooking(booking, ...options) {
  const output = await runOperatorCommand(server, "refund-booking", booking.id, ...options);
  await runDueJobs(server);
  return output;
}

describe("operator:refund-booking", () => {
  it.each([
    [["--amount-cents=5000"], { ownerCents: 15_000, platformCents: 2_000 }],
    [["--amount-cents=20500"], { ownerCents: 0, platformCents: 1_500 }],
    [[], { ownerCents: 0, platformCents: 0 }],
  ])("with options %j leaves the provider's balances at %j", async (options, expected) => {
    const { booking } = await createCompletedBooking(server);

    await refundBooking(booking, ...options);

    expect(await fetchLedger(server, booking)).toMatchObject(expected);
  });

  it("prints the amount, the owner's part and the remainder", async () => {
    const { booking } = await createConfirmedBooking(server);

    expect(await refundBooking(booking, "--amount-cents=20500")).toBe(
      `Queued a refund of R$205.00 for booking ${booking.id}, with R$200.00 from the owner's share. Still refundable: R$15.00.`,
    );
  });

  it("refunds only the fee after a cancellation that refunded the subtotal", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);

    await refundBooking(booking);

    expect((await fetchBooking(dentist, booking)).refunds).toEqual([
      { cause: "booking_rules", status: "succeeded", amountCents: 20_000 },
      { cause: "operator", status: "succeeded", amountCents: 2_000 },
    ]);
  });

  it("cancels only the fully refunded date of a series", async () => {
    const { dentist, series } = await createConfirmedSeries(server);

    await refundBooking(series.bookings[1]);

    const { bookings } = await fetchSeries(dentist, series);
    expect(bookings.map(({ status }) => status)).toEqual(["confirmed", "cancelled", "confirmed"]);
  });

  it("cancels a booking whose failed full refund is settled manually", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });
    await refundBooking(booking);

    await runOperatorCommand(server, "settle-refund", booking.id, "--reason=Pix E1");
    await runDueJobs(server);

    expect((await fetchBooking(dentist, booking)).status).toBe("cancelled");
  });

  it("notifies the owner of the part that is taken from their share", async () => {
    const { owner, booking } = await createCompletedBooking(server);

    await refundBooking(booking);

    expect(await listNotifications(owner, "payout_refunded")).toMatchObject([
      { body: expect.stringContaining("R$\u00a0200,00") },
    ]);
  });

  it("refuses a second full refund", async () => {
    const { booking } = await createCompletedBooking(server);
    await refundBooking(booking);

    await expect(refundBooking(booking)).rejects.toThrow("has 0 cents left to refund");
  });

  it("refuses an unpaid booking", async () => {
    const { booking } = await createPendingBooking(server);

    await expect(refundBooking(booking)).rejects.toThrow("was not paid");
  });

  it("refuses while the payment has an unassigned refund", async () => {
    const { series } = await createConfirmedSeries(server);
    const [booking] = series.bookings;
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });

    await expect(refundBooking(booking)).rejects.toThrow("its payment has an unassigned refund");
  });
});
