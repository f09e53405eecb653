import { listUnpricedPeriods, toggleCells } from "@/helpers/calendar/weeklySchedule";

it("opens a whole column that is partly open", () => {
  const changes = toggleCells([{ weekday: 2, periods: ["morning", "evening"] }], {
    weekdays: [1, 2],
    periods: ["evening"],
  });

  expect(changes).toEqual([
    { weekday: 1, period: "evening", isOpen: true },
    { weekday: 2, period: "evening", isOpen: true },
  ]);
});

it("counts a period as unpriced when only the full day has a price and its day is partial", () => {
  const periods = listUnpricedPeriods(
    [
      { weekday: 4, periods: ["evening"] },
      { weekday: 5, periods: ["morning", "afternoon", "evening"] },
    ],
    [{ period: "full_day", priceCents: 50_000 }],
  );

  expect(periods).toEqual(["evening"]);
});
