import { CITIES, findCitiesByName, resolveCity } from "@meumocho/server/modules/locations/cities";
import { describe, expect, it } from "vitest";

describe("city table", () => {
  it("has 5,571 distinct IBGE codes", () => {
    expect(new Set(CITIES.map((city) => city.ibgeCode)).size).toBe(5571);
  });

  it("has one capital in each of the 27 UFs", () => {
    const capitalUfs = CITIES.filter((city) => city.isCapital).map((city) => city.uf);

    expect([capitalUfs.length, new Set(capitalUfs).size]).toEqual([27, 27]);
  });

  it("locates every city inside Brazil's bounding box", () => {
    const outliers = CITIES.filter(
      ({ lat, lng }) => lat < -34 || lat > 6 || lng < -74 || lng > -32,
    );

    expect(outliers).toEqual([]);
  });

  it.each([
    ["São Paulo/SP", -23.55, -46.64],
    ["Manaus/AM", -3.1, -60.03],
    ["Primavera do Leste/MT", -15.55, -54.3],
  ])("centres %s on %d, %d", (cityText, lat, lng) => {
    expect(resolveCity(cityText, null)).toMatchObject({
      lat: expect.closeTo(lat, 1),
      lng: expect.closeTo(lng, 1),
      isStateCentre: false,
    });
  });

  it("flags the centre of Borá, which GeoNames lacks, as its state's", () => {
    expect(resolveCity("Borá", "SP").isStateCentre).toBe(true);
  });

  it.each([
    ["São Paulo/SP", "America/Sao_Paulo"],
    ["Manaus/AM", "America/Manaus"],
    ["Rio Branco/AC", "America/Rio_Branco"],
    ["Tabatinga/AM", "America/Eirunepe"],
    ["Tabatinga/SP", "America/Sao_Paulo"],
    ["Fernando de Noronha/PE", "America/Noronha"],
  ])("puts %s in %s", (cityText, timeZone) => {
    expect(resolveCity(cityText, null).timeZone).toBe(timeZone);
  });
});

describe("resolveCity", () => {
  it("resolves every city to itself by name and UF", () => {
    expect(CITIES.filter((city) => resolveCity(city.name, city.uf) !== city)).toEqual([]);
  });

  it("resolves every city to itself by name/UF", () => {
    const mismatches = CITIES.filter(
      (city) => resolveCity(`${city.name}/${city.uf}`, null) !== city,
    );

    expect(mismatches).toEqual([]);
  });

  it.each([
    ["sao paulo", 3550308],
    ["SÃO PAULO", 3550308],
    ["Sa\u0303o  Paulo ", 3550308],
    ["S. Paulo", 3550308],
    ["São Paulo/SP", 3550308],
    ["São Paulo - SP", 3550308],
    ["São Paulo (SP)", 3550308],
    ["sao paulo sp", 3550308],
    ["São Paulo, São Paulo, Brasil", 3550308],
    ["Campo Grande, Mato Grosso do Sul", 5002704],
    ["Santa Barbara dOeste", 3545803],
    ["Santa Bárbara d’Oeste", 3545803],
    ["Sta. Bárbara do Oeste", 3545803],
    ["Mogi Mirim", 3530805],
    ["Mogi-Mirim", 3530805],
    ["Sto. André - SP", 3547809],
    ["Santana do Livramento", 4317103],
    ["Pres. Prudente", 3541406],
    ["N. Sra. do Socorro", 2804805],
    ["Conceição do Pará", 3117603],
    ["Assis Brasil", 1200054],
    ["Ceilândia - DF", 5300108],
    ["Taguatinga", 1720903],
  ])("resolves %j to %i", (cityText, ibgeCode) => {
    expect(resolveCity(cityText, null).ibgeCode).toBe(ibgeCode);
  });

  it("resolves the region Taguatinga in DF to Brasília", () => {
    expect(resolveCity("Taguatinga", "DF").name).toBe("Brasília");
  });

  it.each([
    ["Parati", "RJ", "city_unknown"],
    ["Rio Branco", null, "city_ambiguous"],
    ["Atlântida do Norte", null, "city_unknown"],
    ["São Pau", "SP", "city_unknown"],
    ["São Paulo", "RJ", "city_unknown"],
    ["Rio Branco/AC", "MT", "city_unknown"],
    ["%", null, "city_unknown"],
  ] as const)("refuses %j with the UF %s as %s", (cityText, uf, code) => {
    expect(() => resolveCity(cityText, uf)).toThrow(`city: ${code}`);
  });
});

describe("findCitiesByName", () => {
  it("finds Rio Branco in both AC and MT without a UF", () => {
    expect(findCitiesByName("rio branco", null).map((city) => city.uf)).toEqual(["AC", "MT"]);
  });

  it("finds every city by its name alone", () => {
    expect(CITIES.filter((city) => !findCitiesByName(city.name, null).includes(city))).toEqual([]);
  });
});
