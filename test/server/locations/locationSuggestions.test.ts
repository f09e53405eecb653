import { beforeEach, describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import { CAMPINAS, listAllPages, MANAUS } from "../../support/factories/search";
import { createOwner } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

function createOfficeIn(neighbourhood, location = {}) {
  return createPublishedOffice(server, { owner, neighbourhood, ...location });
}

async function listLabels(query) {
  const { items } = await getSuccessBody(owner.get(`/locations?${new URLSearchParams(query)}`));
  return items.map(({ neighbourhood, city, uf }) =>
    [neighbourhood, city, uf].filter(Boolean).join("/"),
  );
}

describe("GET /locations", () => {
  it("gives a whole city a null neighbourhood", async () => {
    const { body } = await owner.get("/locations?q=Recife");

    expect(body.items).toEqual([{ city: "Recife", uf: "PE", neighbourhood: null }]);
  });

  it.each([
    "Vila Mariana",
    "VILA MARIAN",
    "vl. mariana",
    "mariana",
    "Vila Mariana, São Paulo - SP",
  ])("suggests Vila Mariana first for %j in SP", async (q) => {
    await createOfficeIn("Vila Mariana");

    expect(await listLabels({ q, uf: "SP", limit: 1 })).toEqual(["Vila Mariana/São Paulo/SP"]);
  });

  it("ranks the neighbourhood Pinheiros before the town of that name, which has no office", async () => {
    await createOfficeIn("Pinheiros");

    expect(await listLabels({ q: "Pinheiros" })).toEqual([
      "Pinheiros/São Paulo/SP",
      "Pinheiros/ES",
    ]);
  });

  it("ranks an exact city name before a neighbourhood that starts with it", async () => {
    await createOfficeIn("Santana de Cima");

    expect(await listLabels({ q: "Santana", limit: 1 })).toEqual(["Santana/AP"]);
  });

  it("merges three spellings into the one with accents and mixed case", async () => {
    for (const spelling of ["SAÚDE", "Saúde", "Saude"]) await createOfficeIn(spelling);

    expect(await listLabels({ q: "saude", uf: "SP" })).toEqual(["Saúde/São Paulo/SP"]);
  });

  it.each([
    [{ q: "Centro", limit: 2 }, ["Centro/Campinas/SP", "Centro/Manaus/AM"]],
    [{ q: "Centro", uf: "AM" }, ["Centro/Manaus/AM"]],
    [{ q: "Centro, man" }, ["Centro/Manaus/AM"]],
  ])(
    "with two offices in Campinas and one in Manaus, answers %j with %j",
    async (query, expected) => {
      for (const city of [MANAUS, CAMPINAS, CAMPINAS]) await createOfficeIn("Centro", city);

      expect(await listLabels(query)).toEqual(expected);
    },
  );

  it("omits the neighbourhood of a draft", async () => {
    await createDraftOffice(server, { owner, neighbourhood: "Higienópolis" });

    expect(await listLabels({ q: "Higienópolis" })).toEqual([]);
  });

  it("omits a neighbourhood whose only owner has a restricted payout account", async () => {
    await createOfficeIn("Higienópolis");
    await restrictPayoutAccount(server, owner);

    expect(await listLabels({ q: "Higienópolis" })).toEqual([]);
  });

  it.each(["%%", "__", "xq:* | !'", "🦷🦷"])("matches nothing for %j", async (q) => {
    await createOfficeIn("Higienópolis");

    expect(await listLabels({ q })).toEqual([]);
  });

  it("pages from a neighbourhood to a city", async () => {
    await createOfficeIn("Pinheiros");

    const locations = await listAllPages(owner, "/locations", { q: "Pinheiros", limit: 1 });

    expect(locations.map(({ uf }) => uf)).toEqual(["SP", "ES"]);
  });
});
