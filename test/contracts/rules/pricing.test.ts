import { calculatePriceBreakdown, sumPriceBreakdowns } from "@meumocho/contracts";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

function priceSlots(prices) {
  return calculatePriceBreakdown(prices.map((priceCents) => ({ priceCents })));
}

describe("pricing", () => {
  it.each([
    [[20_000], 20_000, 2_000, 22_000],
    [[25_000], 25_000, 2_500, 27_500],
    [[2_004], 2_004, 200, 2_204],
    [[2_005], 2_005, 201, 2_206],
    [[2_005, 2_005], 4_010, 401, 4_411],
  ])("prices the slots %j at %i + %i = %i cents", (prices, subtotalCents, feeCents, totalCents) => {
    expect(priceSlots(prices)).toEqual({ subtotalCents, feeCents, totalCents });
  });

  it("agrees with integer arithmetic on the fee of any booking", () => {
    const priceLists = fc.array(fc.integer({ min: 2_000, max: 500_000 }), {
      minLength: 1,
      maxLength: 30,
    });

    fc.assert(
      fc.property(priceLists, (prices) => {
        const { subtotalCents, feeCents } = priceSlots(prices);
        expect(BigInt(feeCents)).toBe((BigInt(subtotalCents) + 5n) / 10n);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("keeps each booking's rounded fee in a payment for two bookings of 2,005 cents", () => {
    expect(sumPriceBreakdowns([priceSlots([2_005]), priceSlots([2_005])])).toEqual({
      subtotalCents: 4_010,
      feeCents: 402,
      totalCents: 4_412,
    });
  });
});
