import { describe, expect, it } from "vitest";

import { blockPeriods, openPeriods, setSchedule } from "../../support/factories/availability";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { createDraftOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

// Today is 2027-03-01.
const DATE = "2027-03-10";

function listStates({ body }) {
  return body.days[0].periods.map(({ state }) => state);
}

describe("PATCH /offices/:id/blocks", () => {
  function changeBlocks({ owner, office }, changes = {}) {
    const body = { date: DATE, endDate: DATE, periods: ["morning"], isBlocked: true, ...changes };
    return owner.patch(`/offices/${office.id}/blocks`, body);
  }

  it.each([
    [["evening"], true, ["blocked", "free", "blocked"]],
    [["morning"], true, ["blocked", "free", "free"]],
    [["full_day"], false, ["free", "blocked", "blocked"]],
  ])(
    "with the blocks %j, isBlocked %s for the morning gives %j",
    async (periods, isBlocked, expected) => {
      const ownedOffice = await createDraftOffice(server);
      await blockPeriods(ownedOffice, DATE, periods);

      expect(listStates(await changeBlocks(ownedOffice, { isBlocked }))).toEqual(expected);
    },
  );

  it("keeps the booking of a period that it blocks", async () => {
    const slots = [{ date: DATE, period: "morning" }];

    const { body } = await changeBlocks(await createConfirmedBooking(server, { slots }));

    expect(body.days[0].periods[0]).toMatchObject({ state: "booked", isBlockedOnRelease: true });
  });

  it("keeps the booking of a period that it unblocks", async () => {
    const slots = [{ date: DATE, period: "morning" }];
    const ownedOffice = await createConfirmedBooking(server, { slots });
    await changeBlocks(ownedOffice);

    const { body } = await changeBlocks(ownedOffice, { isBlocked: false });

    const { state, isBlockedOnRelease } = body.days[0].periods[0];
    expect([state, isBlockedOnRelease]).toEqual(["booked", undefined]);
  });

  it("skips the dates before today", async () => {
    const range = { date: "2027-02-27", endDate: "2027-03-02" };

    const { body } = await changeBlocks(await createDraftOffice(server), range);

    expect(body.days.map(({ date }) => date)).toEqual(["2027-03-01", "2027-03-02"]);
  });

  it.each([
    ["ends before today", "2027-02-28", "2027-02-28"],
    ["has 367 dates", "2027-03-01", "2028-03-01"],
    ["ends 731 days after today", "2029-03-01", "2029-03-01"],
  ])("refuses a range that %s", async (_description, date, endDate) => {
    const { body } = await changeBlocks(await createDraftOffice(server), { date, endDate });

    expect(body.errors).toEqual([{ field: "endDate", code: "date_out_of_range" }]);
  });
});

describe("PATCH /offices/:id/openings", () => {
  function changeOpening({ owner, office }, changes) {
    const body = { date: DATE, periods: ["morning"], isOpen: true, ...changes };
    return owner.patch(`/offices/${office.id}/openings`, body);
  }

  it.each([
    [[], true, ["free", "closed", "closed"]],
    [["evening"], true, ["free", "closed", "free"]],
    [["full_day"], false, ["closed", "free", "free"]],
    [["morning"], false, ["closed", "closed", "closed"]],
  ])(
    "with the opening %j, isOpen %s for the morning gives %j",
    async (periods, isOpen, expected) => {
      const ownedOffice = await createDraftOffice(server);
      await setSchedule(ownedOffice, { weekdays: [] });
      await openPeriods(ownedOffice, DATE, periods);

      expect(listStates(await changeOpening(ownedOffice, { isOpen }))).toEqual(expected);
    },
  );

  it("refuses a date before today", async () => {
    const { body } = await changeOpening(await createDraftOffice(server), { date: "2027-02-28" });

    expect(body.errors).toEqual([{ field: "date", code: "date_out_of_range" }]);
  });
});
