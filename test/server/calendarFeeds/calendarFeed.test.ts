import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking, createRequestedBooking } from "../../support/factories/bookings";
import { advanceClockTo } from "../../support/factories/clock";
import { requestResetCode } from "../../support/factories/emailCodes";
import { createPublishedOffice } from "../../support/factories/offices";
import { rescheduleBooking } from "../../support/factories/reschedules";
import { MANAUS } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { findTablesContaining } from "../../support/server/databaseScan";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createFeedUrl(user) {
  return (await getSuccessBody(user.post("/me/calendar-feed"))).url;
}

/** The properties of each VEVENT in the user's feed, unfolded and still escaped. */
async function fetchEvents(user) {
  const response = await fetch(await createFeedUrl(user));
  const text = (await response.text()).replaceAll("\r\n ", "");
  return [...text.matchAll(/BEGIN:VEVENT\r\n(.*?)\r\nEND:VEVENT/gs)].map(([, lines]) =>
    Object.fromEntries(lines.split("\r\n").map((line) => line.split(/:(.*)/))),
  );
}

describe("the feed's events", () => {
  it.each([
    ["owner", "Ana Souza · Consultório na Paulista"],
    ["dentist", "Consultório na Paulista"],
  ])("give the %s the booking without a street, door code or phone", async (party, summary) => {
    const context = await createConfirmedBooking(server);

    expect(await fetchEvents(context[party])).toEqual([
      {
        UID: `${context.booking.id}-1@meumocho`,
        SEQUENCE: String(context.booking.version),
        DTSTAMP: "20270301T150000Z",
        DTSTART: "20270308T160000Z",
        DTEND: "20270308T210000Z",
        SUMMARY: summary,
        LOCATION: "Bela Vista\\, São Paulo - SP",
        DESCRIPTION: "Reserva confirmada. O endereço e o contato estão no Meu Mocho.",
        STATUS: "CONFIRMED",
      },
    ]);
  });

  it("start a Manaus afternoon at 17:00 UTC", async () => {
    const { owner } = await createConfirmedBooking(
      server,
      await createPublishedOffice(server, MANAUS),
    );

    expect(await fetchEvents(owner)).toMatchObject([{ DTSTART: "20270308T170000Z" }]);
  });

  it("escape the separators in a title", async () => {
    const ownedOffice = await createPublishedOffice(server, { title: "Sala 1; raio-X, A\\B" });
    const { dentist } = await createConfirmedBooking(server, ownedOffice);

    expect(await fetchEvents(dentist)).toMatchObject([
      { SUMMARY: String.raw`Sala 1\; raio-X\, A\\B` },
    ]);
  });

  it("fold a line after 74 bytes, between characters", async () => {
    const ownedOffice = await createPublishedOffice(server, { title: `A${"ç".repeat(40)}` });
    const { dentist } = await createConfirmedBooking(server, ownedOffice);

    const response = await fetch(await createFeedUrl(dentist));

    expect(await response.text()).toContain(`\r\nSUMMARY:A${"ç".repeat(32)}\r\n çççççççç\r\n`);
  });

  it("omit a request and a cancelled booking", async () => {
    const { dentist, booking } = await createConfirmedBooking(server);
    await dentist.post(`/bookings/${booking.id}/cancel`);
    await createRequestedBooking(server, { dentist });

    expect(await fetchEvents(dentist)).toEqual([]);
  });

  it("keep their UIDs through a reschedule, with a higher SEQUENCE", async () => {
    const toMornings = (dates) => dates.map((date) => ({ date, period: "morning" }));
    const slots = toMornings(["2027-03-08", "2027-03-09"]);
    const context = await createConfirmedBooking(server, { slots });
    const oldEvents = await fetchEvents(context.owner);

    await rescheduleBooking(context, toMornings(["2027-03-09", "2027-03-12"]));

    const newEvents = await fetchEvents(context.owner);
    expect(newEvents).toMatchObject([
      { UID: oldEvents[0].UID, DTSTART: "20270309T100000Z" },
      { UID: oldEvents[1].UID, DTSTART: "20270312T100000Z" },
    ]);
    expect(Number(newEvents[0].SEQUENCE)).toBeGreaterThan(Number(oldEvents[0].SEQUENCE));
  });

  it.each([
    ["2027-04-07T20:59:59Z", 1],
    ["2027-04-07T21:00:00Z", 0],
  ])("at %s, around 30 days after the booking, number %i", async (instant, expectedCount) => {
    const { owner } = await createConfirmedBooking(server);

    await advanceClockTo(server, instant);

    expect(await fetchEvents(owner)).toHaveLength(expectedCount);
  });
});

describe("the feed's link", () => {
  it("serves text/calendar without a session", async () => {
    const response = await fetch(await createFeedUrl(await createDentist(server)));

    expect(response.headers.get("content-type")).toBe("text/calendar; charset=utf-8");
  });

  it.each(["post", "delete"])("answers 404 after a later %s", async (method) => {
    const dentist = await createDentist(server);
    const url = await createFeedUrl(dentist);

    await dentist[method]("/me/calendar-feed");

    expect((await fetch(url)).status).toBe(404);
  });

  it("answers 404 after a password reset", async () => {
    const dentist = await createDentist(server);
    const url = await createFeedUrl(dentist);
    const { email } = dentist.user;
    const code = await requestResetCode(server, email);

    await dentist.post("/auth/password-reset", { email, code, password: "a new password" });

    expect((await fetch(url)).status).toBe(404);
  });

  it("is absent from the feed's status", async () => {
    const dentist = await createDentist(server);
    await createFeedUrl(dentist);

    expect((await dentist.get("/me/calendar-feed")).body).toEqual({
      createdAt: "2027-03-01T15:00:00.000Z",
    });
  });

  it("has a token that is in no table and no log line", async () => {
    const url = await createFeedUrl(await createDentist(server));
    const token = new URL(url).searchParams.get("token");

    await fetch(url);

    expect(await findTablesContaining(server, [token])).toEqual([]);
    expect(server.logLines.join("")).toContain("/calendar-feed.ics");
    expect(server.logLines.join("")).not.toContain(token);
  });
});
