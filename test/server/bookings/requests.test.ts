import { DAY_MS } from "@meumocho/server/time/durations";
import { describe, expect, it } from "vitest";

import {
  createCompletedBooking,
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  fetchLedger,
} from "../../support/factories/bookings";
import { advanceClock, advanceClockTo, runDueJobs } from "../../support/factories/clock";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("the owner's answer", () => {
  it("confirms the booking on accept", async () => {
    const { owner, booking } = await createRequestedBooking(server);

    const response = await owner.post(`/bookings/${booking.id}/accept`);

    expect(response.body).toMatchObject({
      status: "confirmed",
      confirmedAt: "2027-03-01T15:00:00.000Z",
      payoutStatus: "paid",
    });
  });

  it("refunds the total on decline", async () => {
    const { owner, booking } = await createRequestedBooking(server);

    const response = await owner.post(`/bookings/${booking.id}/decline`);
    await runDueJobs(server);

    expect(response.body).toMatchObject({
      status: "declined",
      statusReason: "owner_declined",
      refundCents: 22_000,
    });
    expect(await fetchLedger(server, booking)).toMatchObject({ ownerCents: 0, platformCents: 0 });
  });

  it.each(["accept", "decline"])("refuses %s by the dentist", async (action) => {
    const { dentist, booking } = await createRequestedBooking(server);

    const response = await dentist.post(`/bookings/${booking.id}/${action}`);

    expect(response.body).toMatchObject({ status: 403, code: "wrong_party" });
  });

  it.each(["accept", "decline"])("refuses %s of a confirmed booking", async (action) => {
    const { owner, booking } = await createConfirmedBooking(server);

    const response = await owner.post(`/bookings/${booking.id}/${action}`);

    expect(response.body).toMatchObject({ status: 409, code: "invalid_transition" });
  });

  it("answers 404 to accept of an unpaid booking", async () => {
    const { owner, booking } = await createPendingBooking(server);

    const response = await owner.post(`/bookings/${booking.id}/accept`);

    expect(response.status).toBe(404);
  });
});

describe("the response deadline", () => {
  it.each([
    [86_399, { status: "requested", refundCents: null }],
    [
      86_400,
      {
        status: "declined",
        statusReason: "response_timeout",
        refundCents: 22_000,
        refundStatus: "succeeded",
      },
    ],
  ])("%i seconds after payment gives %j", async (seconds, expected) => {
    const { dentist, booking } = await createRequestedBooking(server);

    await advanceClock(server, { seconds });

    expect(await fetchBooking(dentist, booking)).toMatchObject(expected);
  });

  it("is the start of the first slot when that comes in less than 24 hours", async () => {
    const { booking } = await createRequestedBooking(server, {
      slots: [{ date: "2027-03-02", period: "morning" }],
    });

    expect(booking.responseDeadlineAt).toBe("2027-03-02T10:00:00.000Z");
  });

  it.each([
    [DAY_MS - 1, 200],
    [DAY_MS, 409],
  ])(
    "answers accept after %i ms with %i before the job has run",
    async (elapsedMs, expectedStatus) => {
      const { owner, booking } = await createRequestedBooking(server);
      await server.clock.advance(elapsedMs);

      const response = await owner.post(`/bookings/${booking.id}/accept`);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe("completion", () => {
  it.each([
    ["2027-03-10T00:59:59Z", "confirmed"],
    ["2027-03-10T01:00:00Z", "completed"],
  ])(
    "at %s, a booking whose last slot is the evening of 9 March is %s",
    async (instant, expectedStatus) => {
      const slots = [
        { date: "2027-03-09", period: "evening" },
        { date: "2027-03-08", period: "morning" },
      ];
      const { dentist, booking } = await createConfirmedBooking(server, { slots });

      await advanceClockTo(server, instant);

      expect((await fetchBooking(dentist, booking)).status).toBe(expectedStatus);
    },
  );

  it("ends a timeline with one event per transition", async () => {
    const { booking } = await createCompletedBooking(server);

    expect(booking.events.map((event) => event.type)).toEqual([
      "created",
      "payment_succeeded",
      "owner_accepted",
      "completed",
    ]);
  });
});
