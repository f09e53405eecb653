import { describe, expect, it } from "vitest";

import { getAvailablePeriods } from "../../support/factories/availability";
import {
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
  fetchBooking,
  payBooking,
} from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createTrustedDentist } from "../../support/factories/regularDentists";
import { requestReschedule } from "../../support/factories/reschedules";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// `createTrustedDentist` books the afternoon of 2027-03-08 for R$200.
const slots = [{ date: "2027-03-10", period: "morning" }];

async function listNotificationTypes(user, booking) {
  const { items } = (await user.get("/notifications")).body;
  return items.filter(({ bookingId }) => bookingId === booking.id).map(({ type }) => type);
}

describe("a trusted dentist's booking", () => {
  it("passes through requested to confirmed when it is paid, at any office of the owner", async () => {
    const { owner, dentist } = await createTrustedDentist(server);

    const { booking } = await createRequestedBooking(server, { owner, dentist });

    expect(booking).toMatchObject({
      status: "confirmed",
      events: [{ type: "created" }, { type: "payment_succeeded" }, { type: "auto_accepted" }],
    });
  });

  it("notifies the owner once, with no request to answer", async () => {
    const context = await createTrustedDentist(server);
    const { owner, booking } = await createRequestedBooking(server, { ...context, slots });

    await advanceClockTo(server, "2027-03-02T11:00:00-03:00");

    expect(await listNotificationTypes(owner, booking)).toEqual(["booking_auto_accepted"]);
  });

  it("is confirmed on every date of a series", async () => {
    const { owner, dentist } = await createTrustedDentist(server);

    const { series } = await createRequestedSeries(server, { owner, dentist, weekCount: 2 });

    expect(series.bookings).toMatchObject([{ status: "confirmed" }, { status: "confirmed" }]);
  });

  it("stays requested at another owner's office", async () => {
    const { dentist } = await createTrustedDentist(server);

    expect((await createRequestedBooking(server, { dentist })).booking.status).toBe("requested");
  });

  it("stays requested if the owner revokes the trust between checkout and payment", async () => {
    const context = await createTrustedDentist(server);
    const { owner, dentist, booking } = await createPendingBooking(server, { ...context, slots });
    await owner.delete(`/me/trusted-dentists/${dentist.id}`);

    await payBooking(server, booking);

    expect((await fetchBooking(dentist, booking)).status).toBe("requested");
  });

  it("is refunded if the server learns of the payment after the slot has started", async () => {
    const context = await createTrustedDentist(server);
    const { dentist, booking } = await createPendingBooking(server, { ...context, slots });
    await payBooking(server, booking, { sendWebhook: false });

    await advanceClockTo(server, booking.startsAt);

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      confirmedAt: null,
      refundCents: 22_000,
    });
  });
});

describe("a trusted dentist's reschedule", () => {
  it("is announced by isImmediate in the options", async () => {
    const { dentist, booking } = await createTrustedDentist(server);

    const response = await dentist.get(`/bookings/${booking.id}/reschedule-options`);

    expect(response.body.isImmediate).toBe(true);
  });

  it("moves the booking at once", async () => {
    const booking = await requestReschedule(await createTrustedDentist(server), slots);

    expect(booking).toMatchObject({ slots, rescheduleRequest: null });
  });

  it("releases the old slot", async () => {
    const context = await createTrustedDentist(server);

    await requestReschedule(context, slots);

    expect(await getAvailablePeriods(context.dentist, context.office, "2027-03-08")).toContain(
      "afternoon",
    );
  });

  it("notifies the owner of the move, and not of a request", async () => {
    const context = await createTrustedDentist(server);

    await requestReschedule(context, slots);

    expect(await listNotifications(context.owner, "reschedule_requested")).toEqual([]);
    expect(await listNotifications(context.owner, "reschedule_auto_accepted")).toMatchObject([
      { body: expect.stringContaining("10 de março, manhã") },
    ]);
  });

  it("stays open if the current price exceeds the paid subtotal by 1 cent", async () => {
    const context = await createTrustedDentist(server);
    await context.owner.patch(`/offices/${context.office.id}`, {
      priceChanges: { morning: 20_001 },
    });

    expect((await requestReschedule(context, slots)).rescheduleRequest).toMatchObject({ slots });
  });

  it.each([
    ["2027-03-06T12:59:59-03:00", "reschedule_auto_accepted"],
    ["2027-03-06T13:00:00-03:00", "reschedule_requested"],
  ])("at %s, around the refund deadline, ends with the event %s", async (instant, expectedType) => {
    const context = await createTrustedDentist(server);
    await advanceClockTo(server, instant);

    expect((await requestReschedule(context, slots)).events.at(-1).type).toBe(expectedType);
  });
});
