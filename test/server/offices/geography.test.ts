import { CITIES } from "@meumocho/server/modules/locations/cities";
import { isInBrazil, snapToPrivacyGrid } from "@meumocho/server/modules/offices/geography";
import { describe, expect, it } from "vitest";

describe("isInBrazil", () => {
  it("is true for the centre of every municipality", () => {
    expect(CITIES.filter(isInBrazil)).toHaveLength(5571);
  });

  it.each([
    ["Fernando de Noronha", -3.84, -32.41],
    ["Iauaretê, on the Colombian border", 0.608, -69.19],
    ["the border street of Sant'Ana do Livramento", -30.9064, -55.5104],
  ])("is true for %s", (_name, lat, lng) => {
    expect(isInBrazil({ lat, lng })).toBe(true);
  });

  it.each([
    ["Buenos Aires", -34.6, -58.38],
    ["Asunción", -25.28, -57.63],
    ["Ciudad del Este, across the river from Foz do Iguaçu", -25.51, -54.64],
    ["the sea 100 km off Rio de Janeiro", -23.9, -43.2],
    ["the sea between Natal and Fernando de Noronha", -4.8, -34],
    ["São Paulo with swapped coordinates", -46.65, -23.56],
    ["latitude 0, longitude 0", 0, 0],
    ["the limits of both coordinates", 90, 180],
  ])("is false for %s", (_name, lat, lng) => {
    expect(isInBrazil({ lat, lng })).toBe(false);
  });
});

describe("snapToPrivacyGrid", () => {
  it.each([
    [-23.5601, -23.5625],
    [-23.5649, -23.5625],
    [-23.5651, -23.5675],
    [2.8201, 2.8225],
  ])("maps %f to %f", (degrees, expectedDegrees) => {
    expect(snapToPrivacyGrid(degrees)).toBe(expectedDegrees);
  });
});
