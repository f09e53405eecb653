import {
  areSlotsOverlapping,
  compareSlots,
  PERIODS,
  type PeriodPrice,
  type PricedSlot,
  type Slot,
} from "@meumocho/contracts";

export function getSlotKey({ date, period }: Slot): string {
  return `${date} ${period}`;
}

export function includesSlot(slots: readonly Slot[], slot: Slot): boolean {
  return slots.some((other) => compareSlots(other, slot) === 0);
}

/** Adding a slot removes those that it overlaps: a full day excludes the date's other periods. */
export function toggleSlot(slots: readonly Slot[], slot: Slot): Slot[] {
  const otherSlots = slots.filter((other) => !areSlotsOverlapping(other, slot));
  return includesSlot(slots, slot) ? otherSlots : [...otherSlots, slot].sort(compareSlots);
}

/** Leaves out a slot whose period has no price. */
export function priceSlots(slots: readonly Slot[], prices: readonly PeriodPrice[]): PricedSlot[] {
  return slots.flatMap((slot) => {
    const price = prices.find(({ period }) => period === slot.period);
    return price ? { ...slot, ...price } : [];
  });
}

export function sortPrices(prices: readonly PeriodPrice[]): PeriodPrice[] {
  return PERIODS.flatMap((period) => prices.filter((price) => price.period === period));
}
