import { describe, expect, it } from "vitest";

import {
  createPendingBooking,
  createRequestedBooking,
  createRequestedSeries,
} from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";
import { createDentist, createUser } from "../../support/factories/users";
import { createFullAccount } from "../../support/server/fullAccount";
import { addPasskey } from "../../support/server/passkeys";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("GET /me/export", () => {
  it("is a JSON attachment", async () => {
    const client = await createUser(server);

    expect((await client.get("/me/export")).headers).toMatchObject({
      "content-type": "application/json; charset=utf-8",
      "content-disposition": expect.stringMatching(/^attachment; filename="?meu-mocho\.json/),
    });
  });

  it("holds the user's records from every table", async () => {
    const { client, asOwner, asDentist } = await createFullAccount(server);
    const matchAnyItem = (record) => expect.arrayContaining([expect.objectContaining(record)]);

    const response = await client.get("/me/export");

    expect(response.body).toMatchObject({
      user: {
        fullName: "Zuleica Quintanilha",
        taxId: "52998224725",
        pendingEmail: "zuleica@example.com",
      },
      termsAcceptances: [{ acceptedAt: "2027-03-01T15:00:00.000Z" }],
      sessions: [{ authenticatedAt: "2027-03-15T21:00:00.000Z" }],
      passkeys: [{ deviceName: "iPhone de Zuleica" }],
      unsentSecurityNotices: [{ type: "password_changed", email: "zq.odonto@example.com" }],
      devices: [{ pushId: "push-zuleica" }],
      offices: [{ street: "Avenida Paulista" }, { street: "Avenida Paulista" }],
      media: matchAnyItem({ url: asOwner.office.media[0].url }),
      periodPrices: matchAnyItem({ period: "full_day", priceCents: 50_000 }),
      openings: [{ date: "2027-03-31", periods: ["morning"] }],
      blocks: [{ date: "2027-03-31", period: "morning" }],
      bookings: [
        {
          id: asDentist.booking.id,
          method: "pix",
          totalCents: 22_000,
          slots: [{ date: "2027-03-15" }],
          events: matchAnyItem({ type: "completed" }),
        },
        { id: asOwner.booking.id, payoutCents: 20_000 },
      ],
      receiptIdentities: [{ fullName: "Zuleica Quintanilha", taxId: "52998224725" }],
      reviews: [{ stars: 4 }],
      reviewReplies: [{ reviewId: asOwner.review.id }],
      trustedDentists: [{ dentistId: asOwner.dentist.id }],
      calendarFeeds: [{ createdAt: "2027-03-08T21:00:00.000Z" }],
      reports: [{ reason: "other" }],
      favourites: [{ officeId: asDentist.office.id }],
      slotAlerts: [{ officeId: asDentist.office.id, period: "morning" }],
      userBlocks: [{ officeTitle: "Consultório na Paulista" }],
      notifications: matchAnyItem({ type: "booking_confirmed" }),
    });
  });

  it("holds all of 125 bookings, which are more than a page", async () => {
    const dentist = await createDentist(server);
    for (let index = 0; index < 5; index += 1) {
      await createRequestedSeries(server, { dentist, weekCount: 25 });
    }

    const { bookings } = (await dentist.get("/me/export")).body;

    expect(new Set(bookings.map(({ id }) => id)).size).toBe(125);
  });

  it("keeps quotes, backslashes, line breaks and emoji in a text", async () => {
    const description = 'Sala "A" \\ B\n🦷 ação';
    const { owner } = await createDraftOffice(server, { description });

    expect((await owner.get("/me/export")).body.offices[0].description).toBe(description);
  });

  it("contains no record of another user", async () => {
    await createFullAccount(server);
    const otherUser = await createUser(server);

    const { exportedAt, user, sessions, termsAcceptances, ...sections } = (
      await otherUser.get("/me/export")
    ).body;

    expect([sessions.length, termsAcceptances.length]).toEqual([1, 1]);
    expect(Object.values(sections).flat()).toEqual([]);
  });

  it("holds no hash, key or session id", async () => {
    const client = await createUser(server);
    await addPasskey(client);

    expect((await client.get("/me/export")).text).not.toMatch(/hash|argon2|publicKey|sessionId/i);
  });

  it("withholds the address and the owner's contact from a dentist with an unconfirmed booking", async () => {
    const { dentist, booking } = await createRequestedBooking(server);

    const { text } = await dentist.get("/me/export");

    expect(text).toContain(booking.id);
    expect(text).not.toMatch(
      /Avenida Paulista|Sala 42|01310200|23\.561414|senha da porta|912345678/,
    );
  });

  it("withholds the dentist's contact from an owner with an unconfirmed booking", async () => {
    const { dentist, owner, booking } = await createRequestedBooking(server);

    const { text } = await owner.get("/me/export");

    expect(text).toContain(booking.id);
    expect(text).not.toContain(dentist.user.email);
    expect(text).not.toContain(dentist.user.phone);
  });

  it("withholds an unpaid booking from the owner", async () => {
    const { owner, booking } = await createPendingBooking(server);

    expect((await owner.get("/me/export")).text).not.toContain(booking.id);
  });
});
