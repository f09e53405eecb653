import { insertStreets } from "@meumocho/server/modules/locations/streets";
import { beforeEach, describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createPublishedOffice } from "../../support/factories/offices";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await createUser(server);
});

/** Earlier names get more addresses. */
function createStreets(names, overrides = {}) {
  const streets = names.map((street, index) => ({
    ibgeCode: 3550308,
    street,
    neighbourhood: "Bela Vista",
    cep: "01310100",
    lat: -23.567,
    lng: -46.65,
    addressCount: names.length - index,
    ...overrides,
  }));
  return insertStreets(server.dependencies.db, streets);
}

function getAddresses(query) {
  return user.get(`/addresses?${new URLSearchParams(query)}`);
}

async function listStreetNames(q, query = {}) {
  const { items } = await getSuccessBody(
    getAddresses({ q, city: "São Paulo", uf: "SP", ...query }),
  );
  return items.map(({ street }) => street);
}

describe("GET /addresses by street", () => {
  it.each([
    "PAULISTA",
    "p",
    "av",
    "aveni",
    "av.paul",
    "Rua Paulista",
    "Avenida Paulista 1578",
    "Av. Paulista nº 1.578",
    "Av. Paulista n.º1578",
    "Av Paulista 1578A sala 12 bloco 3",
    "Av. Paulista s/n",
    "Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200",
  ])("finds Avenida Paulista for %j", async (q) => {
    await createStreets(["Rua Augusta", "Avenida Paulista"]);

    expect(await listStreetNames(q)).toEqual(["Avenida Paulista"]);
  });

  it.each([
    ["Av. Dr. Arnaldo", "Avenida Doutor Arnaldo"],
    ["doutor arnaldo", "Av. Dr. Arnaldo"],
    ["R. S. Bento", "Rua São Bento"],
    ["Pça. Sé", "Praça da Se"],
    ["rua de consolacao", "Rua da Consolação"],
    ["av faria lima", "Avenida Brigadeiro Faria Lima"],
    ["Eng. Luiz Berrini", "Avenida Engenheiro Luís Carlos Berrini"],
    ["Av. N. Sra. do Ó", "Avenida Nossa Senhora do O"],
    ["R. 25 de Março 100", "Rua Vinte e Cinco de Março"],
    ["rua 15 de novembro", "Rua XV de Novembro"],
    ["1º de maio", "Rua Primeiro de Maio"],
    ["rua tres", "Rua 03"],
    ["Rua E", "Rua E"],
    ["Rua N", "Rua N"],
    ["BR116 km 12", "Rodovia BR 116"],
  ])("matches %j to %s", async (q, street) => {
    await createStreets(["Rua Augusta", street]);

    expect(await listStreetNames(q)).toEqual([street]);
  });

  it.each(["", "%", "_", "' | !:*", "augusta zeta"])("matches nothing for %j", async (q) => {
    await createStreets(["Rua Augusta"]);

    expect(await listStreetNames(q)).toEqual([]);
  });

  it.each([
    [
      "the street with more addresses",
      "paul",
      ["Rua Paulo Orozimbo", "Rua Paula Ney"],
      "Rua Paulo Orozimbo",
    ],
    ["the exact name", "rua ana", ["Rua Ana Neri", "Rua Ana"], "Rua Ana"],
    ["the typed street type", "al sant", ["Rua Santa Cruz", "Alameda Santos"], "Alameda Santos"],
    [
      "a name with the typed number",
      "sqn 405",
      ["SQN 102 Bloco A", "SQN 405 Bloco H"],
      "SQN 405 Bloco H",
    ],
  ])("ranks %s first", async (_, q, names, expected) => {
    await createStreets(names);

    expect((await listStreetNames(q))[0]).toBe(expected);
  });

  it("finds the smallest of 1,200 streets", async () => {
    await createStreets([
      ...Array.from({ length: 1199 }, (_, index) => `Rua ${index}`),
      "Viela Oculta",
    ]);

    expect(await listStreetNames("ocul")).toEqual(["Viela Oculta"]);
  });

  it("continues at the cursor", async () => {
    await createStreets(["Rua Paulo Orozimbo", "Rua Paula Ney"]);
    const { nextCursor } = await getSuccessBody(
      getAddresses({ q: "paul", city: "São Paulo", limit: 1 }),
    );

    expect(await listStreetNames("paul", { cursor: nextCursor })).toEqual(["Rua Paula Ney"]);
  });

  it("omits the streets of other cities", async () => {
    await createStreets(["Rua Augusta"], { ibgeCode: 3304557 });

    expect(await listStreetNames("Rua Augusta")).toEqual([]);
  });

  it("lists a street once after it was inserted twice", async () => {
    await createStreets(["Rua Augusta"]);
    await createStreets(["Rua Augusta"]);

    expect(await listStreetNames("augusta")).toEqual(["Rua Augusta"]);
  });

  it.each(["Avenida Paulista", "01310200"])(
    "does not reveal an office's address for %j",
    async (q) => {
      await createPublishedOffice(server, { street: "Avenida Paulista", cep: "01310200" });

      expect(await listStreetNames(q)).toEqual([]);
    },
  );

  it.each([
    ["luis carl ber", ["Avenida Engenheiro Luís Carlos Berrini Neto"]],
    ["engenheiro l c b n", ["Avenida Engenheiro Luís Carlos Berrini Neto"]],
    ["engenh l c b n", []],
  ])("reads only the last 4 words of %j as prefixes", async (q, expected) => {
    await createStreets(["Avenida Engenheiro Luís Carlos Berrini Neto"]);

    expect(await listStreetNames(q)).toEqual(expected);
  });

  it("refuses a cursor past the first 500 suggestions", async () => {
    expect((await getAddresses({ q: "paulista", cursor: "500" })).body.errors).toEqual([
      { field: "cursor", code: "invalid" },
    ]);
  });

  it.each([
    ["", "required"],
    ["Atlântida do Norte", "city_unknown"],
    ["Rio Branco", "city_ambiguous"],
  ])("refuses the city %j as %s", async (city, code) => {
    expect((await getAddresses({ q: "paulista", city })).body.errors).toEqual([
      { field: "city", code },
    ]);
  });
});

describe("GET /addresses by CEP", () => {
  it.each(["01310100", "01.310-100", "CEP 01310-100"])(
    "returns the address, city and UF of %j",
    async (q) => {
      await createStreets(["Avenida Paulista"]);

      expect((await getAddresses({ q })).body.items).toEqual([
        {
          street: "Avenida Paulista",
          neighbourhood: "Bela Vista",
          cep: "01310100",
          city: "São Paulo",
          uf: "SP",
          lat: -23.567,
          lng: -46.65,
        },
      ]);
    },
  );

  it("ignores the city that the form has selected", async () => {
    await createStreets(["Avenida Paulista"]);

    expect(await listStreetNames("01310-100", { city: "Manaus", uf: "AM" })).toEqual([
      "Avenida Paulista",
    ]);
  });

  it.each(["01310-1", "1310100", "99999-999"])("returns an empty list for %j", async (q) => {
    await createStreets(["Avenida Paulista"]);

    expect((await getAddresses({ q })).body).toEqual({ items: [], nextCursor: null });
  });
});
