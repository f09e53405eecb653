import { compareSlots, type Period, type Slot } from "./periods";

export const MIN_PRICE_CENTS = 2_000;
export const MAX_PRICE_CENTS = 500_000;
export const SERVICE_FEE_PERCENT = 10;

export interface PricedSlot extends Slot {
  priceCents: number;
}

export interface PriceBreakdown {
  subtotalCents: number;
  feeCents: number;
  totalCents: number;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Prices one booking. The fee rounds half up: a subtotal of 2005 gives 201. */
export function calculatePriceBreakdown(slots: readonly { priceCents: number }[]): PriceBreakdown {
  const subtotalCents = sumCents(slots.map((slot) => slot.priceCents));
  const feeCents = Math.round((subtotalCents * SERVICE_FEE_PERCENT) / 100);
  return { subtotalCents, feeCents, totalCents: subtotalCents + feeCents };
}

/** Prices a payment that covers several bookings, each of which has rounded its own fee. */
export function sumPriceBreakdowns(breakdowns: readonly PriceBreakdown[]): PriceBreakdown {
  const subtotalCents = sumCents(breakdowns.map((breakdown) => breakdown.subtotalCents));
  const feeCents = sumCents(breakdowns.map((breakdown) => breakdown.feeCents));
  return { subtotalCents, feeCents, totalCents: subtotalCents + feeCents };
}

/** What `slots` would cost: a slot of `bookedSlots` at its paid price, and any other at `prices`. */
export function calculateRescheduleSubtotal(
  slots: readonly Slot[],
  bookedSlots: readonly PricedSlot[],
  prices: readonly { period: Period; priceCents: number }[],
): number {
  return sumCents(
    slots.map((slot) => {
      const price =
        bookedSlots.find((bookedSlot) => compareSlots(bookedSlot, slot) === 0) ??
        prices.find(({ period }) => period === slot.period);
      return price?.priceCents ?? 0;
    }),
  );
}
