import {
  getBasePeriods,
  listDates,
  type BasePeriod,
  type Blocks,
  type CalendarPeriod,
  type OfficeCalendar,
  type OwnOffice,
} from "@meumocho/contracts";

import type { DateRange } from "@/helpers/search/dateRange";

export type BlockAction = "block" | "unblock";
export type OpeningAction = "open" | "close";

export type NamedOffice = Pick<OwnOffice, "id" | "nickname" | "title">;

export interface BlockChange {
  offices: NamedOffice[];
  action: BlockAction;
  range: DateRange;
  periods: readonly BasePeriod[];
}

export type OccupiedSlot = CalendarPeriod & { date: string };

interface BlockPlan {
  /** Every block of each date after the change, because the server replaces a date's blocks. */
  days: Blocks["days"];
  /** The held and booked slots that the change blocks. They keep their bookings. */
  occupiedSlots: OccupiedSlot[];
}

function isOccupied({ state }: CalendarPeriod): boolean {
  return state === "held" || state === "booked";
}

function isBlocked({ state, isBlockedOnRelease }: CalendarPeriod): boolean {
  return state === "blocked" || isBlockedOnRelease === true;
}

export function listMonths(range: DateRange): string[] {
  return [...new Set(listDates(range.date, range.endDate).map((date) => date.slice(0, 7)))];
}

/** Closed and occupied periods are blocked too, so that no schedule or cancellation frees them. */
function isBlockedAfter(change: BlockChange, slot: CalendarPeriod): boolean {
  return change.periods.includes(slot.period) ? change.action === "block" : isBlocked(slot);
}

export function planBlocks(calendars: OfficeCalendar[], change: BlockChange): BlockPlan {
  const days = calendars.flatMap(({ days, today }) =>
    days.filter(
      ({ date }) => date >= today && date >= change.range.date && date <= change.range.endDate,
    ),
  );
  const occupiedSlots = days.flatMap(({ date, periods }) =>
    periods
      .filter((slot) => change.periods.includes(slot.period) && isOccupied(slot))
      .map((slot): OccupiedSlot => ({ ...slot, date, isBlockedOnRelease: true })),
  );
  return {
    days: days.map(({ date, periods }) => ({
      date,
      periods: periods.filter((slot) => isBlockedAfter(change, slot)).map((slot) => slot.period),
    })),
    occupiedSlots: change.action === "block" ? occupiedSlots : [],
  };
}

/** The action to offer for `slots` together. Null if all of them are closed. */
export function getBlockAction(slots: CalendarPeriod[]): BlockAction | null {
  if (slots.some((slot) => slot.state !== "closed" && !isBlocked(slot))) return "block";
  return slots.some(isBlocked) ? "unblock" : null;
}

/** Null for a slot that is held, booked, or closed for lack of a price. */
export function getSlotAction(slot: CalendarPeriod): BlockAction | OpeningAction | null {
  if (isOccupied(slot)) return null;
  if (slot.periodToOpen) return "open";
  return slot.state === "free" && slot.hasOpening ? "close" : getBlockAction([slot]);
}

/** The base periods that an opening must list to make the closed `slots` free. */
export function listPeriodsToOpen(slots: CalendarPeriod[]): BasePeriod[] {
  return slots.flatMap(({ periodToOpen }) => (periodToOpen ? getBasePeriods(periodToOpen) : []));
}
