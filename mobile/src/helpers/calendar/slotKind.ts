import type { CalendarPeriod, CalendarState } from "@meumocho/contracts";

/** `requested` refines the state `booked`, and `reschedule` refines `held`. */
export type SlotKind = CalendarState | "requested" | "reschedule";

export function getSlotKind({ state, bookingId, isRequested }: CalendarPeriod): SlotKind {
  if (state === "held" && bookingId !== null) return "reschedule";
  return isRequested ? "requested" : state;
}
