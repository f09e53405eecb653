import { describe, expect, it } from "vitest";

import {
  blockPeriods,
  fetchCalendarPeriod,
  getAvailablePeriods,
  setSchedule,
} from "../../support/factories/availability";
import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const slots = [{ date: "2027-03-10", period: "afternoon" }];

describe("a booking in the owner's calendar", () => {
  it("is held, with no booking id or name, until it is paid", async () => {
    const scenario = await createPendingBooking(server, { slots });

    expect(await fetchCalendarPeriod(scenario, slots[0])).toEqual({
      period: "afternoon",
      state: "held",
      bookingId: null,
      dentistName: null,
    });
  });

  it.each([
    ["requested", createRequestedBooking],
    ["confirmed", createConfirmedBooking],
    ["completed", createCompletedBooking],
  ])("is booked, with its id and the dentist's name, when %s", async (status, createBooking) => {
    const scenario = await createBooking(server, { slots });

    expect(await fetchCalendarPeriod(scenario, slots[0])).toEqual({
      period: "afternoon",
      state: "booked",
      isRequested: status === "requested" || undefined,
      bookingId: scenario.booking.id,
      dentistName: "Ana Souza",
    });
  });

  it("is free again when the Pix hold expires after 30 minutes", async () => {
    const scenario = await createPendingBooking(server, { slots });

    await advanceClock(server, { minutes: 30 });

    expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe("free");
  });

  it("stays booked when the schedule closes its period", async () => {
    const scenario = await createConfirmedBooking(server, { slots });

    await setSchedule(scenario, { weekdays: [] });

    expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe("booked");
  });

  it("stays booked when the blocks of its date are replaced", async () => {
    const scenario = await createConfirmedBooking(server, { slots });

    await blockPeriods(scenario, "2027-03-10", ["morning"]);

    expect((await fetchCalendarPeriod(scenario, slots[0])).state).toBe("booked");
  });
});

describe("a block over a booking", () => {
  const days = [
    { date: "2027-03-09", periods: [] },
    { date: "2027-03-10", periods: ["morning", "full_day"] },
  ];

  it.each([
    ["held", createPendingBooking],
    ["booked", createConfirmedBooking],
  ])("answers 409 naming the entry that overlaps a %s slot", async (_state, createBooking) => {
    const { owner, office } = await createBooking(server, { slots });

    const { body } = await owner.put(`/offices/${office.id}/blocks`, { days });

    expect(body).toMatchObject({
      status: 409,
      code: "slot_unavailable",
      errors: [{ field: "days.1.periods.1", code: "slot_unavailable" }],
    });
  });

  it("leaves the other dates of the request unchanged", async () => {
    const { owner, office } = await createPendingBooking(server, { slots });
    await blockPeriods({ owner, office }, "2027-03-09", ["full_day"]);

    await owner.put(`/offices/${office.id}/blocks`, { days });

    expect(await getAvailablePeriods(owner, office, "2027-03-09")).toEqual([]);
  });

  it("lets exactly one of a concurrent block and booking succeed", async () => {
    const { owner, office } = await createPublishedOffice(server);
    const dentist = await createDentist(server);

    const responses = await Promise.all([
      owner.put(`/offices/${office.id}/blocks`, { days }),
      dentist.post("/bookings", { officeId: office.id, slots, method: "pix" }),
    ]);

    const refusals = responses.filter((response) => !response.ok);
    expect(refusals.map((response) => response.body.code)).toEqual(["slot_unavailable"]);
  });
});
