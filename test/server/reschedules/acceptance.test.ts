import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  blockPeriods,
  fetchCalendarPeriod,
  getAvailablePeriods,
} from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createConfirmedSeries,
  fetchBooking,
  fetchSeries,
} from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import {
  acceptReschedule,
  createRescheduleRequest,
  requestReschedule,
  rescheduleBooking,
} from "../../support/factories/reschedules";
import { fetchReceiptText } from "../../support/server/receipts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// The default booking is a R$200 afternoon from 2027-03-08T16:00Z. The default request is NEW_SLOT.
const NEW_SLOT = { date: "2027-03-10", period: "morning" };
const LATE_SLOT = { date: "2027-03-22", period: "afternoon" };

describe("POST /bookings/:id/reschedule/accept", () => {
  it("moves the booking to a higher-priced period and keeps its amounts", async () => {
    const slot = { date: "2027-03-10", period: "evening" };

    const booking = await rescheduleBooking(await createConfirmedBooking(server), [slot]);

    expect(booking).toMatchObject({
      status: "confirmed",
      rescheduleRequest: null,
      slots: [{ ...slot, priceCents: 20_000 }],
      startsAt: "2027-03-10T21:00:00.000Z",
      endsAt: "2027-03-11T01:00:00.000Z",
      subtotalCents: 20_000,
      totalCents: 22_000,
    });
  });

  it("keeps the price of an unchanged slot", async () => {
    const keptSlot = { date: "2027-03-09", period: "evening" };
    const slots = [{ date: "2027-03-08", period: "morning" }, keptSlot];

    const booking = await rescheduleBooking(await createConfirmedBooking(server, { slots }), [
      keptSlot,
      NEW_SLOT,
    ]);

    expect(booking.slots).toMatchObject([
      { ...keptSlot, priceCents: 25_000 },
      { ...NEW_SLOT, priceCents: 20_000 },
    ]);
  });

  it.each([
    ["afternoon", "morning", ["afternoon", "evening"]],
    ["full_day", "morning", ["afternoon", "evening"]],
    ["morning", "full_day", []],
  ])(
    "from %s to %s of the same date leaves %j free",
    async (oldPeriod, newPeriod, expectedPeriods) => {
      const date = "2027-03-08";
      const context = await createConfirmedBooking(server, {
        slots: [{ date, period: oldPeriod }],
      });

      await rescheduleBooking(context, [{ date, period: newPeriod }]);

      expect(await getAvailablePeriods(context.dentist, context.office, date)).toEqual(
        expectedPeriods,
      );
    },
  );

  it("turns an old period that was blocked with keepBookings into a block", async () => {
    const { owner, office, booking } = await createRescheduleRequest(server);
    await blockPeriods({ owner, office }, "2027-03-08", ["afternoon"], { keepBookings: true });

    await acceptReschedule({ owner, booking });

    expect(await fetchCalendarPeriod({ owner, office }, booking.slots[0])).toMatchObject({
      state: "blocked",
      bookingId: null,
    });
  });

  it("accepts a request that was made before the office was paused", async () => {
    const { owner, office, booking } = await createRescheduleRequest(server);
    await getSuccessBody(owner.patch(`/offices/${office.id}`, { status: "paused" }));

    expect((await acceptReschedule({ owner, booking })).slots).toMatchObject([NEW_SLOT]);
  });

  it("keeps the old dates in the timeline", async () => {
    const { events } = await acceptReschedule(await createRescheduleRequest(server));

    expect(events.at(-1)).toMatchObject({
      type: "reschedule_accepted",
      slotChange: { oldSlots: [{ date: "2027-03-08", period: "afternoon" }], newSlots: [NEW_SLOT] },
    });
  });

  it("notifies the dentist of both dates", async () => {
    const context = await createRescheduleRequest(server);

    await acceptReschedule(context);

    const [notification] = await listNotifications(context.dentist, "reschedule_accepted");
    expect(notification.body).toContain(
      "agora é em 10 de março, manhã. Antes era em 8 de março, tarde.",
    );
  });

  it.each([
    ["booking_reminder", "2027-03-07T21:00:00Z", "2027-03-09T21:00:00.000Z"],
    ["review_reminder", "2027-03-09T13:00:00Z", "2027-03-11T13:00:00.000Z"],
  ])("moves the %s from %s to %s", async (type, oldDueAt, newDueAt) => {
    const context = await createRescheduleRequest(server);
    await acceptReschedule(context);

    await advanceClockTo(server, oldDueAt);
    await advanceClockTo(server, newDueAt);

    expect(await listNotifications(context.dentist, type)).toMatchObject([{ createdAt: newDueAt }]);
  });

  it.each([
    ["2027-03-10T14:59:59Z", "confirmed"],
    ["2027-03-10T15:00:00Z", "completed"],
  ])("at %s leaves the moved booking %s", async (instant, expectedStatus) => {
    const context = await createRescheduleRequest(server);
    await acceptReschedule(context);

    await advanceClockTo(server, instant);

    expect((await fetchBooking(context.dentist, context.booking)).status).toBe(expectedStatus);
  });

  it("renumbers a series by date", async () => {
    const { series, ...parties } = await createConfirmedSeries(server);
    const [first, second, third] = series.bookings;

    await rescheduleBooking({ ...parties, booking: first }, [
      { date: "2027-03-17", period: "morning" },
    ]);

    expect((await fetchSeries(parties.dentist, series)).bookings).toMatchObject([
      { id: second.id, series: { position: 1 } },
      { id: first.id, series: { position: 2 } },
      { id: third.id, series: { position: 3 } },
    ]);
  });

  it.each([
    ["receipt", ({ dentist, booking }) => fetchReceiptText(dentist, booking)],
    ["statement", async ({ owner }) => (await owner.get("/me/earnings/statement")).text],
  ])("leaves the %s as it was after two reschedules", async (_document, fetchText) => {
    const context = await createConfirmedBooking(server);
    const originalText = await fetchText(context);

    await rescheduleBooking(context, [NEW_SLOT]);
    await rescheduleBooking(context, [LATE_SLOT]);

    expect(originalText).toContain("08/03/2027");
    expect(await fetchText(context)).toBe(originalText);
  });
});

