import { formatMoney, parsePrice } from "@meumocho/contracts";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

describe("price", () => {
  it.each([
    ["200", 20_000],
    ["R$ 200,00", 20_000],
    ["200.00", 20_000],
    ["200,", 20_000],
    ["200 reais", 20_000],
    ["200,00 R$", 20_000],
    ["r$: 200", 20_000],
    ["RS 200", 20_000],
    ["200, 50", 20_050],
    ["1.200", 120_000],
    ["1.200,00", 120_000],
    ["1 200,00", 120_000],
    ["1,200.00", 120_000],
    ["1.200.00", 120_000],
    ["1,200,00", 120_000],
    ["199,9", 19_990],
    ["20", 2_000],
    ["5.000,00", 500_000],
  ])("reads %j as %i cents", (text, expected) => {
    expect(parsePrice(text)).toEqual({ success: true, value: expected });
  });

  it.each([
    ["1,200", "price_ambiguous"],
    ["R$ 1,200", "price_ambiguous"],
    ["19,99", "price_out_of_range"],
    ["5.000,01", "price_out_of_range"],
    ["20.000", "price_out_of_range"],
    ["20 30", "price_invalid"],
    ["0.200", "price_invalid"],
    ["1200,000", "price_invalid"],
    ["-200", "price_invalid"],
    ["1e3", "price_invalid"],
    ["US$ 200", "price_invalid"],
    ["a combinar", "price_invalid"],
    ["", "price_invalid"],
  ])("refuses %j as %s", (text, code) => {
    expect(parsePrice(text)).toEqual({ success: false, code });
  });

  it.each(["pt-BR", "en"])("reads back any price formatted in %s", (language) => {
    fc.assert(
      fc.property(fc.integer({ min: 2_000, max: 500_000 }), (cents) => {
        expect(parsePrice(formatMoney(cents, language)).value).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});
