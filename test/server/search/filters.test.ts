import { beforeEach, describe, expect, it } from "vitest";

import { createDraftOffice, createPublishedOffice } from "../../support/factories/offices";
import {
  CAMPINAS,
  MANAUS,
  RIO_BRANCO,
  searchOffices,
  searchTitles,
} from "../../support/factories/search";
import { createDentist } from "../../support/factories/users";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

let dentist;
beforeEach(async () => {
  dentist = await createDentist(server);
});

describe("search cards", () => {
  it("has the public fields and the approximate point, and no others", async () => {
    const { office } = await createPublishedOffice(server);

    expect(await searchOffices(dentist)).toEqual([
      {
        id: office.id,
        title: "Consultório na Paulista",
        neighbourhood: "Bela Vista",
        city: "São Paulo",
        uf: "SP",
        lat: office.approximateLat,
        lng: office.approximateLng,
        coverUrl: office.media[0].thumbnailUrl,
        coverThumbhash: office.media[0].thumbhash,
        lowestPriceCents: 20_000,
        lowestPricePeriod: "morning",
        ratingAvg: null,
        ratingCount: 0,
        distanceMeters: null,
        isFavourite: false,
      },
    ]);
  });

  it("shows the evening's R$250 in place of the lowest price for period=evening", async () => {
    await createPublishedOffice(server);

    expect(await searchOffices(dentist, { period: "evening" })).toMatchObject([
      { lowestPriceCents: 25_000 },
    ]);
  });
});

describe("search visibility", () => {
  it("omits a draft, also for its owner", async () => {
    const { owner } = await createDraftOffice(server);

    expect(await searchOffices(owner)).toEqual([]);
  });

  it("omits a paused office", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await owner.patch(`/offices/${office.id}`, { status: "paused" });

    expect(await searchOffices(dentist)).toEqual([]);
  });

  it("omits the offices of an owner whose payout account is restricted", async () => {
    const { owner } = await createPublishedOffice(server);
    await restrictPayoutAccount(server, owner);

    expect(await searchOffices(dentist)).toEqual([]);
  });

  it("omits the offices of a blocked owner for the blocker alone", async () => {
    const { office } = await createPublishedOffice(server);
    await dentist.post(`/offices/${office.id}/block-owner`);

    expect(await searchOffices(dentist)).toEqual([]);
    expect(await searchOffices(await createDentist(server))).toHaveLength(1);
  });
});

describe("search filters", () => {
  it.each([
    [{ uf: "sp" }, ["Campinas", "São Paulo"]],
    [{ uf: "Amazonas" }, ["Manaus"]],
    [{ city: "sao paulo" }, ["São Paulo"]],
    [{ city: " SÃO PAULO/SP " }, ["São Paulo"]],
    [{ city: "Manaus", uf: "SP" }, []],
    [{ city: "%" }, []],
    [{ north: -22, south: -23, east: -47, west: -48 }, ["Campinas"]],
    [{ north: 0, south: -30, east: -47, west: -70, uf: "AM" }, ["Manaus"]],
  ])("matches %j with %j", async (query, expectedCities) => {
    const { owner } = await createPublishedOffice(server);
    await createPublishedOffice(server, { owner, ...CAMPINAS });
    await createPublishedOffice(server, { owner, ...MANAUS });

    const cards = await searchOffices(dentist, query);

    expect(cards.map((card) => card.city).sort()).toEqual(expectedCities);
  });

  it.each(["Jardim América", "JARDIM AMERICA", "jd. america"])(
    "matches neighbourhood=%s in its city, in any spelling",
    async (neighbourhood) => {
      const { owner } = await createPublishedOffice(server, {
        title: "A",
        neighbourhood: "Jd América",
      });
      await createPublishedOffice(server, { owner, neighbourhood: "Jardim América", ...CAMPINAS });
      await createPublishedOffice(server, { owner });

      expect(await searchTitles(dentist, { city: "São Paulo", neighbourhood })).toEqual(["A"]);
    },
  );

  it.each([
    ["city=Parati&uf=RJ", true],
    ["city=Recife&uf=SP", true],
    ["city=Recife", false],
  ])("answers %s with isCityUnknown %s", async (query, isCityUnknown) => {
    const { body } = await dentist.get(`/offices?${query}`);

    expect(body).toEqual({ items: [], nextCursor: null, isCityUnknown });
  });

  it("matches Rio Branco in both AC and MT when no UF is given", async () => {
    await createPublishedOffice(server, RIO_BRANCO);
    await createPublishedOffice(server, { ...RIO_BRANCO, uf: "MT", lat: -15.24, lng: -58.12 });

    const cards = await searchOffices(dentist, { city: "Rio Branco" });

    expect(cards.map((card) => card.uf).sort()).toEqual(["AC", "MT"]);
  });

  it.each(["wifi,parking", "parking, wifi,"])("requires all of equipment=%s", async (equipment) => {
    await createPublishedOffice(server, { title: "One", equipment: ["wifi"] });
    await createPublishedOffice(server, {
      title: "All",
      equipment: ["wifi", "parking", "autoclave"],
    });

    expect(await searchTitles(dentist, { equipment })).toEqual(["All"]);
  });

  it("ignores blank parameters", async () => {
    await createPublishedOffice(server);

    const cards = await searchOffices(
      dentist,
      "uf=&city=&date=&endDate=&period=&equipment=&lat=&lng=&neighbourhood=&maxPriceCents=&sort=",
    );

    expect(cards).toMatchObject([{ distanceMeters: null }]);
  });

  it.each([
    ["uf=XX", "uf", "uf_invalid"],
    ["city=a%00b", "city", "invalid_characters"],
    ["period=night", "period", "invalid"],
    ["equipment=wifi,jacuzzi", "equipment.1", "invalid"],
    ["date=10/03/2027", "date", "invalid"],
    ["date=2027-03-10&endDate=2027-03-09", "endDate", "end_before_start"],
    ["lat=-23.5", "lng", "required"],
    ["lat=91&lng=0", "lat", "too_large"],
    ["lat=south&lng=0", "lat", "invalid"],
    ["north=0&south=-1&east=0", "west", "required"],
    ["north=-2&south=-1&east=0&west=-1", "north", "invalid"],
    ["neighbourhood=Centro", "city", "required"],
    ["sort=distance", "lat", "required"],
    ["sort=newest", "sort", "invalid"],
    ["maxPriceCents=199.9", "maxPriceCents", "invalid"],
    ["maxPriceCents=3000000000", "maxPriceCents", "too_large"],
    ["limit=101", "limit", "too_large"],
  ])("refuses %s with %s: %s", async (query, field, code) => {
    const { body } = await dentist.get(`/offices?${query}`);

    expect(body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });
});
