import { listDates, PERIODS, type Availability, type Period } from "@meumocho/contracts";

import { getInitialDate, listSearchedSlots } from "@/helpers/office/availability";
import { toggleSlot } from "@/helpers/office/slots";
import { calculateSeriesTotal, planSeries } from "@/helpers/office/seriesPlan";

const PERIODS_BY_DATE: Record<string, Period[]> = { "2027-03-02": [], "2027-03-09": ["morning"] };

const availability: Availability = {
  firstDate: "2027-03-02",
  lastDate: "2027-08-28",
  days: listDates("2027-03-02", "2027-08-28").map((date) => ({
    date,
    availablePeriods: PERIODS_BY_DATE[date] ?? [...PERIODS],
  })),
};

it.each([
  [{}, "2027-03-03"],
  [{ date: "2027-03-02" }, "2027-03-02"],
  [{ date: "2027-03-09", endDate: "2027-03-12" }, "2027-03-09"],
  [{ date: "2027-03-09", endDate: "2027-03-12", period: "evening" }, "2027-03-10"],
  [{ date: "2027-02-10" }, "2027-03-02"],
] as const)("opens the calendar for the search %j on %s", (slotFilter, expectedDate) => {
  expect(getInitialDate(availability, slotFilter)).toBe(expectedDate);
});

it.each([
  ["has no period", { date: "2027-03-10" }],
  ["spans two dates", { date: "2027-03-10", endDate: "2027-03-11", period: "evening" }],
  ["names a taken slot", { date: "2027-03-09", period: "evening" }],
] as const)("selects no slot for a search that %s", (_case, slotFilter) => {
  expect(listSearchedSlots(availability, slotFilter)).toEqual([]);
});

it.each([
  ["2027-02-16", "2027-03-16"],
  ["2027-03-16", "2027-03-23"],
])("selects after previousDate %s the free Tuesday evening of %s", (previousDate, expectedDate) => {
  expect(listSearchedSlots(availability, { previousDate, period: "evening" })).toEqual([
    { date: expectedDate, period: "evening" },
  ]);
});

it.each([
  [["evening"], "morning", ["morning", "evening"]],
  [["morning", "evening"], "morning", ["evening"]],
  [["morning", "evening"], "full_day", ["full_day"]],
  [["full_day"], "evening", ["evening"]],
] as const)("changes %j, on toggling %s, to %j", (periods, toggledPeriod, expectedPeriods) => {
  const toSlot = (period: Period) => ({ date: "2027-03-10", period });

  expect(toggleSlot(periods.map(toSlot), toSlot(toggledPeriod))).toEqual(
    expectedPeriods.map(toSlot),
  );
});

describe("planSeries", () => {
  const pattern = {
    startDate: "2027-03-03",
    intervalWeeks: 1 as const,
    repeatCount: 2,
    weekdays: [2, 4],
    period: "afternoon" as const,
  };

  it("skips a date whose period is unavailable", () => {
    const { slots, skippedDates } = planSeries(availability, pattern);

    expect(slots.map((slot) => slot.date)).toEqual(["2027-03-04", "2027-03-11", "2027-03-16"]);
    expect(skippedDates).toEqual(["2027-03-09"]);
  });

  it.each([
    [2, ["2027-03-10", "2027-03-12", "2027-03-24", "2027-03-26"]],
    [4, ["2027-03-10", "2027-03-12", "2027-04-07", "2027-04-09"]],
  ] as const)("repeats two weekdays every %i weeks", (intervalWeeks, expectedDates) => {
    const changes = { startDate: "2027-03-10", intervalWeeks, weekdays: [3, 5] };

    const { slots } = planSeries(availability, { ...pattern, ...changes });

    expect(slots.map((slot) => slot.date)).toEqual(expectedDates);
  });

  it.each([
    [15, null],
    [16, "slot_count"],
  ])(
    "fills 30 slots from two weekdays in %i weeks, with limit %s",
    (repeatCount, expectedLimit) => {
      const { slots, limit } = planSeries(availability, {
        ...pattern,
        weekdays: [3, 4],
        repeatCount,
      });

      expect(slots).toHaveLength(30);
      expect(limit).toBe(expectedLimit);
    },
  );

  it("ends on the last date of the booking window", () => {
    expect(
      planSeries(availability, { ...pattern, startDate: "2027-08-23", weekdays: [6] }),
    ).toEqual({
      slots: [{ date: "2027-08-28", period: "afternoon" }],
      skippedDates: [],
      limit: "booking_window",
    });
  });

  it("rounds the fee for each date, so three slots of 2005 cost 6618", () => {
    const { slots } = planSeries(availability, pattern);

    expect(calculateSeriesTotal(slots, [{ period: "afternoon", priceCents: 2005 }])).toBe(6618);
  });
});
