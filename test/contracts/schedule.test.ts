import { ISO_WEEKDAYS, toSchedule, toStoredSchedule } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

describe("toStoredSchedule", () => {
  it("closes all 21 weekly periods when no weekday is listed", () => {
    const stored = toStoredSchedule({ weekdays: [], closedOnHolidays: false });

    expect(stored.closedWeeklyPeriods).toHaveLength(21);
  });

  it("opens the three base periods for full_day", () => {
    const weekdays = ISO_WEEKDAYS.map((weekday) => ({
      weekday,
      periods: [weekday === 7 ? "morning" : "full_day"],
    }));

    expect(toStoredSchedule({ weekdays, closedOnHolidays: true })).toEqual({
      closedWeeklyPeriods: ["7:afternoon", "7:evening"],
      closedOnHolidays: true,
    });
  });
});

describe("toSchedule", () => {
  it("sorts weekdays and periods, and omits closed weekdays", () => {
    const stored = toStoredSchedule({
      weekdays: [
        { weekday: 5, periods: ["evening", "morning"] },
        { weekday: 3, periods: [] },
        { weekday: 1, periods: ["evening"] },
      ],
      closedOnHolidays: false,
    });

    expect(toSchedule(stored).weekdays).toEqual([
      { weekday: 1, periods: ["evening"] },
      { weekday: 5, periods: ["morning", "evening"] },
    ]);
  });
});
