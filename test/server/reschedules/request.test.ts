import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  blockPeriods,
  fetchCalendarPeriod,
  getAvailablePeriods,
  setSchedule,
} from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import {
  createRescheduleRequest,
  requestReschedule,
  withdrawReschedule,
} from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// It is 2027-03-01T15:00Z. The default booking is a R$200 afternoon from 2027-03-08T16:00Z.
const BOOKED_SLOT = { date: "2027-03-08", period: "afternoon" };
const NEW_SLOT = { date: "2027-03-10", period: "morning" };

function postRequest({ dentist, booking }, slots = [NEW_SLOT]) {
  return dentist.post(`/bookings/${booking.id}/reschedule`, { slots });
}

describe("POST /bookings/:id/reschedule", () => {
  it("holds the new slot and keeps the old one", async () => {
    const { dentist, office } = await createRescheduleRequest(server);

    expect(await getAvailablePeriods(dentist, office, "2027-03-08")).toEqual([
      "morning",
      "evening",
    ]);
    expect(await getAvailablePeriods(dentist, office, "2027-03-10")).toEqual([
      "afternoon",
      "evening",
    ]);
  });

  it("prices the request at today's prices and leaves the booking's amounts", async () => {
    const newSlots = [{ date: "2027-03-10", period: "evening" }];

    const { booking } = await createRescheduleRequest(server, { newSlots });

    expect(booking).toMatchObject({
      status: "confirmed",
      slots: [BOOKED_SLOT],
      totalCents: 22_000,
      rescheduleRequest: { slots: newSlots, subtotalCents: 25_000 },
    });
  });

  it.each([
    ["24 hours", "2027-03-08", "2027-03-10", "2027-03-02T15:00:00.000Z"],
    ["the old first slot", "2027-03-02", "2027-03-10", "2027-03-02T10:00:00.000Z"],
    ["the new first slot", "2027-03-08", "2027-03-02", "2027-03-02T10:00:00.000Z"],
  ])("expires at %s when that is soonest", async (_limit, oldDate, newDate, expectedInstant) => {
    const { booking } = await createRescheduleRequest(server, {
      slots: [{ date: oldDate, period: "morning" }],
      newSlots: [{ date: newDate, period: "morning" }],
    });

    expect(booking.rescheduleRequest.expiresAt).toBe(expectedInstant);
  });

  it("keeps a slot that the schedule has closed since it was booked", async () => {
    const slots = [BOOKED_SLOT, { date: "2027-03-09", period: "morning" }];
    const context = await createConfirmedBooking(server, { slots });
    await setSchedule(context, { weekdays: [{ weekday: 3, periods: ["morning"] }] });

    const booking = await requestReschedule(context, [NEW_SLOT, BOOKED_SLOT]);

    expect(booking.rescheduleRequest.slots).toEqual([BOOKED_SLOT, NEW_SLOT]);
  });

  it.each([
    ["blocked", (context) => blockPeriods(context, "2027-03-10", ["morning"])],
    [
      "closed",
      (context) => setSchedule(context, { weekdays: [{ weekday: 1, periods: ["morning"] }] }),
    ],
    [
      "in another booking of the same dentist",
      (context) =>
        createPendingBooking(server, { ...context, slots: [{ ...NEW_SLOT, period: "full_day" }] }),
    ],
  ])("answers slot_unavailable for a slot that is %s", async (_state, takeSlot) => {
    const context = await createConfirmedBooking(server);
    await takeSlot(context);

    expect((await postRequest(context)).body).toMatchObject({
      status: 409,
      code: "slot_unavailable",
    });
  });

  it.each([
    [[NEW_SLOT, BOOKED_SLOT], { field: "slots", code: "too_many_items", limit: 1 }],
    [
      [{ date: "2027-03-01", period: "evening" }],
      { field: "slots.0.date", code: "date_out_of_range" },
    ],
  ])("refuses the slots %j with %j", async (slots, expectedError) => {
    const response = await postRequest(await createConfirmedBooking(server), slots);

    expect(response.body).toMatchObject({ status: 422, errors: [expectedError] });
  });

  it.each([
    ["is not confirmed", () => createRequestedBooking(server)],
    ["already has the slots", () => createConfirmedBooking(server, { slots: [NEW_SLOT] })],
    [
      "has an open request",
      () => createRescheduleRequest(server, { newSlots: [{ ...NEW_SLOT, period: "evening" }] }),
    ],
  ])("answers invalid_transition if the booking %s", async (_state, createContext) => {
    const response = await postRequest(await createContext());

    expect(response.body).toMatchObject({ status: 409, code: "invalid_transition" });
  });

  it("answers invalid_transition at the instant that the booking starts", async () => {
    const context = await createConfirmedBooking(server);
    await advanceClockTo(server, "2027-03-08T16:00:00Z");

    expect((await postRequest(context)).body.code).toBe("invalid_transition");
  });

  it("answers office_unavailable for a paused office", async () => {
    const context = await createConfirmedBooking(server);
    await getSuccessBody(
      context.owner.patch(`/offices/${context.office.id}`, { status: "paused" }),
    );

    expect((await postRequest(context)).body.code).toBe("office_unavailable");
  });

  it("refuses a booking's 21st request", async () => {
    const context = await createConfirmedBooking(server);
    for (let index = 0; index < 20; index++) {
      await requestReschedule(context, [NEW_SLOT]);
      await withdrawReschedule(context);
    }

    expect((await postRequest(context)).body.code).toBe("reschedule_limit_reached");
  });
});

describe("the owner's view of a request", () => {
  it("lists it among the requests, without other confirmed bookings", async () => {
    const context = await createRescheduleRequest(server);
    await createConfirmedBooking(server, {
      ...context,
      slots: [{ ...NEW_SLOT, period: "evening" }],
    });

    const { body } = await context.owner.get("/bookings?role=advertiser&segment=requests");

    expect(body.items.map(({ id }) => id)).toEqual([context.booking.id]);
  });

  it("counts it in the badge", async () => {
    const { owner } = await createRescheduleRequest(server);

    expect((await owner.get("/me/badges")).body.pendingRequestCount).toBe(1);
  });

  it("has a notification with both dates and the deadline", async () => {
    const { owner } = await createRescheduleRequest(server);

    const [notification] = await listNotifications(owner, "reschedule_requested");

    expect(notification.body).toContain(
      "(8 de março, tarde) para 10 de março, manhã. Responda até 2 de março, às 12:00",
    );
  });

  it("shows the new period as held by the booking in the office calendar", async () => {
    const { owner, office, booking } = await createRescheduleRequest(server);

    expect(await fetchCalendarPeriod({ owner, office }, NEW_SLOT)).toMatchObject({
      state: "held",
      bookingId: booking.id,
    });
  });
});
