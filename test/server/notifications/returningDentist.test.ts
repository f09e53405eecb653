import { describe, expect, it } from "vitest";

import { createConfirmedBooking, createConfirmedSeries } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { blockDentist } from "../../support/factories/regularDentists";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** Both reminders are due at 10:00. */
async function advanceThroughDates(...dates) {
  for (const date of dates) await advanceClockTo(server, `${date}T10:00:00-03:00`);
}

function bookAfternoon(parties, date) {
  return createConfirmedBooking(server, { ...parties, slots: [{ date, period: "afternoon" }] });
}

describe("the renewal reminder of a series on 8, 15 and 22 March", () => {
  async function collectReminders(dentist) {
    await advanceThroughDates("2027-03-08", "2027-03-15", "2027-03-22");
    return listNotifications(dentist, "renewal_reminder");
  }

  it("is sent once, 7 days before the last date", async () => {
    const { dentist, series } = await createConfirmedSeries(server);

    expect(await collectReminders(dentist)).toMatchObject([
      { bookingId: series.bookings[2].id, createdAt: "2027-03-15T13:00:00.000Z" },
    ]);
  });

  it("is about 15 March if 22 March is cancelled", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await dentist.post(`/bookings/${series.bookings[2].id}/cancel`);

    expect(await collectReminders(dentist)).toMatchObject([{ bookingId: series.bookings[1].id }]);
  });

  it("is sent on the next day if 22 March is cancelled on 10 March", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await advanceThroughDates("2027-03-10");
    await dentist.post(`/bookings/${series.bookings[2].id}/cancel`);

    await advanceThroughDates("2027-03-11");

    expect(await listNotifications(dentist, "renewal_reminder")).toMatchObject([
      { bookingId: series.bookings[1].id },
    ]);
  });

  it("is sent on the next day if the last date moves to less than 7 days ahead", async () => {
    const parties = await createConfirmedSeries(server);
    const booking = parties.series.bookings[2];
    await advanceThroughDates("2027-03-12");
    await rescheduleBooking({ ...parties, booking }, [{ date: "2027-03-17", period: "morning" }]);

    await advanceThroughDates("2027-03-13");

    expect(await listNotifications(parties.dentist, "renewal_reminder")).toMatchObject([
      { bookingId: booking.id },
    ]);
  });

  it("is sent on the day after a pause of the office ends", async () => {
    const { dentist, owner, office } = await createConfirmedSeries(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });
    await advanceThroughDates("2027-03-15");
    await owner.patch(`/offices/${office.id}`, { status: "published" });

    await advanceThroughDates("2027-03-16");

    expect(await listNotifications(dentist, "renewal_reminder")).toHaveLength(1);
  });

  it("is not sent while the office is paused", async () => {
    const { dentist, owner, office } = await createConfirmedSeries(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    expect(await collectReminders(dentist)).toEqual([]);
  });

  it("is not sent to a blocked dentist", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    await blockDentist({ owner, booking: series.bookings[0] });

    expect(await collectReminders(dentist)).toEqual([]);
  });

  it("is not sent after the series is cancelled", async () => {
    const { dentist, series } = await createConfirmedSeries(server);
    await dentist.post(`/booking-series/${series.id}/cancel`);

    expect(await collectReminders(dentist)).toEqual([]);
  });

  it.each([
    [0, "the same weekday", "2027-03-29"],
    [1, "another weekday", "2027-03-30"],
  ])("is sent %i times given a later booking on %s", async (expectedCount, _case, date) => {
    const parties = await createConfirmedSeries(server);
    await bookAfternoon(parties, date);

    expect(await collectReminders(parties.dentist)).toHaveLength(expectedCount);
  });

  it("is not sent again after the last date moves to 29 March", async () => {
    const { dentist, owner, series } = await createConfirmedSeries(server);
    const path = `/bookings/${series.bookings[2].id}/reschedule`;
    await advanceThroughDates("2027-03-15");
    await dentist.post(path, { slots: [{ date: "2027-03-29", period: "afternoon" }] });
    await owner.post(`${path}/accept`);

    await advanceThroughDates("2027-03-22");

    expect(await listNotifications(dentist, "renewal_reminder")).toHaveLength(1);
  });
});

describe("the review reminder of a second booking, after one on 8 March", () => {
  async function countReminders(dentist, dueDate) {
    await advanceThroughDates(dueDate);
    return (await listNotifications(dentist, "review_reminder")).length;
  }

  it("is not sent while the office's first prompt is open", async () => {
    const parties = await createConfirmedBooking(server);
    await advanceThroughDates("2027-03-09");
    await bookAfternoon(parties, "2027-03-15");

    expect(await countReminders(parties.dentist, "2027-03-16")).toBe(1);
  });

  it("is sent for another office", async () => {
    const { dentist } = await createConfirmedBooking(server);
    await advanceThroughDates("2027-03-09");
    await bookAfternoon({ dentist }, "2027-03-15");

    expect(await countReminders(dentist, "2027-03-16")).toBe(2);
  });

  it("is sent once the first booking is reviewed", async () => {
    const parties = await createConfirmedBooking(server);
    await advanceThroughDates("2027-03-09");
    await parties.dentist.post(`/bookings/${parties.booking.id}/review`, { stars: 5 });
    await bookAfternoon(parties, "2027-03-15");

    expect(await countReminders(parties.dentist, "2027-03-16")).toBe(2);
  });

  it("is sent once the first booking's review window has closed", async () => {
    const parties = await createConfirmedBooking(server);
    await advanceThroughDates("2027-03-09");
    await bookAfternoon(parties, "2027-04-07");

    expect(await countReminders(parties.dentist, "2027-04-08")).toBe(2);
  });
});
