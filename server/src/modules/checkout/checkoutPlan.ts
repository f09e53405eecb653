import {
  calculatePriceBreakdown,
  compareSlots,
  PERIOD_HOURS,
  sumPriceBreakdowns,
  type PriceBreakdown,
  type QuoteRequest,
  type Slot,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { toInstant } from "../../time/timeZones";
import { findUnavailableSlots } from "../availability/availableSlots";
import { getBookingWindow } from "../availability/bookingWindow";
import type { BookableOffice } from "./bookableOffice";

interface PlannedSlot extends Slot {
  priceCents: number;
  startsAt: Date;
  endsAt: Date;
}

export interface CheckoutPlan extends PriceBreakdown {
  /** The first date of the booking window. */
  firstDate: string;
  /** The slots of each booking, in chronological order. */
  slotGroups: PlannedSlot[][];
  slotsOutsideWindow: Slot[];
  unavailableSlots: Slot[];
}

function planSlot(office: BookableOffice, { date, period }: Slot): PlannedSlot | undefined {
  const price = office.prices.find((candidate) => candidate.period === period);
  if (!price) return undefined;
  return {
    date,
    period,
    priceCents: price.priceCents,
    startsAt: toInstant(date, PERIOD_HOURS[period].start, office.snapshot.timeZone),
    endsAt: toInstant(date, PERIOD_HOURS[period].end, office.snapshot.timeZone),
  };
}

function groupSlotsByDate(slots: PlannedSlot[]): PlannedSlot[][] {
  const dates = new Set(slots.map((slot) => slot.date));
  return [...dates].map((date) => slots.filter((slot) => slot.date === date));
}

/** Prices the slots that can be booked and lists those that cannot. A quote and a checkout share it. */
export async function planCheckout(
  db: Database,
  office: BookableOffice,
  request: QuoteRequest,
  now: Date,
): Promise<CheckoutPlan> {
  const { firstDate, lastDate } = getBookingWindow(now, office.snapshot.timeZone);
  const takenSlots = await findUnavailableSlots(db, office.id, request.slots);

  const plannedSlots: PlannedSlot[] = [];
  const slotsOutsideWindow: Slot[] = [];
  const unavailableSlots: Slot[] = [];
  for (const slot of request.slots.toSorted(compareSlots)) {
    const plannedSlot = planSlot(office, slot);
    const isTaken = takenSlots.some((takenSlot) => compareSlots(takenSlot, slot) === 0);
    if (slot.date < firstDate || slot.date > lastDate) slotsOutsideWindow.push(slot);
    else if (!plannedSlot || isTaken) unavailableSlots.push(slot);
    else plannedSlots.push(plannedSlot);
  }

  const slotGroups = request.isSeries ? groupSlotsByDate(plannedSlots) : [plannedSlots];
  return {
    ...sumPriceBreakdowns(slotGroups.map(calculatePriceBreakdown)),
    firstDate,
    slotGroups,
    slotsOutsideWindow,
    unavailableSlots,
  };
}
