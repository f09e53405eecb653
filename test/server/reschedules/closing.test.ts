import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, getAvailablePeriods } from "../../support/factories/availability";
import { fetchBooking, refundExternally } from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import {
  createRescheduleRequest,
  requestReschedule,
  withdrawReschedule,
} from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// The default request moves the afternoon of 2027-03-08 to the morning of 2027-03-10.
const ALL_PERIODS = ["morning", "afternoon", "evening", "full_day"];

const declineRequest = ({ owner, booking }) =>
  getSuccessBody(owner.post(`/bookings/${booking.id}/reschedule/decline`));
const getNewDatePeriods = ({ dentist, office }) =>
  getAvailablePeriods(dentist, office, "2027-03-10");

describe.each([
  ["reschedule_declined", "dentist", declineRequest],
  ["reschedule_withdrawn", "owner", withdrawReschedule],
  ["reschedule_timed_out", "dentist", () => advanceClock(server, { hours: 24 })],
])("%s", (event, recipient, closeRequest) => {
  it("leaves the booking unchanged", async () => {
    const context = await createRescheduleRequest(server);

    await closeRequest(context);

    expect(await fetchBooking(context.dentist, context.booking)).toEqual({
      ...context.booking,
      version: context.booking.version + 1,
      rescheduleRequest: null,
      events: [...context.booking.events, expect.objectContaining({ type: event })],
    });
  });

  it("releases the held periods and keeps the one that they overlap", async () => {
    const newSlots = [{ date: "2027-03-08", period: "full_day" }];
    const context = await createRescheduleRequest(server, { newSlots });

    await closeRequest(context);

    expect(await getAvailablePeriods(context.dentist, context.office, "2027-03-08")).toEqual([
      "morning",
      "evening",
    ]);
  });

  it(`notifies the ${recipient}`, async () => {
    const context = await createRescheduleRequest(server);

    await closeRequest(context);

    expect(await listNotifications(context[recipient], event)).toHaveLength(1);
  });
});

describe("an open request", () => {
  it("cannot be accepted at expiresAt, before the deadline job has run", async () => {
    const { owner, booking } = await createRescheduleRequest(server);
    await server.clock.advance(24 * 60 * 60 * 1000);

    const response = await owner.post(`/bookings/${booking.id}/reschedule/accept`);

    expect(response.body).toMatchObject({ status: 409, code: "invalid_transition" });
  });

  it.each(["accept", "decline"])(
    "refuses to %s with the expectedSlots of an earlier request",
    async (answer) => {
      const context = await createRescheduleRequest(server);
      const { id, rescheduleRequest } = context.booking;
      await withdrawReschedule(context);
      await requestReschedule(context, [{ date: "2027-03-10", period: "full_day" }]);

      const response = await context.owner.post(`/bookings/${id}/reschedule/${answer}`, {
        expectedSlots: rescheduleRequest.slots,
      });

      expect(response.body).toMatchObject({ status: 409, code: "reschedule_changed" });
    },
  );

  it("leaves a held period blocked if the owner blocked it with keepBookings", async () => {
    const context = await createRescheduleRequest(server);
    await blockPeriods(context, "2027-03-10", ["morning"], { keepBookings: true });

    await declineRequest(context);

    expect(await getNewDatePeriods(context)).toEqual(["afternoon", "evening"]);
  });

  it.each([
    [
      "the dentist cancels",
      ({ dentist, booking }) => dentist.post(`/bookings/${booking.id}/cancel`),
    ],
    [
      "the owner cancels with blockSlots",
      ({ owner, booking }) => owner.post(`/bookings/${booking.id}/cancel`, { blockSlots: true }),
    ],
    [
      "the total is refunded outside the app",
      ({ booking }) =>
        refundExternally(server, booking, { ownerCents: 20_000, platformCents: 2_000 }),
    ],
  ])("ends and releases its hold when %s", async (_cause, cancelBooking) => {
    const context = await createRescheduleRequest(server);

    await cancelBooking(context);
    await runDueJobs(server);

    expect(await fetchBooking(context.dentist, context.booking)).toMatchObject({
      status: "cancelled",
      rescheduleRequest: null,
    });
    expect(await getNewDatePeriods(context)).toEqual(ALL_PERIODS);
  });

  it("times out before the booking completes when both deadlines are due", async () => {
    const { dentist, booking } = await createRescheduleRequest(server);

    await advanceClockTo(server, booking.endsAt);

    const { events } = await fetchBooking(dentist, booking);
    expect(events.slice(-2)).toMatchObject([
      { type: "reschedule_timed_out" },
      { type: "completed" },
    ]);
  });

  it.each(["dentist", "owner"])(
    "stays open when the %s tries to delete their account",
    async (party) => {
      const context = await createRescheduleRequest(server);

      const response = await context[party].delete("/me");

      expect(response.body.code).toBe("has_confirmed_bookings");
      expect(await fetchBooking(context.dentist, context.booking)).toEqual(context.booking);
    },
  );
});
