import {
  BASE_PERIODS,
  ISO_WEEKDAYS,
  type BasePeriod,
  type PeriodPrice,
  type Schedule,
} from "@meumocho/contracts";

export type OpenWeekdays = Schedule["weekdays"];

/** Every pair of `weekdays` and `periods`: a cell, a row or a column of the weekly grid. */
export interface WeeklyCells {
  weekdays: readonly number[];
  periods: readonly BasePeriod[];
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const SCHEDULE_PRESETS = [
  { name: "everyDay", weekdays: ISO_WEEKDAYS, periods: BASE_PERIODS },
  { name: "weekdays", weekdays: MONDAY_TO_FRIDAY, periods: BASE_PERIODS },
  { name: "weekdayEvenings", weekdays: MONDAY_TO_FRIDAY, periods: ["evening"] },
  { name: "weekends", weekdays: [6, 7], periods: BASE_PERIODS },
] as const;

type CellPredicate = (weekday: number, period: BasePeriod) => boolean;

/** In the server's order and without closed weekdays, so that equal schedules have equal JSON. */
function buildOpenWeekdays(isOpen: CellPredicate): OpenWeekdays {
  return ISO_WEEKDAYS.map((weekday) => ({
    weekday,
    periods: BASE_PERIODS.filter((period) => isOpen(weekday, period)),
  })).filter(({ periods }) => periods.length > 0);
}

function includesCell(cells: WeeklyCells, weekday: number, period: BasePeriod): boolean {
  return cells.weekdays.includes(weekday) && cells.periods.includes(period);
}

function isCellOpen(openWeekdays: OpenWeekdays, weekday: number, period: BasePeriod): boolean {
  return openWeekdays.some((day) => day.weekday === weekday && day.periods.includes(period));
}

export function areCellsOpen(openWeekdays: OpenWeekdays, cells: WeeklyCells): boolean {
  return cells.weekdays.every((weekday) =>
    cells.periods.every((period) => isCellOpen(openWeekdays, weekday, period)),
  );
}

/** Closes `cells` if all of them are open, and opens them otherwise. */
export function toggleCells(openWeekdays: OpenWeekdays, cells: WeeklyCells): OpenWeekdays {
  const shouldOpen = !areCellsOpen(openWeekdays, cells);
  return buildOpenWeekdays((weekday, period) =>
    includesCell(cells, weekday, period) ? shouldOpen : isCellOpen(openWeekdays, weekday, period),
  );
}

export function toOpenWeekdays(cells: WeeklyCells): OpenWeekdays {
  return buildOpenWeekdays((weekday, period) => includesCell(cells, weekday, period));
}

/** One group for each set of periods that some weekday opens. */
export function groupWeekdaysByPeriods(openWeekdays: OpenWeekdays): WeeklyCells[] {
  const groups = new Map<string, WeeklyCells>();
  for (const { weekday, periods } of openWeekdays) {
    const weekdays = groups.get(periods.join())?.weekdays ?? [];
    groups.set(periods.join(), { weekdays: [...weekdays, weekday], periods });
  }
  return [...groups.values()];
}

export function areWeekdaysEqual(first: OpenWeekdays, second: OpenWeekdays): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The open periods that no price covers, either their own or that of a whole open day. */
export function listUnpricedPeriods(
  openWeekdays: OpenWeekdays,
  prices: PeriodPrice[],
): BasePeriod[] {
  const pricedPeriods = prices.map((price) => price.period);
  const separatePeriods = openWeekdays
    .filter(
      (day) => day.periods.length < BASE_PERIODS.length || !pricedPeriods.includes("full_day"),
    )
    .flatMap((day) => day.periods);
  return BASE_PERIODS.filter(
    (period) => separatePeriods.includes(period) && !pricedPeriods.includes(period),
  );
}
