import { describe, expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import { blockPeriods, setSchedule } from "../../support/factories/availability";
import { createPublishedOffice } from "../../support/factories/offices";
import {
  CAMPINAS,
  listAllPages,
  searchOffices,
  searchTitles,
} from "../../support/factories/search";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

const EVENINGS_ONLY = { weekdays: [{ weekday: 3, periods: ["evening"] }] };

function createPricedOffice(title, morningCents, eveningCents) {
  const prices = [
    { period: "morning", priceCents: morningCents },
    { period: "evening", priceCents: eveningCents },
  ];
  return createPublishedOffice(server, { title, prices });
}

/** A costs R$100 or R$300, and its morning of 10 March is blocked. B costs R$200 or R$250. */
async function createTwoOffices() {
  const ownedOffice = await createPricedOffice("A", 10_000, 30_000);
  await blockPeriods(ownedOffice, "2027-03-10", ["morning"]);
  await createPricedOffice("B", 20_000, 25_000);
  return ownedOffice.owner;
}

describe("a card's lowest price", () => {
  it.each([
    [{ date: "2027-03-10" }, 30_000, "evening"],
    [{ date: "2027-03-10", endDate: "2027-03-11" }, 10_000, "morning"],
    [{}, 10_000, "morning"],
  ])(
    "with the morning of 10 March blocked, is for %j %i in the %s",
    async (query, cents, period) => {
      const ownedOffice = await createPricedOffice("A", 10_000, 30_000);
      await blockPeriods(ownedOffice, "2027-03-10", ["morning"]);

      expect(await searchOffices(ownedOffice.owner, query)).toMatchObject([
        { lowestPriceCents: cents, lowestPricePeriod: period },
      ]);
    },
  );

  it.each(["/offices", "/me/offices"])(
    "skips a period that the schedule closes in %s",
    async (path) => {
      const ownedOffice = await createPricedOffice("A", 10_000, 30_000);
      await setSchedule(ownedOffice, EVENINGS_ONLY);

      expect(await listAllPages(ownedOffice.owner, path)).toMatchObject([
        { lowestPriceCents: 30_000 },
      ]);
    },
  );
});

describe("sort=price", () => {
  it.each([
    ["2027-03-10", ["B", "A"]],
    ["2027-03-11", ["A", "B"]],
  ])("pages on %s by the card's price: %j", async (date, expected) => {
    const viewer = await createTwoOffices();

    const cards = await listAllPages(viewer, "/offices", { sort: "price", date, limit: 1 });

    expect(cards.map((card) => card.title)).toEqual(expected);
  });

  it.each([
    ["Campinas", ["A"]],
    ["São Paulo", []],
  ])("after a move to Campinas, lists in %s %j", async (city, expected) => {
    const { owner, office } = await createPricedOffice("A", 10_000, 30_000);
    await getSuccessBody(owner.patch(`/offices/${office.id}`, CAMPINAS));

    expect(await searchTitles(owner, { sort: "price", city })).toEqual(expected);
  });

  it("lists an office in its state after its prices are replaced", async () => {
    const { owner, office } = await createPricedOffice("A", 10_000, 30_000);
    const prices = [{ period: "afternoon", priceCents: 15_000 }];
    await getSuccessBody(owner.patch(`/offices/${office.id}`, { prices }));

    expect(await searchTitles(owner, { sort: "price", uf: "SP" })).toEqual(["A"]);
  });
});

describe("maxPriceCents", () => {
  it.each([
    [{ maxPriceCents: 10_000 }, ["A"]],
    [{ maxPriceCents: 9_999 }, []],
    [{ maxPriceCents: 20_000, date: "2027-03-10" }, ["B"]],
    [{ maxPriceCents: 25_000, period: "evening" }, ["B"]],
  ])("limits the card's price: %j lists %j", async (query, expected) => {
    expect(await searchTitles(await createTwoOffices(), query)).toEqual(expected);
  });
});
