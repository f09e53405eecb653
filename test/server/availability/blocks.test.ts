import { listDates } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

import { blockPeriods, getAvailablePeriods } from "../../support/factories/availability";
import { createDraftOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function putBlocks({ owner, office }, dates, periods = ["full_day"]) {
  return owner.put(`/offices/${office.id}/blocks`, {
    days: dates.map((date) => ({ date, periods })),
  });
}

describe("PUT /offices/:id/blocks", () => {
  it("returns overlapping periods as distinct base periods", async () => {
    const ownedOffice = await createDraftOffice(server);

    const { body } = await putBlocks(ownedOffice, ["2027-03-10"], ["evening", "full_day"]);

    expect(body.days).toEqual([
      { date: "2027-03-10", periods: ["morning", "afternoon", "evening"] },
    ]);
  });

  it.each([
    [["evening"], ["morning", "afternoon"]],
    [[], ["morning", "afternoon", "evening", "full_day"]],
  ])("replaces a blocked morning with %j", async (periods, expectedPeriods) => {
    const ownedOffice = await createDraftOffice(server);
    await blockPeriods(ownedOffice, "2027-03-10", ["morning"]);

    await blockPeriods(ownedOffice, "2027-03-10", periods);

    expect(await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, "2027-03-10")).toEqual(
      expectedPeriods,
    );
  });

  it.each([[["2027-03-11"]], [[]]])("keeps the block of 10 March when given %j", async (dates) => {
    const ownedOffice = await createDraftOffice(server);
    await blockPeriods(ownedOffice, "2027-03-10", ["full_day"]);

    const response = await putBlocks(ownedOffice, dates, []);

    expect(response.status).toBe(200);
    expect(await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, "2027-03-10")).toEqual(
      [],
    );
  });

  it("blocks 366 dates in one call", async () => {
    const ownedOffice = await createDraftOffice(server);

    await putBlocks(ownedOffice, listDates("2027-03-01", "2028-02-29"));

    const { body } = await ownedOffice.owner.get(
      `/offices/${ownedOffice.office.id}/calendar?month=2028-02`,
    );
    expect(body.days[28].periods.map(({ state }) => state)).toEqual([
      "blocked",
      "blocked",
      "blocked",
    ]);
  });

  it("completes 10 concurrent replacements of the same dates", async () => {
    const ownedOffice = await createDraftOffice(server);
    const dates = listDates("2027-03-10", "2027-03-20");

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => putBlocks(ownedOffice, dates)),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(10).fill(200));
  });

  it.each([
    ["yesterday", ["2027-03-10", "2027-02-28"], "days.1.date", "date_out_of_range"],
    ["day 731", ["2029-02-28", "2029-03-01"], "days.1.date", "date_out_of_range"],
    ["a repeated date", ["2027-03-10", "2027-03-10"], "days.1.date", "duplicate"],
    ["367 dates", listDates("2027-03-01", "2028-03-01"), "days", "too_many_items"],
  ])("refuses %s", async (_name, dates, field, code) => {
    const ownedOffice = await createDraftOffice(server);

    const { body } = await putBlocks(ownedOffice, dates);

    expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });
});
