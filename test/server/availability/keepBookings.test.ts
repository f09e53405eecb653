import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  blockPeriods,
  fetchCalendarPeriod,
  getAvailablePeriods,
} from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
  fetchBooking,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const DATE = "2027-03-10";
const slots = [{ date: DATE, period: "afternoon" }];

function blockAfternoon(ownedOffice) {
  return blockPeriods(ownedOffice, DATE, ["afternoon"], { keepBookings: true });
}

function postAction(client, booking, action, body) {
  return getSuccessBody(client.post(`/bookings/${booking.id}/${action}`, body));
}

describe("a block with keepBookings", () => {
  it.each([
    ["held", createPendingBooking],
    ["booked", createConfirmedBooking],
  ])("leaves a %s period as it is, with isBlockedOnRelease", async (state, createBooking) => {
    const scenario = await createBooking(server, { slots });

    await blockAfternoon(scenario);

    expect(await fetchCalendarPeriod(scenario, slots[0])).toMatchObject({
      state,
      isBlockedOnRelease: true,
    });
  });

  it.each([
    ["the hold expires", createPendingBooking, () => advanceClock(server, { minutes: 30 })],
    ["the request times out", createRequestedBooking, () => advanceClock(server, { hours: 24 })],
    [
      "the owner declines",
      createRequestedBooking,
      ({ owner, booking }) => postAction(owner, booking, "decline"),
    ],
    [
      "the dentist cancels",
      createConfirmedBooking,
      ({ dentist, booking }) => postAction(dentist, booking, "cancel"),
    ],
  ])("refuses a new checkout after %s", async (_event, createBooking, endBooking) => {
    const scenario = await createBooking(server, { slots });
    await blockAfternoon(scenario);

    await endBooking(scenario);

    const body = { officeId: scenario.office.id, slots, method: "pix" };
    expect((await scenario.dentist.post("/bookings", body)).body.code).toBe("slot_unavailable");
    expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe("blocked");
  });

  it("lets the hold be paid", async () => {
    const scenario = await createPendingBooking(server, { slots });
    await blockAfternoon(scenario);

    await payBooking(server, scenario.booking);

    expect((await fetchBooking(scenario.dentist, scenario.booking)).status).toBe("requested");
  });

  it("frees the other periods of a cancelled full day", async () => {
    const { booking, dentist, owner, office } = await createConfirmedBooking(server, {
      slots: [{ date: DATE, period: "full_day" }],
    });
    await blockAfternoon({ owner, office });

    await postAction(dentist, booking, "cancel");

    expect(await getAvailablePeriods(dentist, office, DATE)).toEqual(["morning", "evening"]);
  });

  it("is removed when the blocks of its date are replaced", async () => {
    const scenario = await createConfirmedBooking(server, { slots });
    await blockAfternoon(scenario);

    await blockPeriods(scenario, DATE, []);
    await postAction(scenario.dentist, scenario.booking, "cancel");

    expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe("free");
  });
});

describe("blockSlots", () => {
  it.each([
    ["owner", "decline", true, "blocked", createRequestedBooking],
    ["owner", "decline", false, "free", createRequestedBooking],
    ["owner", "cancel", true, "blocked", createConfirmedBooking],
    ["dentist", "cancel", true, "free", createConfirmedBooking],
  ])(
    "in the %s's %s, as %s, leaves the period %s",
    async (party, action, blockSlots, expectedState, createBooking) => {
      const scenario = await createBooking(server, { slots });

      await postAction(scenario[party], scenario.booking, action, { blockSlots });

      expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe(expectedState);
    },
  );

  it("blocks nothing when the cancellation is refused", async () => {
    const scenario = await createConfirmedBooking(server, { slots });
    const body = { blockSlots: true, expectedRefundCents: 1 };

    await scenario.owner.post(`/bookings/${scenario.booking.id}/cancel`, body);

    expect(await fetchCalendarPeriod(scenario, slots[0])).not.toHaveProperty("isBlockedOnRelease");
  });

  it("blocks the declined dates of a series, and not the accepted one", async () => {
    const { dentist, owner, office, series } = await createRequestedSeries(server, {
      weekCount: 2,
    });
    await postAction(owner, series.bookings[0], "accept");

    await getSuccessBody(owner.post(`/booking-series/${series.id}/decline`, { blockSlots: true }));
    await postAction(dentist, series.bookings[0], "cancel");

    expect(await getAvailablePeriods(dentist, office, "2027-03-08")).toHaveLength(4);
    expect(await getAvailablePeriods(dentist, office, "2027-03-15")).toEqual([
      "morning",
      "evening",
    ]);
  });
});
