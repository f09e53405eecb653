import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { openPeriods, setSchedule } from "../../support/factories/availability";
import {
  createConfirmedBooking,
  createPendingBooking,
  createRequestedBooking,
} from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";
import { createDentist, createOwner } from "../../support/factories/users";
import { collectSqlStatements } from "../../support/server/sqlStatements";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function fetchAgenda(owner, query = "date=2027-03-08&endDate=2027-03-14") {
  return (await getSuccessBody(owner.get(`/me/agenda?${query}`))).items;
}

describe("GET /me/agenda", () => {
  it("is empty for an owner without offices", async () => {
    await createDraftOffice(server);

    expect(await fetchAgenda(await createOwner(server))).toEqual([]);
  });

  it("orders offices by nickname or else title, with numbers by value", async () => {
    const { owner } = await createDraftOffice(server, { nickname: "Sala 10" });
    await createDraftOffice(server, { owner, nickname: "sala 2" });
    await createDraftOffice(server, { owner, title: "Átrio" });

    const agenda = await fetchAgenda(owner);

    expect(agenda.map((office) => office.nickname)).toEqual([null, "sala 2", "Sala 10"]);
  });

  it("has the days of the office calendar", async () => {
    const { owner, office } = await createConfirmedBooking(server);
    const calendar = await getSuccessBody(owner.get(`/offices/${office.id}/calendar`));

    expect((await fetchAgenda(owner))[0].days).toEqual(calendar.days.slice(7, 14));
  });

  it.each([
    ["pending_payment", createPendingBooking, ["held", null, undefined]],
    ["requested", createRequestedBooking, ["booked", "Ana Lima", true]],
    ["confirmed", createConfirmedBooking, ["booked", "Ana Lima", undefined]],
  ])("distinguishes a %s booking", async (_status, createBooking, expected) => {
    const dentist = await createDentist(server, { fullName: "Ana Lima" });
    const { owner } = await createBooking(server, { dentist });

    const { state, dentistName, isRequested } = (await fetchAgenda(owner))[0].days[0].periods[1];

    expect([state, dentistName, isRequested]).toEqual(expected);
  });

  it.each([
    [["morning"], ["morning", undefined, undefined]],
    [
      ["morning", "full_day"],
      ["morning", "full_day", "full_day"],
    ],
  ])("gives a closed date with prices for %j the periodToOpen %j", async (periods, expected) => {
    const prices = periods.map((period) => ({ period, priceCents: 20_000 }));
    const ownedOffice = await createDraftOffice(server, { prices });
    await setSchedule(ownedOffice, { weekdays: [] });

    const [{ days }] = await fetchAgenda(ownedOffice.owner);

    expect(days[0].periods.map((slot) => slot.periodToOpen)).toEqual(expected);
  });

  it("marks the periods of an opening", async () => {
    const ownedOffice = await createDraftOffice(server);
    await setSchedule(ownedOffice, { weekdays: [] });
    await openPeriods(ownedOffice, "2027-03-08", ["afternoon"]);

    const [{ days }] = await fetchAgenda(ownedOffice.owner);

    expect(days[0].periods.map((slot) => slot.hasOpening)).toEqual([undefined, true, undefined]);
  });

  it("returns 200 offices with as many queries as 1", async () => {
    const { owner } = await createDraftOffice(server);
    const statements = await collectSqlStatements(() => fetchAgenda(owner));
    await server.dependencies.pool.query(
      `insert into offices (owner_id, title, created_at)
       select owner_id, title, created_at from offices, generate_series(1, 199)`,
    );

    expect(await fetchAgenda(owner)).toHaveLength(200);
    expect(await collectSqlStatements(() => fetchAgenda(owner))).toHaveLength(statements.length);
  });

  it.each([
    ["2027-03-15", "date_out_of_range"],
    ["2027-03-07", "end_before_start"],
  ])("refuses 2027-03-08 to %s with %s", async (endDate, code) => {
    const owner = await createOwner(server);

    const response = await owner.get(`/me/agenda?date=2027-03-08&endDate=${endDate}`);

    expect(response.body.errors).toEqual([{ field: "endDate", code }]);
  });
});
