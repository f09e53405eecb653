import { describe, expect, it } from "vitest";

import { getAvailablePeriods, setSchedule } from "../../support/factories/availability";
import { createDraftOffice } from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const MONDAY_EVENINGS_AND_FRIDAYS = [
  { weekday: 5, periods: ["full_day"] },
  { weekday: 1, periods: ["evening"] },
];

describe("PUT /offices/:id/schedule", () => {
  it("returns the schedule in base periods, ordered by weekday", async () => {
    const ownedOffice = await createDraftOffice(server);

    const schedule = await setSchedule(ownedOffice, {
      weekdays: MONDAY_EVENINGS_AND_FRIDAYS,
      closedOnHolidays: true,
    });

    expect(schedule).toEqual({
      weekdays: [
        { weekday: 1, periods: ["evening"] },
        { weekday: 5, periods: ["morning", "afternoon", "evening"] },
      ],
      closedOnHolidays: true,
    });
  });

  it.each([
    ["Monday", "2027-03-08", ["evening"]],
    ["Friday", "2027-03-12", ["morning", "afternoon", "evening", "full_day"]],
    ["Sunday", "2027-03-14", []],
  ])("applies the schedule to %s %s", async (_weekday, date, expectedPeriods) => {
    const ownedOffice = await createDraftOffice(server);

    await setSchedule(ownedOffice, { weekdays: MONDAY_EVENINGS_AND_FRIDAYS });

    expect(await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, date)).toEqual(
      expectedPeriods,
    );
  });

  it.each([
    [true, 0],
    [false, 4],
  ])(
    "with closedOnHolidays %s, leaves %i periods on 21 April",
    async (closedOnHolidays, periodCount) => {
      const ownedOffice = await createDraftOffice(server);

      await setSchedule(ownedOffice, { closedOnHolidays });

      expect(
        await getAvailablePeriods(ownedOffice.owner, ownedOffice.office, "2027-04-21"),
      ).toHaveLength(periodCount);
    },
  );

  it.each([
    ["weekdays.0.weekday", "too_small", [{ weekday: 0, periods: [] }]],
    ["weekdays.0.periods.0", "invalid", [{ weekday: 1, periods: ["night"] }]],
    [
      "weekdays.2.weekday",
      "duplicate",
      [...MONDAY_EVENINGS_AND_FRIDAYS, { weekday: 5, periods: [] }],
    ],
  ])("refuses %s with %s", async (field, code, weekdays) => {
    const { owner, office } = await createDraftOffice(server);

    const { body } = await owner.put(`/offices/${office.id}/schedule`, {
      weekdays,
      closedOnHolidays: false,
    });

    expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });
});
