import {
  BASE_PERIODS,
  ISO_WEEKDAYS,
  type BasePeriod,
  type PeriodPrice,
  type Schedule,
  type ScheduleChanges,
} from "@meumocho/contracts";

export type OpenWeekdays = Schedule["weekdays"];
export type CellChanges = NonNullable<ScheduleChanges["periods"]>;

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

const ALL_CELLS: WeeklyCells = { weekdays: ISO_WEEKDAYS, periods: BASE_PERIODS };

interface Cell {
  weekday: number;
  period: BasePeriod;
}

function listCells({ weekdays, periods }: WeeklyCells): Cell[] {
  return weekdays.flatMap((weekday) => periods.map((period) => ({ weekday, period })));
}

function isCellOpen(openWeekdays: OpenWeekdays, { weekday, period }: Cell): boolean {
  return openWeekdays.some((day) => day.weekday === weekday && day.periods.includes(period));
}

export function areCellsOpen(openWeekdays: OpenWeekdays, cells: WeeklyCells): boolean {
  return listCells(cells).every((cell) => isCellOpen(openWeekdays, cell));
}

/** Returns the changes that close `cells` if all of them are open, and open them otherwise. */
export function toggleCells(openWeekdays: OpenWeekdays, cells: WeeklyCells): CellChanges {
  const isOpen = !areCellsOpen(openWeekdays, cells);
  return listCells(cells).map((cell) => ({ ...cell, isOpen }));
}

/** Returns the changes that open a preset's cells and close all others. */
export function listPresetChanges({ weekdays, periods }: WeeklyCells): CellChanges {
  return listCells(ALL_CELLS).map((cell) => ({
    ...cell,
    isOpen: weekdays.includes(cell.weekday) && periods.includes(cell.period),
  }));
}

export function areChangesApplied(openWeekdays: OpenWeekdays, changes: CellChanges): boolean {
  return changes.every((change) => isCellOpen(openWeekdays, change) === change.isOpen);
}

/** Returns one change for each cell. `newChanges` takes precedence. */
export function mergeCellChanges(oldChanges: CellChanges, newChanges: CellChanges): CellChanges {
  const isOverridden = ({ weekday, period }: Cell): boolean =>
    newChanges.some((change) => change.weekday === weekday && change.period === period);
  return [...oldChanges.filter((change) => !isOverridden(change)), ...newChanges];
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
