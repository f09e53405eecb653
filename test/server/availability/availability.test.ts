import { describe, expect, it } from "vitest";

import { blockPeriods, getAvailablePeriods } from "../../support/factories/availability";
import { advanceClockTo } from "../../support/factories/clock";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { CAMPINAS, RIO_BRANCO } from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const ALL_PERIODS = ["morning", "afternoon", "evening", "full_day"];

async function createScenario(officeFields = {}) {
  const ownedOffice = await createPublishedOffice(server, officeFields);
  const path = `/offices/${ownedOffice.office.id}/availability`;
  return { ...ownedOffice, path, dentist: await createDentist(server) };
}

describe("GET /offices/:id/availability", () => {
  it("returns the 180 dates of the booking window by default", async () => {
    const { dentist, path } = await createScenario();

    const { body } = await dentist.get(path);

    expect(body).toMatchObject({ firstDate: "2027-03-02", lastDate: "2027-08-28" });
    expect(body.days).toHaveLength(180);
    expect(body.days[0]).toEqual({ date: "2027-03-02", availablePeriods: ALL_PERIODS });
  });

  it.each([
    ["today", "2027-03-01", []],
    ["tomorrow", "2027-03-02", ALL_PERIODS],
    ["day 180", "2027-08-28", ALL_PERIODS],
    ["day 181", "2027-08-29", []],
  ])("applies the booking window to %s", async (_name, date, expectedPeriods) => {
    const { dentist, office } = await createScenario();

    expect(await getAvailablePeriods(dentist, office, date)).toEqual(expectedPeriods);
  });

  it.each([
    { location: CAMPINAS, firstDate: "2027-03-03" },
    { location: RIO_BRANCO, firstDate: "2027-03-02" },
  ])("starts on $firstDate in $location.city at 04:00 UTC on 2 March", async (example) => {
    const { dentist, path } = await createScenario(example.location);
    await advanceClockTo(server, "2027-03-02T04:00:00Z");

    expect((await dentist.get(path)).body.firstDate).toBe(example.firstDate);
  });

  it("omits periods that have no price", async () => {
    const prices = [{ period: "evening", priceCents: 20_000 }];
    const { dentist, office } = await createScenario({ prices });

    expect(await getAvailablePeriods(dentist, office, "2027-03-10")).toEqual(["evening"]);
  });

  it.each([
    ["morning", ["afternoon", "evening"]],
    ["full_day", []],
  ])("with %s blocked, leaves %j", async (period, expectedPeriods) => {
    const { dentist, ...ownedOffice } = await createScenario();
    await blockPeriods(ownedOffice, "2027-03-10", [period]);

    expect(await getAvailablePeriods(dentist, ownedOffice.office, "2027-03-10")).toEqual(
      expectedPeriods,
    );
  });

  it("has no periods while the office is paused", async () => {
    const { dentist, owner, office } = await createScenario();
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    expect(await getAvailablePeriods(dentist, office, "2027-03-10")).toEqual([]);
  });

  it("has no periods while the owner's payout account is restricted", async () => {
    const { dentist, owner, office } = await createScenario();
    await restrictPayoutAccount(server, owner);

    expect(await getAvailablePeriods(dentist, office, "2027-03-10")).toEqual([]);
  });

  it("lets the owner preview a draft that has no city", async () => {
    const location = { city: null, uf: null, lat: null, lng: null };
    const { owner, office } = await createDraftOffice(server, location);

    expect(await getAvailablePeriods(owner, office, "2027-03-10")).toEqual(ALL_PERIODS);
  });

  it("answers 404 for another user's draft", async () => {
    const { office } = await createDraftOffice(server);
    const dentist = await createDentist(server);

    expect((await dentist.get(`/offices/${office.id}/availability`)).status).toBe(404);
  });

  it.each([
    ["date=2027-02-30", "date", "invalid"],
    ["date=2027-03-10&endDate=2027-03-09", "endDate", "end_before_start"],
    ["date=2027-01-01&endDate=2028-01-02", "endDate", "date_out_of_range"],
  ])("refuses %s with %s: %s", async (query, field, code) => {
    const { dentist, path } = await createScenario();

    const { body } = await dentist.get(`${path}?${query}`);

    expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });
});
