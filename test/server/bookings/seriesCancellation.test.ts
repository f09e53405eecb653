import { describe, expect, it } from "vitest";

import { getAvailablePeriods } from "../../support/factories/availability";
import {
  createConfirmedSeries,
  createPendingSeries,
  createRequestedSeries,
  fetchLedger,
  fetchSeries,
} from "../../support/factories/bookings";
import { advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// The factories book R$200 afternoons on 8, 15 and 22 March.
function cancelSeries(client, series, body = {}) {
  return client.post(`/booking-series/${series.id}/cancel`, body);
}

function listOutcomes({ bookings }) {
  return bookings.map(({ status, refundCents }) => `${status} ${refundCents}`);
}

describe("POST /booking-series/:id/cancel", () => {
  it("applies each date's own refund deadline for the dentist", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await advanceClockTo(server, "2027-03-13T13:00:00-03:00");

    const { body } = await cancelSeries(dentist, series, { expectedRefundCents: 20_000 });

    expect(listOutcomes(body)).toEqual(["completed null", "cancelled 0", "cancelled 20000"]);
  });

  it("refunds the totals for the owner, and keeps a date at its startsAt", async () => {
    const { owner, series } = await createConfirmedSeries(server);
    await advanceClockTo(server, series.bookings[0].startsAt);

    const { body } = await cancelSeries(owner, series, { expectedRefundCents: 44_000 });

    expect(listOutcomes(body)).toEqual(["confirmed null", "cancelled 22000", "cancelled 22000"]);
  });

  it.each([
    ["dentist", 64_000, ["cancelled 20000", "cancelled 22000", "cancelled 22000"]],
    ["owner", 66_000, ["cancelled 22000", "declined 22000", "declined 22000"]],
  ])(
    "ends a confirmed and two requested dates for the %s",
    async (party, expectedRefundCents, expectedOutcomes) => {
      const { series, ...parties } = await createRequestedSeries(server);
      await parties.owner.post(`/bookings/${series.bookings[0].id}/accept`);

      const { body } = await cancelSeries(parties[party], series, { expectedRefundCents });

      expect(listOutcomes(body)).toEqual(expectedOutcomes);
    },
  );

  it("cancels an unpaid series without a refund", async () => {
    const { dentist, series } = await createPendingSeries(server, { weekCount: 2 });

    const { body } = await cancelSeries(dentist, series);

    expect(listOutcomes(body)).toEqual(["cancelled null", "cancelled null"]);
  });

  it("answers refund_changed and cancels nothing if expectedRefundCents differs", async () => {
    const { dentist, series } = await createConfirmedSeries(server);

    const { body } = await cancelSeries(dentist, series, { expectedRefundCents: 66_000 });

    expect(body).toMatchObject({ status: 409, code: "refund_changed" });
    expect(await fetchSeries(dentist, series)).toEqual(series);
  });

  it("answers booking_changed if a date has moved out of expectedSlots", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    const expectedSlots = series.bookings.flatMap((booking) => booking.slots);
    const newSlots = [{ date: "2027-03-17", period: "afternoon" }];
    await rescheduleBooking({ dentist, owner, booking: series.bookings[1] }, newSlots);

    const { body } = await cancelSeries(dentist, series, { expectedSlots });

    expect(body).toMatchObject({ status: 409, code: "booking_changed" });
  });

  it("cancels the later dates if the first of expectedSlots has started", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    const expectedSlots = series.bookings.flatMap((booking) => booking.slots);
    await advanceClockTo(server, series.bookings[0].startsAt);

    const { body } = await cancelSeries(dentist, series, { expectedSlots });

    expect(listOutcomes(body)).toEqual(["confirmed null", "cancelled 20000", "cancelled 20000"]);
  });

  it("refunds and notifies once for two simultaneous requests", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);

    const responses = await Promise.all([1, 2].map(() => cancelSeries(dentist, series)));
    await runDueJobs(server);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await fetchLedger(server, series.bookings[0])).toMatchObject({ refundedCents: 60_000 });
    expect(await listNotifications(owner, "cancelled_by_dentist")).toHaveLength(1);
  });

  it.each([
    ["owner", false],
    ["dentist", true],
  ])("with blockSlots from the %s, leaves the slots available: %s", async (party, isAvailable) => {
    const { office, series, ...parties } = await createConfirmedSeries(server);

    await cancelSeries(parties[party], series, { blockSlots: true });

    const periods = await getAvailablePeriods(parties.dentist, office, "2027-03-22");
    expect(periods.includes("afternoon")).toBe(isAvailable);
  });
});
