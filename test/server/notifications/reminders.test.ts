import { reminderJob } from "@meumocho/server/modules/notifications/reminderJob";
import { HOUR_MS } from "@meumocho/server/time/durations";
import { describe, expect, it } from "vitest";

import {
  createConfirmedBooking,
  createConfirmedSeries,
  createRequestedBooking,
  createRequestedSeries,
} from "../../support/factories/bookings";
import { advanceClock, advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createPublishedOffice } from "../../support/factories/offices";
import { createReviewedBooking } from "../../support/factories/reviews";
import { MANAUS } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const slots = [{ date: "2027-03-09", period: "afternoon" }];

/** The number of notifications of `type` one second before `instant`, and at `instant`. */
async function countNotificationsAroundInstant(user, type, instant) {
  await advanceClockTo(server, new Date(instant).getTime() - 1000);
  const countBefore = (await listNotifications(user, type)).length;
  await advanceClockTo(server, instant);
  return [countBefore, (await listNotifications(user, type)).length];
}

describe("the response reminder", () => {
  it.each([
    ["2027-03-01T12:00:00-03:00", "2027-03-02T08:00:00-03:00"],
    ["2027-03-02T02:30:00-03:00", "2027-03-02T21:00:00-03:00"],
    ["2027-03-02T08:00:00-03:00", "2027-03-02T21:00:00-03:00"],
    ["2027-03-02T11:00:00-03:00", "2027-03-03T07:00:00-03:00"],
  ])("of a request paid at %s is sent at %s", async (paidAt, dueAt) => {
    await advanceClockTo(server, paidAt);
    const { owner } = await createRequestedBooking(server, { slots });

    expect(await countNotificationsAroundInstant(owner, "response_reminder", dueAt)).toEqual([
      0, 1,
    ]);
  });

  it("is not sent for an accepted request", async () => {
    const { owner } = await createConfirmedBooking(server, { slots });

    await advanceClock(server, { hours: 20 });

    expect(await listNotifications(owner, "response_reminder")).toEqual([]);
  });

  it("is sent once for a series, and covers its unanswered dates", async () => {
    const { owner, series } = await createRequestedSeries(server);
    await owner.post(`/bookings/${series.bookings[0].id}/accept`);

    await advanceClock(server, { hours: 20 });

    expect(await listNotifications(owner, "response_reminder")).toMatchObject([
      {
        bookingId: series.bookings[1].id,
        body: expect.stringContaining("(15 e 22 de março, tarde)"),
      },
    ]);
  });

  it("is sent once when 4 instances process it concurrently", async () => {
    const { owner } = await createRequestedBooking(server, { slots });
    await server.clock.advance(20 * HOUR_MS);

    for (const { id } of await reminderJob.findDueIds(server.dependencies)) {
      await Promise.all(
        Array.from({ length: 4 }, () => reminderJob.process(server.dependencies, id)),
      );
    }

    expect(await listNotifications(owner, "response_reminder")).toHaveLength(1);
  });

  it("is not sent when the owner's areRemindersEnabled is false", async () => {
    const { owner } = await createRequestedBooking(server, { slots });
    await owner.patch("/me", { areRemindersEnabled: false });

    await advanceClock(server, { hours: 20 });

    expect(await listNotifications(owner, "response_reminder")).toEqual([]);
  });
});

