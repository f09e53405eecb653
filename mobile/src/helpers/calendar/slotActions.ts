import {
  getBasePeriods,
  type BasePeriod,
  type CalendarDay,
  type CalendarPeriod,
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

function isOccupied({ state }: CalendarPeriod): boolean {
  return state === "held" || state === "booked";
}

function isBlocked({ state, isBlockedOnRelease }: CalendarPeriod): boolean {
  return state === "blocked" || isBlockedOnRelease === true;
}

/** The held and booked slots among `periods` of `days`. A block leaves them their bookings. */
export function listOccupiedSlots(
  days: CalendarDay[],
  periods: readonly BasePeriod[],
): OccupiedSlot[] {
  return days.flatMap((day) =>
    day.periods
      .filter((slot) => periods.includes(slot.period) && isOccupied(slot))
      .map((slot) => ({ ...slot, date: day.date })),
  );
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
