import { DAY_MS } from "@meumocho/server/time/durations";
import { describe, expect, it } from "vitest";

import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
} from "../../support/factories/bookings";
import { advanceClock } from "../../support/factories/clock";
import { listNotifications } from "../../support/factories/notifications";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

/** The owner has `booking_requested`, then `cancelled_by_dentist`, at the same instant. */
async function createCancelledRequest() {
  const context = await createRequestedBooking(server);
  await context.dentist.post(`/bookings/${context.booking.id}/cancel`);
  return context;
}

describe("GET /notifications", () => {
  it("returns a paid request with its booking and text", async () => {
    const { owner, booking } = await createRequestedBooking(server, {
      slots: [{ date: "2027-03-09", period: "afternoon" }],
    });

    const response = await owner.get("/notifications");

    expect(response.body.items).toEqual([
      {
        id: expect.any(String),
        type: "booking_requested",
        bookingId: booking.id,
        officeId: booking.officeId,
        title: "Novo pedido de reserva",
        body: "Você recebeu um pedido já pago para Consultório na Paulista (9 de março, tarde). Responda até 2 de março, às 12:00 (horário do consultório).",
        readAt: null,
        createdAt: "2027-03-01T15:00:00.000Z",
      },
    ]);
  });

  it("is empty for the owner of an unpaid booking", async () => {
    const { owner } = await createPendingBooking(server);

    expect((await owner.get("/notifications")).body).toEqual({ items: [], nextCursor: null });
  });

  it("renders an existing notification in the user's current language", async () => {
    const { dentist } = await createConfirmedBooking(server);

    await dentist.patch("/me", { language: "en" });

    expect((await dentist.get("/notifications")).body.items[0].title).toBe("Booking confirmed");
  });

  it("renders a deadline in the user's current deviceTimeZone", async () => {
    const { owner } = await createRequestedBooking(server);

    await owner.patch("/me", { deviceTimeZone: "America/Manaus" });

    expect((await owner.get("/notifications")).body.items[0].body).toContain("às 11:00.");
  });

  it.each(["", "Mars/Olympus_Mons"])("refuses the deviceTimeZone %j", async (deviceTimeZone) => {
    const user = await createUser(server);

    const response = await user.patch("/me", { deviceTimeZone });

    expect(response.body.errors).toEqual([{ field: "deviceTimeZone", code: "invalid" }]);
  });

  it("replaces the office's title once its owner has deleted the account", async () => {
    const { owner, dentist } = await createRequestedBooking(server);

    await owner.delete("/me");

    const [notification] = await listNotifications(dentist, "owner_account_deleted");
    expect(notification.body).toContain("de Consultório (8 de março, tarde)");
  });

  it("pages newest first through notifications of the same instant", async () => {
    const { owner } = await createCancelledRequest();

    const firstPage = await owner.get("/notifications?limit=1");
    const secondPage = await owner.get(
      `/notifications?limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toMatchObject([{ type: "cancelled_by_dentist" }]);
    expect(secondPage.body).toMatchObject({
      items: [{ type: "booking_requested" }],
      nextCursor: null,
    });
  });

  it.each(["1e30", "1.5", '"1"', "["])("refuses a cursor that encodes %s", async (key) => {
    const { owner } = await createRequestedBooking(server);

    const response = await owner.get(
      `/notifications?cursor=${Buffer.from(key).toString("base64url")}`,
    );

    expect(response.body.errors).toEqual([{ field: "cursor", code: "invalid" }]);
  });
});

describe("marking notifications as read", () => {
  it("sets readAt of the given notification only", async () => {
    const { owner } = await createCancelledRequest();
    const [notification] = await listNotifications(owner, "booking_requested");

    await owner.post(`/notifications/${notification.id}/read`);

    expect((await owner.get("/notifications")).body.items).toMatchObject([
      { readAt: null },
      { readAt: "2027-03-01T15:00:00.000Z" },
    ]);
  });

  it("keeps the first readAt when the call is repeated", async () => {
    const { owner } = await createRequestedBooking(server);
    const [notification] = await listNotifications(owner, "booking_requested");
    await owner.post(`/notifications/${notification.id}/read`);
    await advanceClock(server, { minutes: 1 });

    const response = await owner.post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(204);
    expect((await owner.get("/notifications")).body.items[0].readAt).toBe(
      "2027-03-01T15:00:00.000Z",
    );
  });

  it("marks all of the caller's notifications and none of the other party's", async () => {
    const { owner, dentist } = await createConfirmedBooking(server);

    await owner.post("/notifications/read");

    expect((await owner.get("/me/badges")).body.unreadNotificationCount).toBe(0);
    expect((await dentist.get("/me/badges")).body.unreadNotificationCount).toBe(1);
  });
});

describe("GET /me/badges", () => {
  it("counts a series of 12 dates and a single booking as 2 requests", async () => {
    const { owner, office } = await createRequestedSeries(server, { weekCount: 12 });
    await createRequestedBooking(server, {
      owner,
      office,
      slots: [{ date: "2027-03-10", period: "morning" }],
    });

    const response = await owner.get("/me/badges");

    expect(response.body).toEqual({ unreadNotificationCount: 2, pendingRequestCount: 2 });
  });

  it("does not count a request for its dentist", async () => {
    const { dentist } = await createRequestedBooking(server);

    expect((await dentist.get("/me/badges")).body.pendingRequestCount).toBe(0);
  });

  it("does not count an accepted request", async () => {
    const { owner } = await createConfirmedBooking(server);

    expect((await owner.get("/me/badges")).body.pendingRequestCount).toBe(0);
  });

  it("stops counting a request at its deadline, before the timeout job runs", async () => {
    const { owner } = await createRequestedBooking(server);

    await server.clock.advance(DAY_MS);

    expect((await owner.get("/me/badges")).body.pendingRequestCount).toBe(0);
  });
});