describe("the booking reminder", () => {
  it("is sent at 18:00 on the day before, in the office's time zone", async () => {
    const { owner, office } = await createPublishedOffice(server, MANAUS);
    const { dentist } = await createConfirmedBooking(server, { owner, office, slots });

    expect(
      await countNotificationsAroundInstant(
        dentist,
        "booking_reminder",
        "2027-03-08T18:00:00-04:00",
      ),
    ).toEqual([0, 1]);
  });

  it("is sent once per booked day, with the start of that day's first slot", async () => {
    const { dentist } = await createConfirmedBooking(server, {
      slots: [
        { date: "2027-03-09", period: "morning" },
        { date: "2027-03-09", period: "evening" },
        { date: "2027-03-11", period: "afternoon" },
      ],
    });

    await advanceClockTo(server, "2027-03-08T18:00:00-03:00");
    await advanceClockTo(server, "2027-03-10T18:00:00-03:00");

    expect(await listNotifications(dentist, "booking_reminder")).toMatchObject([
      { body: expect.stringContaining("(11 de março, tarde) espera por você a partir das 13:00") },
      {
        body: expect.stringContaining(
          "(9 de março, manhã e noite) espera por você a partir das 07:00",
        ),
      },
    ]);
  });

  it("is not duplicated when a series is accepted one date at a time", async () => {
    const { owner, dentist, series } = await createRequestedSeries(server);
    for (const { id } of series.bookings) await owner.post(`/bookings/${id}/accept`);

    await advanceClockTo(server, "2027-03-07T18:00:00-03:00");

    expect(await listNotifications(dentist, "booking_reminder")).toHaveLength(1);
  });

  it("skips a cancelled date of a series and is sent for the next", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await dentist.post(`/bookings/${series.bookings[0].id}/cancel`);

    await advanceClockTo(server, "2027-03-07T18:00:00-03:00");
    await advanceClockTo(server, "2027-03-14T18:00:00-03:00");

    expect(await listNotifications(dentist, "booking_reminder")).toMatchObject([
      { bookingId: series.bookings[1].id },
    ]);
  });

  it("is not sent for a booking that is confirmed after 18:00 on the day before", async () => {
    await advanceClockTo(server, "2027-03-08T23:00:00-03:00");
    const { dentist } = await createConfirmedBooking(server, { slots });

    await advanceClock(server, { minutes: 1 });

    expect(await listNotifications(dentist, "booking_reminder")).toEqual([]);
  });

  it("is dropped when the job first runs after the slot has started", async () => {
    const { dentist } = await createConfirmedBooking(server, { slots });

    await advanceClockTo(server, "2027-03-09T13:00:00-03:00");

    expect(await listNotifications(dentist, "booking_reminder")).toEqual([]);
  });

  it("is not sent when the dentist's areRemindersEnabled is false", async () => {
    const { dentist } = await createConfirmedBooking(server, { slots });
    await dentist.patch("/me", { areRemindersEnabled: false });

    await advanceClockTo(server, "2027-03-08T18:00:00-03:00");

    expect(await listNotifications(dentist, "booking_reminder")).toEqual([]);
  });
});

describe("the review reminder", () => {
  it("is sent at 10:00 on the day after the last slot", async () => {
    const { dentist } = await createConfirmedBooking(server, {
      slots: [...slots, { date: "2027-03-11", period: "evening" }],
    });

    expect(
      await countNotificationsAroundInstant(
        dentist,
        "review_reminder",
        "2027-03-12T10:00:00-03:00",
      ),
    ).toEqual([0, 1]);
  });

  it("is not sent for a reviewed booking", async () => {
    const { dentist } = await createReviewedBooking(server, { slots });

    await advanceClock(server, { days: 2 });

    expect(await listNotifications(dentist, "review_reminder")).toEqual([]);
  });

  it("is not sent for a cancelled booking", async () => {
    const { dentist, booking } = await createConfirmedBooking(server, { slots });
    await dentist.post(`/bookings/${booking.id}/cancel`);

    await advanceClockTo(server, "2027-03-10T10:00:00-03:00");

    expect(await listNotifications(dentist, "review_reminder")).toEqual([]);
  });

  it("is sent once for a series of 3 dates", async () => {
    const { dentist } = await createConfirmedSeries(server);

    await advanceClockTo(server, "2027-03-24T10:00:00-03:00");

    expect(await listNotifications(dentist, "review_reminder")).toHaveLength(1);
  });

  it("is dropped when the job first runs after the review window", async () => {
    const { dentist } = await createConfirmedBooking(server, { slots });

    await advanceClockTo(server, "2027-04-08T18:00:00-03:00");

    expect(await listNotifications(dentist, "review_reminder")).toEqual([]);
    expect(await reminderJob.findDueIds(server.dependencies)).toEqual([]);
  });
});
