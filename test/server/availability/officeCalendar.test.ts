import { describe, expect, it } from "vitest";

import { blockPeriods, setSchedule } from "../../support/factories/availability";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice } from "../../support/factories/offices";
import { MANAUS } from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function getCalendar({ owner, office }, query = "") {
  return (await owner.get(`/offices/${office.id}/calendar?${query}`)).body;
}

async function getStatesOnMarch10(ownedOffice) {
  const { days } = await getCalendar(ownedOffice);
  return days[9].periods.map(({ state }) => state);
}

describe("GET /offices/:id/calendar", () => {
  it("is still on 31 March in Manaus at 03:30 UTC on 1 April", async () => {
    const ownedOffice = await createDraftOffice(server, MANAUS);
    await advanceClockTo(server, "2027-04-01T03:30:00Z");

    expect(await getCalendar(ownedOffice)).toMatchObject({ month: "2027-03", today: "2027-03-31" });
  });

  it.each([
    ["2027-02", 28],
    ["2028-02", 29],
    ["2027-12", 31],
  ])("lists the dates of %s, which are %i", async (month, dateCount) => {
    const ownedOffice = await createDraftOffice(server);

    expect((await getCalendar(ownedOffice, `month=${month}`)).days).toHaveLength(dateCount);
  });

  it("distinguishes blocked, free and closed periods", async () => {
    const ownedOffice = await createDraftOffice(server);
    await setSchedule(ownedOffice, {
      weekdays: [{ weekday: 3, periods: ["morning", "afternoon"] }],
    });
    await blockPeriods(ownedOffice, "2027-03-10", ["morning"]);

    expect(await getStatesOnMarch10(ownedOffice)).toEqual(["blocked", "free", "closed"]);
  });

  it("shows a block in a period that the schedule closes", async () => {
    const ownedOffice = await createDraftOffice(server);
    await setSchedule(ownedOffice, { weekdays: [] });
    await blockPeriods(ownedOffice, "2027-03-10", ["morning"]);

    expect(await getStatesOnMarch10(ownedOffice)).toEqual(["blocked", "closed", "closed"]);
  });

  it.each([
    ["afternoon", ["closed", "free", "closed"]],
    ["full_day", ["free", "free", "free"]],
  ])("with a price for %s alone, shows %j", async (period, expectedStates) => {
    const ownedOffice = await createDraftOffice(server, {
      prices: [{ period, priceCents: 20_000 }],
    });

    expect(await getStatesOnMarch10(ownedOffice)).toEqual(expectedStates);
  });

  it("names Tiradentes on 21 April, also when the office stays open", async () => {
    const ownedOffice = await createDraftOffice(server);

    const { days } = await getCalendar(ownedOffice, "month=2027-04");

    expect(days.filter((day) => day.holidayName !== null)).toMatchObject([
      { date: "2027-04-21", holidayName: "Tiradentes" },
    ]);
  });

  it.each(["2027-13", "2027-3", "0000-01", "2027-03-01"])("refuses month=%s", async (month) => {
    const ownedOffice = await createDraftOffice(server);

    expect((await getCalendar(ownedOffice, `month=${month}`)).errors).toEqual([
      { field: "month", code: "invalid" },
    ]);
  });
});
