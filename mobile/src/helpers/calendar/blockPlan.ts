import {
  listDates,
  type BasePeriod,
  type Blocks,
  type CalendarPeriod,
  type OfficeCalendar,
} from "@meumocho/contracts";

import type { DateRange } from "@/helpers/search/dateRange";

export type BlockAction = "block" | "unblock";

export interface BlockChange {
  officeIds: string[];
  action: BlockAction;
  range: DateRange;
  periods: readonly BasePeriod[];
}

export type SkippedSlot = CalendarPeriod & { date: string };

interface BlockPlan {
  /** Every block of each date after the change, because the server replaces a date's blocks. */
  days: Blocks["days"];
  /** The held and booked slots in the change, which it leaves as they are. */
  skippedSlots: SkippedSlot[];
}

export function isOccupied({ state }: CalendarPeriod): boolean {
  return state === "held" || state === "booked";
}

export function listMonths(range: DateRange): string[] {
  return [...new Set(listDates(range.date, range.endDate).map((date) => date.slice(0, 7)))];
}

/** A closed period is blocked too, so that a later schedule does not open it. */
function isBlockedAfter(change: BlockChange, slot: CalendarPeriod): boolean {
  if (!change.periods.includes(slot.period)) return slot.state === "blocked";
  return change.action === "block" && !isOccupied(slot);
}

export function planBlocks(calendars: OfficeCalendar[], change: BlockChange): BlockPlan {
  const days = calendars.flatMap(({ days, today }) =>
    days.filter(
      ({ date }) => date >= today && date >= change.range.date && date <= change.range.endDate,
    ),
  );
  return {
    days: days.map(({ date, periods }) => ({
      date,
      periods: periods.filter((slot) => isBlockedAfter(change, slot)).map((slot) => slot.period),
    })),
    skippedSlots: days
      .flatMap(({ date, periods }) => periods.map((slot) => ({ ...slot, date })))
      .filter((slot) => change.periods.includes(slot.period) && isOccupied(slot)),
  };
}

/** What the owner can do to `slots` together: block while one is free, or else unblock. */
export function getBlockAction(slots: CalendarPeriod[]): BlockAction | null {
  if (slots.some((slot) => slot.state === "free")) return "block";
  return slots.some((slot) => slot.state === "blocked") ? "unblock" : null;
}