describe("the refund deadline, which is 2027-03-06T16:00Z before the reschedule", () => {
  it.each([
    ["2027-03-06T15:59:59Z", "2027-03-20T16:00:00.000Z", 20_000],
    ["2027-03-06T16:00:00Z", "2027-03-06T16:00:00.000Z", 0],
  ])(
    "after a request at %s is %s, and cancelling refunds %i",
    async (requestedAt, refundDeadlineAt, expectedCents) => {
      const context = await createConfirmedBooking(server);
      await advanceClockTo(server, requestedAt);
      const { rescheduleRequest } = await requestReschedule(context, [LATE_SLOT]);
      await advanceClockTo(server, "2027-03-06T18:00:00Z");

      const movedBooking = await acceptReschedule(context);
      const cancellation = await context.dentist.post(`/bookings/${movedBooking.id}/cancel`);

      expect([rescheduleRequest, movedBooking]).toMatchObject([
        { refundDeadlineAt },
        { refundDeadlineAt },
      ]);
      expect(cancellation.body.refundCents).toBe(expectedCents);
    },
  );

  it("stays passed through a second reschedule", async () => {
    const context = await createConfirmedBooking(server);
    await advanceClockTo(server, "2027-03-07T12:00:00Z");
    await rescheduleBooking(context, [LATE_SLOT]);

    await rescheduleBooking(context, [{ date: "2027-04-05", period: "morning" }]);

    expect(await fetchBooking(context.dentist, context.booking)).toMatchObject({
      refundDeadlineAt: "2027-03-06T16:00:00.000Z",
      cancellationRefundCents: 0,
    });
  });

  it("does not limit the refund of an owner's cancellation", async () => {
    const context = await createConfirmedBooking(server);
    await advanceClockTo(server, "2027-03-07T12:00:00Z");
    await rescheduleBooking(context, [LATE_SLOT]);

    const response = await context.owner.post(`/bookings/${context.booking.id}/cancel`);

    expect(response.body.refundCents).toBe(22_000);
  });
});
