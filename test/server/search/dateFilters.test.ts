import { describe, expect, it } from "vitest";

import { blockPeriods, setSchedule } from "../../support/factories/availability";
import { advanceClockTo } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import { RIO_BRANCO, searchOffices } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

describe("search by date", () => {
  it.each([
    [{ date: "2027-03-10" }, 0],
    [{ date: "2027-03-10", endDate: "2027-03-11" }, 1],
    [{ date: "2027-03-10", endDate: "2027-03-11", period: "morning" }, 0],
    [{ date: "2027-03-11", period: "afternoon" }, 1],
    [{ date: "2027-03-11", period: "full_day" }, 0],
    [{ endDate: "2027-03-10" }, 1],
    [{ date: "2027-03-01" }, 0],
    [{ date: "2000-01-01", endDate: "2199-12-31" }, 1],
  ])("with 10 March and the next morning blocked, %j finds %i", async (query, officeCount) => {
    const ownedOffice = await createPublishedOffice(server);
    await blockPeriods(ownedOffice, "2027-03-10", ["full_day"]);
    await blockPeriods(ownedOffice, "2027-03-11", ["morning"]);

    expect(await searchOffices(ownedOffice.owner, query)).toHaveLength(officeCount);
  });

  it.each([
    ["2027-03-02", "Rio Branco"],
    ["2027-08-29", "São Paulo"],
  ])("at 04:00 UTC on 2 March, finds %s only in %s", async (date, city) => {
    const { owner } = await createPublishedOffice(server);
    await createPublishedOffice(server, { owner, ...RIO_BRANCO });
    await advanceClockTo(server, "2027-03-02T04:00:00Z");

    expect(await searchOffices(owner, { date })).toMatchObject([{ city }]);
  });
});

describe("search by period without a date", () => {
  it("omits an office that has no price for the period", async () => {
    const prices = [{ period: "morning", priceCents: 20_000 }];
    const { owner } = await createPublishedOffice(server, { prices });

    expect(await searchOffices(owner, { period: "evening" })).toEqual([]);
  });

  it.each([
    ["morning", 1],
    ["evening", 0],
  ])("with only Sunday mornings open, period=%s finds %i", async (period, officeCount) => {
    const ownedOffice = await createPublishedOffice(server);
    await setSchedule(ownedOffice, { weekdays: [{ weekday: 7, periods: ["morning"] }] });

    expect(await searchOffices(ownedOffice.owner, { period })).toHaveLength(officeCount);
  });

  it("omits an office from full_day when no one weekday has all three periods", async () => {
    const ownedOffice = await createPublishedOffice(server);
    const weekdays = [
      { weekday: 1, periods: ["morning", "afternoon"] },
      { weekday: 2, periods: ["evening"] },
    ];
    await setSchedule(ownedOffice, { weekdays });

    expect(await searchOffices(ownedOffice.owner, { period: "full_day" })).toEqual([]);
  });
});
