import { beforeEach, describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await createUser(server);
});

function getCities(query) {
  return user.get(`/cities?${new URLSearchParams(query)}`);
}

async function listCityLabels(query) {
  const { items } = await getSuccessBody(getCities(query));
  return items.map(({ name, uf }) => `${name}/${uf}`);
}

describe("GET /cities", () => {
  it.each(["sao paulo", "SÃO PAULO", "São Paulo/SP"])(
    "suggests 3550308 and its centre first for %j",
    async (q) => {
      const response = await getCities({ q });

      expect(response.body.items[0]).toEqual({
        ibgeCode: 3550308,
        name: "São Paulo",
        uf: "SP",
        lat: expect.closeTo(-23.55, 1),
        lng: expect.closeTo(-46.64, 1),
        isStateCentre: false,
      });
    },
  );

  it.each([
    ["flor", "Florianópolis/SC"],
    ["horizonte", "Horizonte/CE"],
    ["janeiro", "Rio de Janeiro/RJ"],
    ["s. paul", "São Paulo/SP"],
    ["São Paulo/S", "São Paulo/SP"],
    ["sao pa", "São Paulo/SP"],
    ["Mogi-M", "Mogi Mirim/SP"],
    ["pres prud", "Presidente Prudente/SP"],
    ["São Miguel do O", "São Miguel do Oeste/SC"],
    ["Sto Antonio do Des", "Santo Antônio do Descoberto/GO"],
  ])("completes %j to %s", async (q, expected) => {
    expect(await listCityLabels({ q, limit: 1 })).toEqual([expected]);
  });

  it.each([
    ["Parati", "RJ", "Paraty/RJ"],
    ["Parati - RJ", "", "Paraty/RJ"],
    ["São José Rio Preto", "SP", "São José do Rio Preto/SP"],
    ["sao jose rio pr", "SP", "São José do Rio Preto/SP"],
    ["Campos de Goytacazes", "", "Campos dos Goytacazes/RJ"],
    ["Florianopólys", "", "Florianópolis/SC"],
    ["Ortolandia", "SP", "Hortolândia/SP"],
    ["Taguatinga", "DF", "Brasília/DF"],
    ["ceil", "", "Brasília/DF"],
    ["BH", "", "Belo Horizonte/MG"],
  ])("suggests for the inexact name %j with uf %j the city %s", async (q, uf, expected) => {
    expect(await listCityLabels({ q, uf, limit: 1 })).toEqual([expected]);
  });

  it("suggests both the municipality and Brasília for Taguatinga without uf", async () => {
    expect(await listCityLabels({ q: "Taguatinga" })).toEqual(["Taguatinga/TO", "Brasília/DF"]);
  });

  it("ranks the near match Paraty after names that start with Parati", async () => {
    expect(await listCityLabels({ q: "Parati" })).toEqual([
      "Paratinga/BA",
      "Paraí/RS",
      "Parari/PB",
      "Paraty/RJ",
    ]);
  });

  it.each(["%", "_", "\\", "🦷", "xyzzy"])("matches nothing for %j", async (q) => {
    expect((await getCities({ q })).body).toEqual({ items: [], nextCursor: null });
  });

  it("ranks both exact matches of Rio Branco first, the capital before the other", async () => {
    expect(await listCityLabels({ q: "Rio Branco", limit: 3 })).toEqual([
      "Rio Branco/AC",
      "Rio Branco/MT",
      "Rio Branco do Ivaí/PR",
    ]);
  });

  it("ranks the exact match Porto before the capital Porto Alegre", async () => {
    expect(await listCityLabels({ q: "porto", limit: 2 })).toEqual(["Porto/PI", "Porto Alegre/RS"]);
  });

  it("ranks a city with a published office right after the capital", async () => {
    await createPublishedOffice(server, { city: "Campinas" });

    expect(await listCityLabels({ q: "cam", limit: 2 })).toEqual([
      "Campo Grande/MS",
      "Campinas/SP",
    ]);
  });

  it("does not promote a city that has only a draft", async () => {
    await createDraftOffice(server, { city: "Campinas" });

    expect(await listCityLabels({ q: "cam", limit: 2 })).toEqual(["Campo Grande/MS", "Camacan/BA"]);
  });

  it("keeps to the given UF", async () => {
    expect(await listCityLabels({ q: "rio branco", uf: "mt" })).toEqual(["Rio Branco/MT"]);
  });

  it("suggests the capital, cities with offices, then the rest for an empty q", async () => {
    await createPublishedOffice(server, { city: "Santos" });

    expect(await listCityLabels({ q: "", uf: "SP", limit: 3 })).toEqual([
      "São Paulo/SP",
      "Santos/SP",
      "Adamantina/SP",
    ]);
  });

  it("suggests capitals with offices first without q or uf", async () => {
    await createPublishedOffice(server);

    expect(await listCityLabels({ limit: 2 })).toEqual(["São Paulo/SP", "Aracaju/SE"]);
  });

  it("continues at the cursor", async () => {
    const { nextCursor } = await getSuccessBody(getCities({ q: "mogi", limit: 2 }));

    expect(await listCityLabels({ q: "mogi", limit: 2, cursor: nextCursor })).toEqual([
      "Mogi Mirim/SP",
    ]);
  });

  it.each([
    ["uf", "uf_invalid", "XX"],
    ["cursor", "invalid", "-1"],
    ["q", "too_long", "a".repeat(121)],
  ])("refuses a bad %s as %s", async (field, code, value) => {
    expect((await getCities({ [field]: value })).body.errors).toMatchObject([{ field, code }]);
  });
});
