import { describe, expect, it } from "vitest";

import {
  createConfirmedSeries,
  createPendingSeries,
  createRequestedSeries,
  fetchLedger,
  fetchSeries,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchStatuses(client, series) {
  return (await fetchSeries(client, series)).bookings.map((booking) => booking.status);
}

describe("an unpaid series", () => {
  it("has one booking per date", async () => {
    const { office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);
    const slots = [
      { date: "2027-03-15", period: "morning" },
      { date: "2027-03-08", period: "afternoon" },
      { date: "2027-03-08", period: "morning" },
    ];

    const response = await dentist.post("/booking-series", {
      officeId: office.id,
      slots,
      method: "pix",
      expectedTotalCents: 66_000,
    });

    expect(response.body.bookings).toMatchObject([
      { totalCents: 44_000, series: { position: 1, bookingCount: 2, totalCents: 66_000 } },
      { totalCents: 22_000, series: { position: 2, bookingCount: 2, totalCents: 66_000 } },
    ]);
  });

  it("is paid by one payment for the sum of the totals", async () => {
    const { dentist, series } = await createPendingSeries(server);

    const ledger = await payBooking(server, series.bookings[2]);

    expect(ledger.paidCents).toBe(66_000);
    expect(await fetchStatuses(dentist, series)).toEqual(["requested", "requested", "requested"]);
  });

  it("expires as a whole", async () => {
    const { dentist, series } = await createPendingSeries(server);

    await advanceClock(server, { minutes: 30 });

    expect(await fetchStatuses(dentist, series)).toEqual(["expired", "expired", "expired"]);
  });

  it("is cancelled as a whole", async () => {
    const { dentist, series } = await createPendingSeries(server);

    await dentist.post(`/bookings/${series.bookings[1].id}/cancel`);

    expect(await fetchStatuses(dentist, series)).toEqual(["cancelled", "cancelled", "cancelled"]);
  });
});

describe("a paid series", () => {
  it("notifies the owner once", async () => {
    const { owner } = await createRequestedSeries(server);

    const response = await owner.get("/notifications");

    expect(response.body.items).toMatchObject([{ type: "booking_requested" }]);
  });

  it("accepts the remaining dates after one was declined", async () => {
    const { owner, series } = await createRequestedSeries(server);
    await owner.post(`/bookings/${series.bookings[1].id}/decline`);

    await owner.post(`/booking-series/${series.id}/accept`);

    expect(await fetchStatuses(owner, series)).toEqual(["confirmed", "declined", "confirmed"]);
  });

  it("refunds 66000 when all three dates are declined", async () => {
    const { owner, series } = await createRequestedSeries(server);

    await owner.post(`/booking-series/${series.id}/decline`);
    await runDueJobs(server);

    expect((await fetchLedger(server, series.bookings[0])).refundedCents).toBe(66_000);
  });

  it("refunds 20000 and leaves eleven confirmed when the fifth of twelve is cancelled", async () => {
    const { dentist, series } = await createConfirmedSeries(server, { weekCount: 12 });

    await dentist.post(`/bookings/${series.bookings[4].id}/cancel`);
    await runDueJobs(server);

    expect((await fetchLedger(server, series.bookings[4])).refundedCents).toBe(20_000);
    expect(await fetchStatuses(dentist, series)).toEqual(
      Array(12).fill("confirmed").with(4, "cancelled"),
    );
  });

  it("completes each date at its own end", async () => {
    const { dentist, series } = await createConfirmedSeries(server);

    await advanceClockTo(server, series.bookings[0].endsAt);

    expect(await fetchStatuses(dentist, series)).toEqual(["completed", "confirmed", "confirmed"]);
  });
});
