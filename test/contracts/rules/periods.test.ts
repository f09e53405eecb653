import { areSlotsOverlapping, compareSlots, getBasePeriods } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

function buildSlot(period, date = "2027-03-02") {
  return { date, period };
}

describe("periods", () => {
  it.each([
    ["afternoon", ["afternoon"]],
    ["full_day", ["morning", "afternoon", "evening"]],
  ])("expands %s to %j", (period, expected) => {
    expect(getBasePeriods(period)).toEqual(expected);
  });

  it.each([
    ["morning", "morning", true],
    ["full_day", "morning", true],
    ["evening", "full_day", true],
    ["morning", "afternoon", false],
    ["afternoon", "evening", false],
  ])(
    "reports the overlap of %s and %s on one date as %s",
    (firstPeriod, secondPeriod, expected) => {
      expect(areSlotsOverlapping(buildSlot(firstPeriod), buildSlot(secondPeriod))).toBe(expected);
    },
  );

  it("finds no overlap between full days on different dates", () => {
    expect(areSlotsOverlapping(buildSlot("full_day"), buildSlot("full_day", "2027-03-03"))).toBe(
      false,
    );
  });

  it("sorts slots by date, then by time of day", () => {
    const slots = [
      buildSlot("morning", "2027-03-03"),
      buildSlot("evening"),
      buildSlot("afternoon"),
    ];

    expect(slots.sort(compareSlots).map((slot) => slot.period)).toEqual([
      "afternoon",
      "evening",
      "morning",
    ]);
  });
});
