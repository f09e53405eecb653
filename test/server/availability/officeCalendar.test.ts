import { describe, expect, it } from "vitest";

import { blockPeriods, setSchedule } from "../../support/factories/availability";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice } from "../../support/factories/offices";
import { MANAUS } from "../../support/factories/search";
import { createAdvertiser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function getCalendar({ owner, office }, query = "") {
  return (await owner.get(`/offices/${office.id}/calendar?${query}`)).body;
}

async function getStatesOnMarch10(listing) {
  const { days } = await getCalendar(listing);
  return days[9].periods.map(({ state }) => state);
}

describe("GET /offices/:id/calendar", () => {
  it("is still on 31 March in Manaus at 03:30 UTC on 1 April", async () => {
    const listing = await createDraftOffice(server, MANAUS);
    await advanceClockTo(server, "2027-04-01T03:30:00Z");

    expect(await getCalendar(listing)).toMatchObject({ month: "2027-03", today: "2027-03-31" });
  });

  it.each([
    ["2027-02", 28],
    ["2028-02", 29],
    ["2027-12", 31],
  ])("lists the dates of %s, which are %i", async (month, dateCount) => {
    const listing = await createDraftOffice(server);

    expect((await getCalendar(listing, `month=${month}`)).days).toHaveLength(dateCount);
  });

  it("distinguishes blocked, free and closed periods", async () => {
    const listing = await createDraftOffice(server);
    await setSchedule(listing, { weekdays: [{ weekday: 3, periods: ["morning", "afternoon"] }] });
    await blockPeriods(listing, "2027-03-10", ["morning"]);

    expect(await getStatesOnMarch10(listing)).toEqual(["blocked", "free", "closed"]);
  });

  it("shows a block in a period that the schedule closes", async () => {
    const listing = await createDraftOffice(server);
    await setSchedule(listing, { weekdays: [] });
    await blockPeriods(listing, "2027-03-10", ["morning"]);

    expect(await getStatesOnMarch10(listing)).toEqual(["blocked", "closed", "closed"]);
  });

  it.each([
    ["afternoon", ["closed", "free", "closed"]],
    ["full_day", ["free", "free", "free"]],
  ])("with a price for %s alone, shows %j", async (period, expectedStates) => {
    const listing = await createDraftOffice(server, { prices: [{ period, priceCents: 20_000 }] });

    expect(await getStatesOnMarch10(listing)).toEqual(expectedStates);
  });

  it("names Tiradentes on 21 April, also when the office stays open", async () => {
    const listing = await createDraftOffice(server);

    const { days } = await getCalendar(listing, "month=2027-04");

    expect(days.filter((day) => day.holidayName !== null)).toMatchObject([
      { date: "2027-04-21", holidayName: "Tiradentes" },
    ]);
  });

  it.each(["2027-13", "2027-3", "0000-01", "2027-03-01"])("refuses month=%s", async (month) => {
    const listing = await createDraftOffice(server);

    expect((await getCalendar(listing, `month=${month}`)).errors).toEqual([
      { field: "month", code: "invalid" },
    ]);
  });

  it("answers 404 for another owner's office", async () => {
    const { office } = await createDraftOffice(server);
    const owner = await createAdvertiser(server);

    expect((await getCalendar({ owner, office })).status).toBe(404);
  });
});
