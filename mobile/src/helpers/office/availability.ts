import {
  areSlotsOverlapping,
  getIsoWeekday,
  type Availability,
  type OwnBooking,
  type Period,
  type PeriodPrice,
  type Slot,
} from "@meumocho/contracts";

/** The filters of the search that led to an office. */
export interface SlotFilter {
  date?: string;
  endDate?: string;
  period?: Period;
  /** Set by "Book again": only later dates with this date's weekday match. */
  previousDate?: string;
}

export function getAvailablePeriods({ days }: Availability, date: string): Period[] {
  return days.find((day) => day.date === date)?.availablePeriods ?? [];
}

export function isSlotAvailable(availability: Availability, { date, period }: Slot): boolean {
  return getAvailablePeriods(availability, date).includes(period);
}

/** Includes the filter, so that a search with other dates does not reuse the office's selection. */
export function getSelectionKey(
  officeId: string,
  { date, endDate, period, previousDate }: SlotFilter,
): string {
  return [officeId, date, endDate, period, previousDate].join();
}

function isRecurrenceOf(date: string, previousDate: string): boolean {
  return date > previousDate && getIsoWeekday(date) === getIsoWeekday(previousDate);
}

/** The available slots that match the filter, in chronological order. */
function listMatchingSlots(
  { days, firstDate, lastDate }: Availability,
  { date, endDate = date ?? lastDate, period, previousDate }: SlotFilter,
): Slot[] {
  return days
    .filter((day) => day.date >= (date ?? firstDate) && day.date <= endDate)
    .filter((day) => !previousDate || isRecurrenceOf(day.date, previousDate))
    .flatMap((day) =>
      day.availablePeriods.map((dayPeriod) => ({ date: day.date, period: dayPeriod })),
    )
    .filter((slot) => !period || slot.period === period);
}

/** The first date with an available slot that matches the filter. */
export function findMatchingDate(
  availability: Availability,
  slotFilter: SlotFilter,
): string | undefined {
  return listMatchingSlots(availability, slotFilter)[0]?.date;
}

/** The lowest price of a matching slot, as on the search card, or else of any available slot. */
export function findLowestPriceCents(
  availability: Availability,
  slotFilter: SlotFilter,
  prices: PeriodPrice[],
): number | undefined {
  const matchingSlots = listMatchingSlots(availability, slotFilter);
  const slots = matchingSlots.length > 0 ? matchingSlots : listMatchingSlots(availability, {});
  const amounts = prices
    .filter(({ period }) => slots.some((slot) => slot.period === period))
    .map((price) => price.priceCents);
  return amounts.length > 0 ? Math.min(...amounts) : undefined;
}

/** The first matching date, or else the searched date if it is in the booking window. */
export function getInitialDate(availability: Availability, slotFilter: SlotFilter): string {
  const searchedDay = availability.days.find((day) => day.date === slotFilter.date);
  return findMatchingDate(availability, slotFilter) ?? searchedDay?.date ?? availability.firstDate;
}

/** The first matching slot, if the filter has a `period` with one date or with a `previousDate`. */
export function listSearchedSlots(availability: Availability, slotFilter: SlotFilter): Slot[] {
  const { date, endDate = date, period, previousDate } = slotFilter;
  if (!(date ?? previousDate) || !period || endDate !== date) return [];
  return listMatchingSlots(availability, slotFilter).slice(0, 1);
}

export function isOccupiedBy(booking: OwnBooking, slot: Slot): boolean {
  return booking.slots.some((bookedSlot) => areSlotsOverlapping(bookedSlot, slot));
}

/** The dentist's latest unpaid booking of the office. */
export function findOwnHold({ ownBookings }: Availability): OwnBooking | undefined {
  return ownBookings.find(({ status }) => status === "pending_payment");
}

/** A booking of the dentist that occupies a slot of the searched dates and period. */
export function findMatchingOwnBooking(
  { firstDate, ownBookings }: Availability,
  { date = firstDate, endDate = date, period = "full_day" }: SlotFilter,
): OwnBooking | undefined {
  return ownBookings.find(({ slots }) =>
    slots.some(
      (slot) =>
        slot.date >= date && slot.date <= endDate && areSlotsOverlapping(slot, { ...slot, period }),
    ),
  );
}
