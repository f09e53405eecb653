import {
  formatCro,
  formatMoney,
  formatPhone,
  normalizeLine,
  normalizeText,
  parseCro,
  parsePhone,
  parsePrice,
  toSearchText,
} from "@meumocho/contracts";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createTypedTextArbitrary, PARSER_PROPERTY_OPTIONS } from "../../support/typedText";

const CRO_TOKENS = ["CRO", "C.R.O.", "CD", "nº", "SP", "RO", "Acre", "São Paulo", "012.345", "7"];
const PRICE_TOKENS = ["R$", "reais", "BRL", "1", "200", "000", "1.200", "4,999", "90", "-"];
const PHONE_TOKENS = [
  ...["+55", "0055", "(0xx11)", "11", "55", "9", "ramal"],
  ...["31 98765-4321", "55 3456-7890", "8765-4321", "+351 912 345 678"],
];

describe.each([
  ["parseCro", parseCro, formatCro, CRO_TOKENS],
  ["parsePrice in pt-BR", parsePrice, (cents) => formatMoney(cents, "pt-BR"), PRICE_TOKENS],
  ["parsePrice in en", parsePrice, (cents) => formatMoney(cents, "en"), PRICE_TOKENS],
  ["parsePhone as E.164", parsePhone, String, PHONE_TOKENS],
  ["parsePhone as displayed", parsePhone, formatPhone, PHONE_TOKENS],
])("%s", (_name, parse, format, tokens) => {
  const texts = fc.sample(createTypedTextArbitrary(tokens), PARSER_PROPERTY_OPTIONS);

  it("accepts or refuses each text without throwing", () => {
    expect(new Set(texts.map((text) => parse(text).success))).toEqual(new Set([true, false]));
  });

  it("is idempotent on its formatted output", () => {
    const results = texts.map((text) => parse(text)).filter((result) => result.success);

    expect(results.map(({ value }) => parse(format(value)))).toEqual(results);
  });
});

describe("text normalisation", () => {
  const typedText = createTypedTextArbitrary([
    "e",
    "É",
    "\u0301",
    "\u0316",
    "\r",
    "\v",
    "\ufeff",
    "º",
  ]);

  it.each(Object.entries({ normalizeText, normalizeLine, toSearchText }))(
    "is idempotent in %s",
    (_name, normalize) => {
      const property = fc.property(typedText, (text) => {
        expect(normalize(normalize(text))).toBe(normalize(text));
      });

      fc.assert(property, PARSER_PROPERTY_OPTIONS);
    },
  );
});
