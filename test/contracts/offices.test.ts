import { endpoints, isPinFarFromCity, validateInput } from "@meumocho/contracts";
import { describe, expect, it } from "vitest";

const buildMorningPrices = (...amounts) =>
  amounts.map((priceCents) => ({ period: "morning", priceCents }));

describe("the body of an office edit", () => {
  it.each([
    ["title", "required", { title: "  " }],
    ["title", "too_long", { title: "a".repeat(81) }],
    ["description", "too_long", { description: "a".repeat(4001) }],
    ["street", "invalid_characters", { street: "Rua\u0000" }],
    ["cep", "cep_invalid", { cep: "1310100" }],
    ["uf", "uf_invalid", { uf: "XX" }],
    ["lng", "required", { lat: -23.56 }],
    ["lng", "required", { lat: null }],
    ["lat", "required", { lat: null, lng: -46.65 }],
    ["equipment.0", "invalid", { equipment: ["sofa"] }],
    ["prices.0.priceCents", "price_out_of_range", { prices: buildMorningPrices(1999) }],
    ["prices.0.priceCents", "price_out_of_range", { prices: buildMorningPrices(500_001) }],
    ["prices.0.priceCents", "invalid", { prices: buildMorningPrices(2000.5) }],
    ["prices.1.period", "duplicate", { prices: buildMorningPrices(2000, 3000) }],
  ])("refuses %s with %s", (field, code, body) => {
    expect(validateInput(endpoints.updateOffice.body, body).errors).toMatchObject([
      { field, code },
    ]);
  });

  it.each(["123-A", "s/n", "km 12", "1.578"])("accepts the street number %s", (number) => {
    expect(endpoints.updateOffice.body.parse({ number })).toEqual({ number });
  });

  it("lists repeated equipment once, in the catalogue's order", () => {
    const body = endpoints.updateOffice.body.parse({ equipment: ["wifi", "autoclave", "wifi"] });

    expect(body.equipment).toEqual(["autoclave", "wifi"]);
  });
});

describe("isPinFarFromCity", () => {
  const saoPaulo = { lat: -23.5475, lng: -46.6361, isStateCentre: false };

  it.each([
    [false, "its district of Marsilac", { lat: -23.91, lng: -46.71 }],
    [true, "Campinas", { lat: -22.91, lng: -47.06 }],
  ])("is %s for São Paulo and a pin in %s", (expectedResult, _name, pin) => {
    expect(isPinFarFromCity(pin, saoPaulo)).toBe(expectedResult);
  });

  it("is false when only the state's centre is known", () => {
    const city = { ...saoPaulo, isStateCentre: true };

    expect(isPinFarFromCity({ lat: -22.91, lng: -47.06 }, city)).toBe(false);
  });
});
