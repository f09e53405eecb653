import {
  calculatePriceBreakdown,
  compareSlots,
  sumPriceBreakdowns,
  type PriceBreakdown,
  type PricedSlot,
  type QuoteRequest,
  type Slot,
} from "@meumocho/contracts";

import type { Database } from "../../db/database";
import { groupBy } from "../../groupBy";
import { createValidationError, ProblemError } from "../../http/problem";
import { findUnavailableSlots } from "../availability/availableSlots";
import { getBookingWindow } from "../availability/bookingWindow";
import { getSlotTimes, type TimeRange } from "../availability/slotTimes";
import type { BookableOffice } from "./bookableOffice";

type PlannedSlot = PricedSlot & TimeRange;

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
    ...getSlotTimes({ date, period }, office.snapshot.timeZone),
  };
}

/** Prices the slots that can be booked and lists those that cannot. */
export async function planCheckout(
  db: Database,
  office: BookableOffice,
  request: Pick<QuoteRequest, "slots" | "isSeries"> & { ignoredBookingId?: string },
  now: Date,
): Promise<CheckoutPlan> {
  const { firstDate, lastDate } = getBookingWindow(now, office.snapshot.timeZone);
  const takenSlots = await findUnavailableSlots(
    db,
    office.id,
    request.slots,
    request.ignoredBookingId,
  );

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

  const slotGroups = request.isSeries
    ? [...groupBy(plannedSlots, ({ date }) => date).values()]
    : [plannedSlots];
  return {
    ...sumPriceBreakdowns(slotGroups.map(calculatePriceBreakdown)),
    firstDate,
    slotGroups,
    slotsOutsideWindow,
    unavailableSlots,
  };
}

/** `slots` is the list of the request, by whose indexes the errors name a slot. */
export function assertSlotsAvailable(plan: CheckoutPlan, slots: Slot[]): void {
  if (plan.slotsOutsideWindow.length > 0) {
    throw createValidationError(
      plan.slotsOutsideWindow.map((slot) => ({
        field: `slots.${slots.indexOf(slot)}.date`,
        code: "date_out_of_range",
      })),
    );
  }
  if (plan.unavailableSlots.length > 0) {
    const slotNames = plan.unavailableSlots.map(({ date, period }) => `${date} ${period}`);
    throw new ProblemError("slot_unavailable", `Unavailable slots: ${slotNames.join(", ")}`, {
      errors: plan.unavailableSlots.map((slot) => ({
        field: `slots.${slots.indexOf(slot)}`,
        code: "slot_unavailable",
      })),
    });
  }
}
