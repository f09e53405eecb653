import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createConfirmedSeries,
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  payBooking,
  refundExternally,
} from "../../support/factories/bookings";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const PARTIAL_REFUND = { ownerCents: 5_000, platformCents: 0 };

async function createDeclinedBooking() {
  const { owner, ...scenario } = await createRequestedBooking(server);
  await owner.post(`/bookings/${scenario.booking.id}/decline`);
  return scenario;
}

async function createSeriesBooking() {
  const { dentist, series } = await createConfirmedSeries(server);
  return { dentist, booking: series.bookings[2] };
}

describe("a booking's version", () => {
  it.each([
    ["it is paid", createPendingBooking, ({ booking }) => payBooking(server, booking)],
    [
      "it is accepted",
      createRequestedBooking,
      ({ owner, booking }) => owner.post(`/bookings/${booking.id}/accept`),
    ],
    ["its refund succeeds", createDeclinedBooking, () => runDueJobs(server)],
    [
      "it is refunded externally",
      createConfirmedBooking,
      ({ booking }) => refundExternally(server, booking, PARTIAL_REFUND),
    ],
    [
      "its series gets an unassigned refund",
      createSeriesBooking,
      ({ booking }) => refundExternally(server, booking, PARTIAL_REFUND),
    ],
    [
      "it is reviewed",
      createCompletedBooking,
      ({ dentist, booking }) => dentist.post(`/bookings/${booking.id}/review`, { stars: 4 }),
    ],
  ])(
    "increases when %s",
    async (_change, createScenario, applyChange: (scenario) => Promise<unknown>) => {
      const scenario = await createScenario(server);
      const { version } = await fetchBooking(scenario.dentist, scenario.booking);

      await applyChange(scenario);

      expect((await fetchBooking(scenario.dentist, scenario.booking)).version).toBeGreaterThan(
        version,
      );
    },
  );

  it("is unchanged by a poll that finds no change", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await refundExternally(server, booking, PARTIAL_REFUND);
    const { version } = await fetchBooking(dentist, booking);

    await advanceClock(server, { days: 1 });

    expect((await fetchBooking(dentist, booking)).version).toBe(version);
  });
});
