import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, openPeriods, setSchedule } from "../../support/factories/availability";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createRescheduleRequest } from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// Today is Monday 2027-03-01, so the next 30 days have 5 Tuesdays.
const TUESDAY_MORNINGS = { weekdays: [{ weekday: 2, periods: ["morning"] }] };

async function fetchOccupancy({ owner }) {
  return (await getSuccessBody(owner.get("/me/statistics"))).occupancies[0];
}

describe("the occupancy of the next 30 days", () => {
  it("counts a confirmed full day as 3 of 90 periods", async () => {
    const slots = [{ date: "2027-03-31", period: "full_day" }];

    const { upcoming } = await fetchOccupancy(await createConfirmedBooking(server, { slots }));

    expect(upcoming).toEqual({ bookedPeriodCount: 3, offeredPeriodCount: 90 });
  });

  it("omits a booking on day 31", async () => {
    const slots = [{ date: "2027-04-01", period: "morning" }];

    const { upcoming } = await fetchOccupancy(await createConfirmedBooking(server, { slots }));

    expect(upcoming.bookedPeriodCount).toBe(0);
  });

  it("counts a request as offered, not as booked", async () => {
    const { upcoming } = await fetchOccupancy(await createRequestedBooking(server));

    expect(upcoming).toEqual({ bookedPeriodCount: 0, offeredPeriodCount: 90 });
  });

  it("counts a booking with an open reschedule request once", async () => {
    const { upcoming } = await fetchOccupancy(await createRescheduleRequest(server));

    expect(upcoming).toEqual({ bookedPeriodCount: 1, offeredPeriodCount: 90 });
  });

  it("offers no closed or blocked period", async () => {
    const context = await createPublishedOffice(server);
    await setSchedule(context, TUESDAY_MORNINGS);
    await blockPeriods(context, "2027-03-09", ["morning"]);

    expect((await fetchOccupancy(context)).upcoming.offeredPeriodCount).toBe(4);
  });

  it("offers an opening on a day that the schedule closes", async () => {
    const context = await createPublishedOffice(server);
    await setSchedule(context, TUESDAY_MORNINGS);
    await openPeriods(context, "2027-03-06", ["afternoon"]);

    expect((await fetchOccupancy(context)).upcoming.offeredPeriodCount).toBe(6);
  });

  it.each([
    ["morning", 30],
    ["full_day", 90],
  ])("of an office with only a %s price offers %i periods", async (period, expectedCount) => {
    const context = await createPublishedOffice(server, {
      prices: [{ period, priceCents: 20_000 }],
    });

    expect((await fetchOccupancy(context)).upcoming.offeredPeriodCount).toBe(expectedCount);
  });
});

describe("the occupancy of the last 30 days", () => {
  it("starts on the day after the office was created", async () => {
    const { past } = await fetchOccupancy(await createCompletedBooking(server));

    expect(past).toEqual({ bookedPeriodCount: 1, offeredPeriodCount: 21 });
  });

  it.each([
    ["2027-04-06T23:59:59-03:00", 1],
    ["2027-04-07T00:00:00-03:00", 0],
  ])("at %s counts %i periods of 2027-03-08", async (instant, bookedPeriodCount) => {
    const context = await createConfirmedBooking(server);

    await advanceClockTo(server, instant);

    expect((await fetchOccupancy(context)).past).toEqual({
      bookedPeriodCount,
      offeredPeriodCount: 90,
    });
  });
});

describe("GET /me/statistics", () => {
  it("omits drafts and other owners' offices", async () => {
    await createPublishedOffice(server);
    const { owner } = await createDraftOffice(server);

    expect((await owner.get("/me/statistics")).body.occupancies).toEqual([]);
  });

  it.each([
    ["2027-04-01T02:59:00Z", { month: "2027-03", netCents: 20_000 }],
    ["2027-04-01T03:00:00Z", { month: "2027-04", netCents: 0 }],
  ])("at %s, has the earnings %j after a payment in March", async (instant, expected) => {
    const { owner } = await createConfirmedBooking(server);

    await advanceClockTo(server, instant);

    expect((await owner.get("/me/statistics")).body.earnings).toEqual(expected);
  });
});
