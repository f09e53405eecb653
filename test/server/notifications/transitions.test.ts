import { describe, expect, it } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
  payBooking,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const slots = [{ date: "2027-03-09", period: "afternoon" }];

/** Oldest first. */
async function listEnglishBodies(user) {
  await user.patch("/me", { language: "en" });
  const response = await user.get("/notifications");
  return response.body.items.map(({ body }) => body).reverse();
}

describe("notifications of booking transitions", () => {
  it("names the total as owed on a decline, then reports the settled refund", async () => {
    const { owner, dentist, booking } = await createRequestedBooking(server, { slots });

    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);

    expect(await listEnglishBodies(dentist)).toEqual([
      "The advertiser declined your request for Consultório na Paulista (9 March, afternoon). You will get R$220.00 back.",
      "Your refund of R$220.00 for Consultório na Paulista (9 March, afternoon) has been sent.",
    ]);
  });

  it("reports no settled refund while the provider's refund is pending", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server, { slots });
    await setProviderBehaviour(server.provider, { refundOutcome: "pending" });

    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect((await listEnglishBodies(dentist)).at(-1)).toBe(
      "Your booking of Consultório na Paulista (9 March, afternoon) was cancelled. You will get R$220.00 back.",
    );
  });

  it("tells the dentist that the operator will handle a failed refund", async () => {
    const { owner, dentist, booking } = await createRequestedBooking(server, { slots });
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });

    await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);

    expect((await listEnglishBodies(dentist)).at(-1)).toBe(
      "Your refund of R$220.00 for Consultório na Paulista (9 March, afternoon) could not be made automatically. Our team will handle it.",
    );
  });

  it("reports the subtotal as the refund of a dentist's cancellation", async () => {
    const { dentist, booking } = await createConfirmedBooking(server, { slots });

    await dentist.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect((await listEnglishBodies(dentist)).at(-1)).toContain("Your refund of R$200.00");
  });

  it("tells the owner that a cancellation within 48 hours keeps the payout", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server, {
      slots: [{ date: "2027-03-02", period: "afternoon" }],
    });

    await dentist.post(`/bookings/${booking.id}/cancel`);

    expect((await listEnglishBodies(owner)).at(-1)).toContain("You keep R$200.00.");
  });

  it("reports an expired hold, then a late payment", async () => {
    const { dentist, booking } = await createPendingBooking(server, { slots });
    await advanceClock(server, { minutes: 30 });

    await payBooking(server, booking);

    expect((await listEnglishBodies(dentist)).slice(0, 2)).toEqual([
      "The payment for Consultório na Paulista (9 March, afternoon) was not confirmed in time. If you did pay, the total comes back to you.",
      "Your payment for Consultório na Paulista (9 March, afternoon) arrived when the booking was no longer open. You will get R$220.00 back.",
    ]);
  });

  it("tells the owner of a request that timed out", async () => {
    const { owner, booking } = await createRequestedBooking(server, { slots });

    await advanceClock(server, { hours: 24 });

    expect(await listNotifications(owner, "request_missed")).toMatchObject([
      { bookingId: booking.id },
    ]);
  });

  it("tells both parties of a cancellation by a refund outside the app", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server, { slots });

    await refundExternally(server, booking, { ownerCents: 20_000, platformCents: 2_000 });

    expect(await listNotifications(owner, "cancelled_by_refund")).toHaveLength(1);
    expect(await listNotifications(dentist, "cancelled_by_refund")).toHaveLength(1);
  });

  it("keeps R$50 in the text of an external refund after a later refund of R$170 fails", async () => {
    const { owner, dentist, booking } = await createConfirmedBooking(server, { slots });
    await refundExternally(server, booking, { ownerCents: 5_000, platformCents: 0 });
    await setProviderBehaviour(server.provider, { refundOutcome: "failed" });

    await owner.post(`/bookings/${booking.id}/cancel`);
    await runDueJobs(server);

    expect((await listEnglishBodies(dentist)).slice(1)).toEqual([
      "Your refund of R$50.00 for Consultório na Paulista (9 March, afternoon) has been sent.",
      expect.stringContaining("You will get R$170.00 back."),
      expect.stringMatching(/^Your refund of R\$170.00 .* could not be made/),
    ]);
  });

  it("sends the dentist 2 notifications when a series of 12 dates times out", async () => {
    const { dentist } = await createRequestedSeries(server, { weekCount: 12 });

    await advanceClock(server, { hours: 24 });

    expect(await listEnglishBodies(dentist)).toEqual([
      "Your request for Consultório na Paulista (8, 15, 22 and 29 March and 5 and 12 April, afternoon, and 6 more dates) was not answered in time. You will get R$2,640.00 back.",
      "Your refund of R$2,640.00 for Consultório na Paulista (8, 15, 22 and 29 March and 5 and 12 April, afternoon, and 6 more dates) has been sent.",
    ]);
  });
});
